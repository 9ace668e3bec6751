import { verificationRoutes } from '@bekal/core/verification/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWaitingTime } from '@/components/reviewer/queue/elapsed-time';
import { QueueCard } from '@/components/reviewer/queue/QueueCard';
import { QueuePanes } from '@/components/reviewer/queue/QueuePanes';
import { LIVE_QUERY_OPTIONS } from '@/components/reviewer/queue/use-queue-summaries';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { VerificationReviewScreen } from './VerificationReviewScreen';

export function VerificationQueueScreen({ params }: ScreenProps<'VerificationQueue'>): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    verificationRoutes.listVerifications,
    { query: { search: useDebouncedValue(searchText) } },
    LIVE_QUERY_OPTIONS,
  );
  return (
    <QueuePanes
      title={t('sections.verifications')}
      query={query}
      search={{ label: t('queue.searchPerson'), value: searchText, onChangeText: setSearchText }}
      emptyMessage={t('queue.empty.verifications')}
      selectedId={params?.selected}
      onSelect={(selected) => openScreen('VerificationQueue', { selected })}
      onOpen={(id) => openScreen('VerificationReview', { id })}
      getItemName={(verification) => verification.name}
      renderCard={({ name, role, businessName, isIdNumberInUse, submittedAt }, cardProps) => (
        <QueueCard
          {...cardProps}
          title={name}
          facts={[businessName ?? t(`common:roles.${role}`), formatWaitingTime(submittedAt)]}
          pill={
            isIdNumberInUse
              ? { label: t('verification.idInUse'), tone: 'bad' }
              : { label: t('verification.pending'), tone: 'waiting' }
          }
        />
      )}
      renderDetail={(paneProps) => <VerificationReviewScreen {...paneProps} />}
    />
  );
}
