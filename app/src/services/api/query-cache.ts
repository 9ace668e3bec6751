import type { Route, RouteInput, RouteResponse, UntypedRouteInput } from '@bekal/core/api/route';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { saveSnapshot } from '@/store/user-data';
import { findRefusal } from './problem';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 1 && !findRefusal(error) },
      // An action must fail at once when offline, not wait and run later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.getQueryCache().subscribe((event) => {
    const isInvalidation = event.type === 'updated' && event.action.type === 'invalidate';
    if (isInvalidation && event.query.meta?.resetsOnInvalidation) event.query.reset();
  });
  return queryClient;
}

export function getQueryKey(
  route: Route,
  { params = {}, query = {} }: UntypedRouteInput,
): QueryKey {
  return [route.path, params, query];
}

/** Only routes with path parameters can be evicted, so opening many records never drops Home or a list. */
export function saveQuerySnapshot(route: Route, queryKey: QueryKey, data: unknown): void {
  saveSnapshot(hashKey(queryKey), data, route.params === undefined);
}

/** Stores `data` as the response of `route`, in memory and for offline use, without a request. */
export function storeResponse<R extends Route>(
  queryClient: QueryClient,
  route: R,
  input: RouteInput<R>,
  data: RouteResponse<R>,
): void {
  const queryKey = getQueryKey(route, input);
  queryClient.setQueryData<unknown>(queryKey, data);
  saveQuerySnapshot(route, queryKey, data);
}
