import { treasuryRoutes, type BankCheck } from '@bekal/core/treasury/routes';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { LIVE_QUERY_OPTIONS } from '../queue/use-queue-summaries';

/** `check` is undefined while it loads, and before the first check has run. */
export function useLatestBankCheck(): ApiQuery<unknown> & { check: BankCheck | undefined } {
  const query = useApiQuery(
    treasuryRoutes.listBankChecks,
    { query: { limit: 1 } },
    LIVE_QUERY_OPTIONS,
  );
  return { ...query, check: query.data?.items[0] };
}
