import { LOAN_QUEUES, loanReviewRoutes, type LoanQueue } from '@bekal/core/loans/review-routes';
import type { QueueSummary } from '@bekal/core/review-overview/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConsole } from '@/components/reviewer/console/use-console';
import { parseLoanQueue, PASSIVE_LOAN_QUEUES } from '@/components/reviewer/queue/loan-queues';
import { QueuedLoanCard } from '@/components/reviewer/queue/QueuedLoanCard';
import { QueuePanes } from '@/components/reviewer/queue/QueuePanes';
import {
  LIVE_QUERY_OPTIONS,
  useQueueSummaries,
} from '@/components/reviewer/queue/use-queue-summaries';
import { Chips } from '@/components/ui/Chips';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { LoanReviewScreen } from './LoanReviewScreen';

/** Every queue on a phone. In the console, only those that have no sidebar item of their own. */
function QueueChips({ queue }: { queue: LoanQueue }): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const isConsole = useIsConsole();
  const summaries: Partial<Record<LoanQueue, QueueSummary>> = useQueueSummaries().data ?? {};
  const queues = isConsole ? PASSIVE_LOAN_QUEUES : LOAN_QUEUES;
  if (!queues.includes(queue)) return null;
  const options = queues.map((value) => {
    const name = t(`sections.${value}`);
    const itemCount = summaries[value]?.itemCount;
    return { value, label: itemCount ? `${name} · ${itemCount}` : name };
  });
  return (
    <Chips
      label={t('common:filter')}
      layout={isConsole ? 'fill' : 'scroll'}
      options={options}
      value={queue}
      onChange={(value) => openScreen('LoanQueue', { queue: value })}
    />
  );
}

export function LoanQueueScreen({ params }: ScreenProps<'LoanQueue'>): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const isConsole = useIsConsole();
  const queue = parseLoanQueue(params);
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    loanReviewRoutes.listLoanQueue,
    { query: { queue, search: useDebouncedValue(searchText) } },
    LIVE_QUERY_OPTIONS,
  );
  return (
    <QueuePanes
      title={isConsole ? t(`sections.${queue}`) : t('common:tabs.loans')}
      query={query}
      search={{ label: t('queue.searchBusiness'), value: searchText, onChangeText: setSearchText }}
      filters={<QueueChips queue={queue} />}
      emptyMessage={t(`queue.empty.${queue}`)}
      selectedId={params?.selected}
      onSelect={(selected) => openScreen('LoanQueue', { queue, selected })}
      onOpen={(id) => openScreen('LoanReview', { id })}
      getItemName={(loan) => loan.businessName}
      renderCard={(loan, cardProps) => <QueuedLoanCard loan={loan} {...cardProps} />}
      renderDetail={(paneProps) => <LoanReviewScreen {...paneProps} />}
    />
  );
}
