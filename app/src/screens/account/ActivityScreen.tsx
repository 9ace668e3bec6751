import { accountRoutes, type ActivityQuery } from '@bekal/core/accounts/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '@/components/account/ActivityRow';
import { ListScreen } from '@/components/layout/ListScreen';
import { Chips } from '@/components/ui/Chips';
import { usePagedQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const [direction, setDirection] = useState<ActivityQuery['direction']>();
  const query = usePagedQuery(
    accountRoutes.listActivity,
    { query: { direction } },
    { savesOffline: true },
  );
  const filters = (
    <Chips<typeof direction>
      label={t('common:filter')}
      layout="fill"
      value={direction}
      onChange={setDirection}
      options={[
        { value: undefined, label: t('common:all') },
        { value: 'in', label: t('activity.in') },
        { value: 'out', label: t('activity.out') },
      ]}
    />
  );
  return (
    <ListScreen
      title={t('activity.title')}
      query={query}
      variant="rows"
      listHeader={filters}
      renderItem={(entry) => <ActivityRow entry={entry} />}
      emptyState={{
        icon: 'receipt',
        title: t('activity.empty.title'),
        message: t('activity.empty.message'),
        action: { label: t('addMoney.title'), onPress: () => openScreen('AddMoney') },
      }}
    />
  );
}
