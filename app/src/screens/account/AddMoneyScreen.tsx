import { groupDigits } from '@bekal/core/accounts/format';
import { accountRoutes } from '@bekal/core/accounts/routes';
import { SECOND_MS } from '@bekal/core/dates/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Disc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { copyToClipboard } from '@/services/toast';
import { getServerNow } from '@/store/connection';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const STEP_NAMES = ['open', 'enter', 'send'] as const;

/** Confirms a deposit that arrives while the screen is open. */
function DepositConfirmation(): ReactNode {
  const { t } = useTranslation('account');
  const [openedAt] = useState(getServerNow);
  const query = useApiQuery(
    accountRoutes.listActivity,
    { query: { limit: 1, direction: 'in' } },
    { savesOffline: false, getPollInterval: () => POLL_INTERVAL_MS },
  );
  const deposit = query.data?.items.find(
    (entry) => entry.category === 'deposit' && entry.at > openedAt,
  );
  return (
    deposit && <Notice tone="good" message={t('addMoney.received', { amount: deposit.amount })} />
  );
}

export function AddMoneyScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { formatRupiah } = useFormat();
  const query = useApiQuery(
    accountRoutes.getAccount,
    {},
    { savesOffline: true, getPollInterval: () => POLL_INTERVAL_MS },
  );
  if (!query.data?.virtualAccountNo) {
    return (
      <Screen title={t('addMoney.title')} query={query}>
        <EmptyState
          icon="business"
          title={t('addMoney.unavailable.title')}
          message={t('addMoney.unavailable.message')}
        />
      </Screen>
    );
  }

  const { virtualAccountNo, bankName, holderName, balance } = query.data;
  const stats = [
    { label: t('addMoney.holder'), value: holderName },
    { label: t('balance'), value: formatRupiah(balance) },
  ];
  return (
    <Screen title={t('addMoney.title')} query={query}>
      <Hero
        label={t('addMoney.virtualAccount', { bankName })}
        amount={groupDigits(virtualAccountNo)}
        stats={stats}
      >
        <Button
          variant="accent"
          icon="copy"
          isCompact
          label={t('addMoney.copy')}
          onPress={() => void copyToClipboard(virtualAccountNo)}
        />
      </Hero>
      <DepositConfirmation />
      <Section title={t('addMoney.heading')}>
        <RowCard>
          {STEP_NAMES.map((name, index) => (
            <ListRow
              key={name}
              leading={<Disc tone="info" text={String(index + 1)} />}
              title={t(`addMoney.steps.${name}.title`)}
              subtitle={t(`addMoney.steps.${name}.body`, { bankName, holderName })}
            />
          ))}
        </RowCard>
      </Section>
      <DisclosureNotice name="notBank" />
    </Screen>
  );
}
