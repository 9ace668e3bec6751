import { accountRoutes } from '@bekal/core/accounts/routes';
import { getDisplayName } from '@bekal/core/users/display-name';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationPrompt } from '@/components/account/ActivationPrompt';
import { ActivityRow } from '@/components/account/ActivityRow';
import { Greeting } from '@/components/home/Greeting';
import { RegulatorBanner } from '@/components/home/RegulatorBanner';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ShortcutGrid } from '@/components/ui/Tiles';
import { useAccount } from '@/hooks/use-account';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';
import { useRole } from '@/store/session';

function ActiveHome({ name }: { name: string }): ReactNode {
  const { t } = useTranslation(['home', 'account', 'common']);
  const { formatRupiah } = useFormat();
  const role = useRole();
  const query = useAccount();
  const entries = useApiQuery(
    accountRoutes.listActivity,
    { query: { limit: 5 } },
    { savesOffline: true },
  ).data?.items;
  return (
    <Screen title={name} header={<Greeting name={name} />} query={query}>
      {query.data && (
        <Hero label={t('account:balance')} amount={formatRupiah(query.data.balance)}>
          <Button
            variant="accent"
            icon="add"
            isCompact
            label={t('account:addMoney.title')}
            onPress={() => openScreen('AddMoney')}
          />
        </Hero>
      )}
      {role === 'business' && (
        <ShortcutGrid
          shortcuts={[
            {
              label: t('shortcuts.borrow'),
              icon: 'cash',
              tone: 'good',
              onPress: () => openScreen('Simulator'),
            },
            {
              label: t('shortcuts.loans'),
              icon: 'document-text',
              tone: 'info',
              onPress: () => openScreen('Loans'),
            },
            {
              label: t('shortcuts.invest'),
              icon: 'trending-up',
              tone: 'purple',
              onPress: () => openScreen('Marketplace'),
            },
            {
              label: t('shortcuts.activity'),
              icon: 'receipt',
              tone: 'waiting',
              onPress: () => openScreen('Activity'),
            },
          ]}
        />
      )}
      <RegulatorBanner />
      {entries && (
        <Section
          title={t('account:activity.recent')}
          action={{ label: t('common:seeAll'), onPress: () => openScreen('Activity') }}
        >
          <RowCard>
            {entries.length === 0 && (
              <ListRow
                icon="receipt"
                title={t('account:activity.empty.title')}
                subtitle={t('account:activity.empty.message')}
              />
            )}
            {entries.map((entry) => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  const query = useProfile();
  const name = query.data ? getDisplayName(query.data) : 'Bekal';
  if (query.data?.verifyStatus === 'verified') return <ActiveHome name={name} />;
  return (
    <Screen title={name} header={<Greeting name={name} />} query={query}>
      <Card>{query.data && <ActivationPrompt profile={query.data} />}</Card>
      <RegulatorBanner />
    </Screen>
  );
}
