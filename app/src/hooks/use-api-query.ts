import type { Route, RouteInput, RouteResponse } from '@bekal/core/api/route';
import type { Page } from '@bekal/core/api/schemas';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { getQueryKey, saveQuerySnapshot } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { useUserData, type QuerySnapshot } from '@/store/user-data';
import { useIsScreenFocused } from './use-screen-focus';

interface QueryOptions<Data> {
  /** Saves the response on the device. Never true for identity data, a reviewer's data or a search. */
  savesOffline: boolean;
  isEnabled?: boolean;
  /** Returns the milliseconds until the next poll, or false to stop. */
  getPollInterval?: (data: Data) => number | false;
  /** How long the data counts as fresh. Defaults to 0: every focus refetches. */
  staleTimeMs?: number;
}

export interface ApiQuery<Data> {
  /** The last known data. It stays defined when a later fetch fails. */
  data: Data | undefined;
  error: Error | null;
  /** By the device's clock. 0 while there is no data. */
  updatedAtMs: number;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item, FirstPage = Page<Item>> extends ApiQuery<FirstPage> {
  /** The items of every loaded page. `data` is the first page, which carries any totals. */
  items: Item[];
  isLoadingMore: boolean;
  loadMore: () => void;
}

type PagedRoute = Route & { response: z.ZodType<Page<unknown>> };
type PageItem<R extends PagedRoute> = RouteResponse<R>['items'][number];

/** A refetch requests its pages one after another, so it covers only this many. */
const REFETCHED_PAGE_COUNT = 5;

function findSnapshot(queryKey: QueryKey): QuerySnapshot | undefined {
  return useUserData.getState().snapshots[hashKey(queryKey)];
}

/** Fetches a GET route while its screen is focused. A saved snapshot is shown until the response arrives. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: QueryOptions<RouteResponse<R>>,
): ApiQuery<RouteResponse<R>> {
  const { api } = useServices();
  const queryKey = getQueryKey(route, input);
  const { data, error, dataUpdatedAt, refetch } = useQuery<RouteResponse<R>>({
    queryKey,
    enabled: useIsScreenFocused() && options.isEnabled !== false,
    staleTime: options.staleTimeMs,
    initialData: () => findSnapshot(queryKey)?.data as RouteResponse<R>,
    initialDataUpdatedAt: () => findSnapshot(queryKey)?.updatedAtMs,
    refetchInterval: ({ state }) =>
      state.data !== undefined && options.getPollInterval?.(state.data),
    async queryFn() {
      const response = await api.callRoute(route, input);
      if (options.savesOffline) saveQuerySnapshot(route, queryKey, response);
      return response;
    },
  });
  return { data, error, updatedAtMs: dataUpdatedAt, refetch };
}

/**
 * Holds a list's pages from `cursor` on. They load only by `fetchNextPage` and are never refetched:
 * a change of `cursor` or an invalidation discards them.
 */
function useTailQuery<TailPage extends Page<unknown>>(
  listKey: QueryKey,
  cursor: string | null,
  fetchPage: (cursor: string | null) => Promise<TailPage>,
): UseInfiniteQueryResult<InfiniteData<TailPage>> {
  return useInfiniteQuery({
    queryKey: [...listKey, cursor],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: cursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
    meta: { resetsOnInvalidation: true },
  });
}

/** `useApiQuery` for a `{items, nextCursor}` route. Only the first page is saved offline. */
export function usePagedQuery<R extends PagedRoute>(
  route: R,
  input: RouteInput<R>,
  options: QueryOptions<RouteResponse<R>>,
): PagedQuery<PageItem<R>, RouteResponse<R>> {
  type Pages = InfiniteData<RouteResponse<R>, string | null>;
  const { api } = useServices();
  const queryKey = [...getQueryKey(route, input), 'pages'];
  const fetchPage = (cursor: string | null): Promise<RouteResponse<R>> =>
    api.callRoute(route, { ...input, query: { ...input.query, cursor } });
  const query = useInfiniteQuery<
    RouteResponse<R>,
    Error,
    Pages | undefined,
    QueryKey,
    string | null
  >({
    queryKey,
    enabled: useIsScreenFocused() && options.isEnabled !== false,
    staleTime: options.staleTimeMs,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => findSnapshot(queryKey)?.data as Pages,
    initialDataUpdatedAt: () => findSnapshot(queryKey)?.updatedAtMs,
    refetchInterval: ({ state }) =>
      state.data?.pages[0] !== undefined && options.getPollInterval?.(state.data.pages[0]),
    async queryFn({ pageParam: cursor }) {
      const page = await fetchPage(cursor);
      if (options.savesOffline && !cursor)
        saveQuerySnapshot(route, queryKey, { pages: [page], pageParams: [null] });
      return page;
    },
  });

  const pages = query.data?.pages;
  const tailCursor = pages?.[REFETCHED_PAGE_COUNT - 1]?.nextCursor ?? null;
  const tailQuery = useTailQuery(queryKey, tailCursor, fetchPage);
  const tailPages = tailQuery.data?.pages;
  const items = useMemo(
    () => [...(pages ?? []), ...(tailPages ?? [])].flatMap((page): PageItem<R>[] => page.items),
    [pages, tailPages],
  );
  const hasNextPage = Boolean((tailPages ?? pages)?.at(-1)?.nextCursor);
  const isLoadingMore = query.isFetchingNextPage || tailQuery.isFetching;
  return {
    data: pages?.[0],
    items,
    error: query.error ?? tailQuery.error,
    updatedAtMs: query.dataUpdatedAt,
    refetch: tailQuery.error ? tailQuery.fetchNextPage : query.refetch,
    isLoadingMore,
    loadMore() {
      if (hasNextPage && !isLoadingMore)
        void (tailCursor ? tailQuery : query).fetchNextPage({ cancelRefetch: false });
    },
  };
}
