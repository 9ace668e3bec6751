import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import type { ApiQuery } from '@/hooks/use-api-query';
import { describeError } from '@/i18n/errors';
import { findRefusal } from '@/services/api/problem';
import { useIsOnline } from '@/store/connection';

const DEFAULT_SKELETON_HEIGHTS = [170, 76, 220];

/** What stands in for a query that has no data: the offline state, its error, or a skeleton. */
export function QueryFallback({
  query,
  skeletonHeights = DEFAULT_SKELETON_HEIGHTS,
}: {
  query: ApiQuery<unknown>;
  skeletonHeights?: readonly number[];
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline"
        tone="waiting"
        title={t('offline.emptyTitle')}
        message={t('offline.emptyMessage')}
      />
    );
  if (!query.error) return <LoadingBlocks heights={skeletonHeights} />;
  const canRetry = findRefusal(query.error)?.code !== 'not_found';
  return (
    <EmptyState
      icon="alert-circle"
      tone="bad"
      title={t('loadFailed')}
      message={describeError(query.error)}
      action={canRetry ? { label: t('retry'), onPress: () => void query.refetch() } : undefined}
    />
  );
}
