import { loanReviewRoutes, type LoanQueue } from '@bekal/core/loans/review-routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { Chips } from '@/components/ui/Chips';
import { ListRow } from '@/components/ui/ListRow';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const QUEUES: LoanQueue[] = [
  'applications',
  'disbursement',
  'overdue',
  'running',
  'funding',
  'closed',
];

export function LoanQueueScreen(): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { formatRupiah } = useFormat();
  const [queue, setQueue] = useState<LoanQueue>('applications');
  const query = usePagedQuery(
    loanReviewRoutes.listLoanQueue,
    { query: { queue } },
    { savesOffline: false },
  );
  return (
    <ListScreen
      title={t('common:tabs.loans')}
      query={query}
      variant="rows"
      listHeader={
        <Chips
          label={t('common:filter')}
          options={QUEUES.map((value) => ({ value, label: t(`loans.queues.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
      }
      renderItem={({ id, product, businessName, amount, status }) => (
        <ListRow
          {...PRODUCT_APPEARANCE[product]}
          title={businessName}
          subtitle={formatRupiah(amount)}
          trailing={<LoanStatusPill status={status} />}
          onPress={() => openScreen('LoanReview', { id })}
        />
      )}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'good',
        title: t('emptyQueue.title'),
        message: t('emptyQueue.message'),
      }}
    />
  );
}
