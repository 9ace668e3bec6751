import { SECOND_MS } from '@bekal/core/dates/calendar';
import { goldRoutes } from '@bekal/core/gold/routes';
import type { GoldQuote } from '@bekal/core/gold/schemas';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { ApiQuery } from '@/hooks/use-api-query';
import { useIsScreenFocused } from '@/hooks/use-screen-focus';
import { getQueryKey } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { getServerNow } from '@/store/connection';

const COUNTDOWN_INTERVAL_MS = 250;
const REQUOTE_RETRY_INTERVAL_MS = 5 * SECOND_MS;

function getRemainingMs(quote: GoldQuote): number {
  return Math.max(0, Date.parse(quote.expiresAt) - Date.parse(getServerNow()));
}

function subscribeToCountdown(onTick: () => void): () => void {
  const timer = setInterval(onTick, COUNTDOWN_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Takes a quote, and a new one whenever it expires by the server's clock. */
export function useGoldQuote(): ApiQuery<GoldQuote> & { secondsLeft: number } {
  const { api } = useServices();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: getQueryKey(goldRoutes.createGoldQuote, {}),
    queryFn: () => api.callRoute(goldRoutes.createGoldQuote, {}),
    enabled: useIsScreenFocused(),
    // A quote serves one trade, so the next review must not find it in the cache.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data && !state.error
        ? Math.max(getRemainingMs(state.data), COUNTDOWN_INTERVAL_MS)
        : REQUOTE_RETRY_INTERVAL_MS,
  });
  const secondsLeft = useSyncExternalStore(subscribeToCountdown, () =>
    data ? Math.ceil(getRemainingMs(data) / SECOND_MS) : 0,
  );
  return { data, error, updatedAtMs: dataUpdatedAt, refetch, secondsLeft };
}
