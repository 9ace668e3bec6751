import { SECOND_MS } from '@bekal/core/dates/calendar';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { GoldOverview } from '@bekal/core/gold/schemas';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';

export const GOLD_PRICE_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The latest prices and the user's holding, polled while the screen is focused. */
export function useGoldOverview(): ApiQuery<GoldOverview> {
  return useApiQuery(
    goldRoutes.getGoldOverview,
    {},
    { savesOffline: true, getPollInterval: () => GOLD_PRICE_POLL_INTERVAL_MS },
  );
}
