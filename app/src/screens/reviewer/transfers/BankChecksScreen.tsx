import { SECOND_MS } from '@bekal/core/dates/calendar';
import { treasuryRoutes, type BankCheck } from '@bekal/core/treasury/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import {
  BankCheckRow,
  CHECK_APPEARANCE,
  classifyCheck,
} from '@/components/reviewer/transfers/BankCheckRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiAction } from '@/hooks/use-api-action';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { showConfirmation } from '@/services/toast';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

function LatestCheck({ check }: { check: BankCheck }): ReactNode {
  const { t } = useTranslation('transferOperations');
  const { formatRupiah } = useFormat();
  const { checkedAt, bankBalance, difference } = check;
  const result = classifyCheck(check);
  const stats = [
    {
      label: t('check.bankBalance'),
      value: bankBalance === null ? t('check.results.unanswered') : formatRupiah(bankBalance),
    },
    { label: t('check.inTransit'), value: formatRupiah(check.inTransit) },
  ];
  return (
    <>
      <Hero
        label={t('check.ledgerBalance', { checkedAt })}
        amount={formatRupiah(check.ledgerBalance)}
        stats={stats}
      />
      <Notice
        tone={CHECK_APPEARANCE[result].tone}
        title={t(`check.results.${result}`, { difference })}
        message={t(`check.explanations.${result}`)}
      />
      <Section title={t('accounts.title')}>
        <Card>
          {check.accountBalances.map(({ account, balance }) => (
            <DetailRow
              key={account}
              label={t(`accounts.names.${account}`)}
              value={formatRupiah(balance)}
            />
          ))}
          <Text variant="caption" color="secondaryText">
            {t('accounts.explanation')}
          </Text>
        </Card>
      </Section>
      <Section title={t('check.history')} />
    </>
  );
}

export function BankChecksScreen(): ReactNode {
  const { t } = useTranslation('transferOperations');
  const query = usePagedQuery(
    treasuryRoutes.listBankChecks,
    { query: {} },
    { savesOffline: false, getPollInterval: () => POLL_INTERVAL_MS },
  );
  const request = useApiAction(treasuryRoutes.requestBankCheck, {
    onSuccess: () => showConfirmation(t('check.requested')),
  });
  const [latestCheck] = query.items;
  return (
    <ListScreen
      title={t('check.title')}
      query={query}
      variant="rows"
      listHeader={latestCheck && <LatestCheck check={latestCheck} />}
      renderItem={(check) => <BankCheckRow check={check} />}
      emptyState={{
        icon: 'git-compare',
        title: t('check.empty.title'),
        message: t('check.empty.message'),
      }}
      footer={
        <Button
          label={t('check.run')}
          icon="refresh"
          needsConnection
          isLoading={request.isPending}
          onPress={() => request.run({})}
        />
      }
    />
  );
}
