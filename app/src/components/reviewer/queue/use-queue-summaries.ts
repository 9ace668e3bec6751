import { SECOND_MS } from '@bekal/core/dates/calendar';
import { reviewOverviewRoutes, type QueueSummaries } from '@bekal/core/review-overview/routes';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Query options for data that customers and other reviewers change while it is on screen. */
export const LIVE_QUERY_OPTIONS = {
  savesOffline: false,
  getPollInterval: (): number => POLL_INTERVAL_MS,
};

export function useQueueSummaries(): ApiQuery<QueueSummaries> {
  return useApiQuery(reviewOverviewRoutes.getQueueSummaries, {}, LIVE_QUERY_OPTIONS);
}
