import { reviewOverviewRoutes } from '@bekal/core/review-overview/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { SplitColumns } from '@/components/reviewer/console/SplitColumns';
import { WideColumn } from '@/components/reviewer/console/WideColumn';
import { AttentionSection } from '@/components/reviewer/overview/AttentionSection';
import {
  ArrearsCard,
  LoanBookHero,
  Tkb90Card,
} from '@/components/reviewer/overview/LoanBookPanels';
import { QueueTiles } from '@/components/reviewer/overview/QueueTiles';
import { useQueueSummaries } from '@/components/reviewer/queue/use-queue-summaries';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';

export function ReviewOverviewScreen(): ReactNode {
  const { t } = useTranslation('review');
  const queuesQuery = useQueueSummaries();
  const bookQuery = useApiQuery(reviewOverviewRoutes.getLoanBook, {}, { savesOffline: false });
  const book = bookQuery.data;
  return (
    <WideColumn>
      <Screen title={t('sections.overview')} query={bookQuery}>
        {book && <LoanBookHero book={book} />}
        <AttentionSection />
        <Section title={t('overview.queues')}>
          {queuesQuery.data ? (
            <QueueTiles summaries={queuesQuery.data} />
          ) : (
            <QueryFallback query={queuesQuery} skeletonHeights={[112]} />
          )}
        </Section>
        {book && (
          <SplitColumns main={<ArrearsCard book={book} />} side={<Tkb90Card book={book} />} />
        )}
      </Screen>
    </WideColumn>
  );
}
