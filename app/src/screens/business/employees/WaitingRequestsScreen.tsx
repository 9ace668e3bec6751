import { employmentRoutes } from '@bekal/core/employment/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingRequestRow } from '@/components/employment/AdvanceRows';
import { ListScreen } from '@/components/layout/ListScreen';
import { usePagedQuery } from '@/hooks/use-api-query';
import { returnToScreen } from '@/navigation/actions';

export function WaitingRequestsScreen(): ReactNode {
  const { t } = useTranslation('employment');
  const query = usePagedQuery(
    employmentRoutes.listAdvanceRequests,
    { query: {} },
    { savesOffline: true },
  );
  return (
    <ListScreen
      title={t('requests.title')}
      query={query}
      variant="rows"
      renderItem={(advance) => <WaitingRequestRow advance={advance} />}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'good',
        title: t('requests.empty.title'),
        message: t('requests.empty.message'),
        action: { label: t('requests.empty.action'), onPress: () => returnToScreen('Employees') },
      }}
    />
  );
}
