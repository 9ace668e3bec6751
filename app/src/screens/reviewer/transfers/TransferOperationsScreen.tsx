import type { BlockedTransfers, ReviewedTransfer } from '@bekal/core/transfers/review-routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { LIVE_QUERY_OPTIONS } from '@/components/reviewer/queue/use-queue-summaries';
import { BankCheckRow } from '@/components/reviewer/transfers/BankCheckRow';
import { useLatestBankCheck } from '@/components/reviewer/transfers/use-latest-bank-check';
import { STATUS_APPEARANCE } from '@/components/transfers/appearance';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

const CHECK_SKELETON_HEIGHTS = [70];

function BlockedNotice({ bankState, count, total }: BlockedTransfers): ReactNode {
  const { t } = useTranslation('transferOperations');
  return (
    <Notice
      tone="bad"
      title={t(`bankStates.${bankState}.title`)}
      message={`${t('blocked', { count, total })} ${t(`bankStates.${bankState}.message`)}`}
    />
  );
}

function BankCheckSection(): ReactNode {
  const { t } = useTranslation('transferOperations');
  const query = useLatestBankCheck();
  const { check } = query;
  const openChecks = (): void => openScreen('BankChecks');
  return (
    <Section title={t('check.title')}>
      {query.data ? (
        <RowCard>
          {check ? (
            <BankCheckRow check={check} onPress={openChecks} />
          ) : (
            <ListRow icon="git-compare" title={t('check.empty.title')} onPress={openChecks} />
          )}
        </RowCard>
      ) : (
        <QueryFallback query={query} skeletonHeights={CHECK_SKELETON_HEIGHTS} />
      )}
    </Section>
  );
}

function QueuedTransferRow({ transfer }: { transfer: ReviewedTransfer }): ReactNode {
  const { t } = useTranslation(['transferOperations', 'transfers']);
  const { formatNumber, formatRecentInstant } = useFormat();
  const { id, status, bankState, senderName } = transfer;
  const state = bankState ? t(`bankStates.${bankState}.title`) : t(`transfers:statuses.${status}`);
  return (
    <ListRow
      {...STATUS_APPEARANCE[status]}
      title={senderName}
      subtitle={`${formatRecentInstant(transfer.effectiveAt)} · ${state}`}
      value={formatNumber(transfer.amount)}
      onPress={() => openScreen('TransferReview', { id })}
    />
  );
}

export function TransferOperationsScreen(): ReactNode {
  const { t } = useTranslation('transferOperations');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    transferRoutes.listTransferQueue,
    { query: { search } },
    LIVE_QUERY_OPTIONS,
  );
  const listHeader = (
    <>
      {query.data?.blocked.map((blocked) => (
        <BlockedNotice key={blocked.bankState} {...blocked} />
      ))}
      <BankCheckSection />
      <Section title={search ? t('queue.results') : t('queue.title')}>
        <Text variant="caption" color="secondaryText">
          {t('queue.explanation')}
        </Text>
        <SearchField label={t('queue.search')} value={searchText} onChangeText={setSearchText} />
      </Section>
    </>
  );
  return (
    <ListScreen
      title={t('title')}
      query={query}
      variant="rows"
      listHeader={listHeader}
      renderItem={(transfer) => <QueuedTransferRow transfer={transfer} />}
      emptyState={
        search
          ? { icon: 'search', title: t('queue.noMatch.title'), message: t('queue.noMatch.message') }
          : {
              icon: 'checkmark-done',
              tone: 'good',
              title: t('queue.empty.title'),
              message: t('queue.empty.message'),
            }
      }
    />
  );
}
