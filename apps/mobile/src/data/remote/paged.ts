import { infiniteQueryOptions, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { RouteName, RouteReply, RouteRequest } from '@tidy/api';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useRemoteClient } from './queries';

interface Page<Item = { id: string }> {
  items: Item[];
  nextCursor: string | null;
}

type PagedName = {
  [Name in RouteName]: [RouteReply<Name>, 'query'] extends [Page, keyof RouteRequest<Name>]
    ? Name
    : never;
}[RouteName];

type ItemOf<Name extends PagedName> =
  RouteReply<Name> extends Page<infer Item extends { id: string }> ? Item : never;

export interface Paged<Item> {
  /** Undefined until there is a first page, from the server or the device. */
  readonly items: readonly Item[] | undefined;
  readonly error: Error | null;
  readonly fetching: boolean;
  readonly hasMore: boolean;
  readonly hasEarlier: boolean;
  readonly loadMore: () => void;
  /** Goes on to the last page, or as far as the server answers. */
  readonly loadRest: () => Promise<void>;
  /** Brings back the pages that were let go on the way down. */
  readonly loadEarlier: () => void;
  /** Starts again from the top. Until the server has answered, all that was loaded stays. */
  readonly refresh: () => Promise<void>;
  /** Shows something that the user just made, after what has been loaded. */
  append(item: Item): void;
}

/**
 * A list keeps this many pages and drops those further away, so memory stays level however far one
 * scrolls.
 */
const MAX_PAGES = 10;

/**
 * The cursors of all pages from the top down to one page. Going back needs them, since the server's
 * cursors only point onwards.
 */
type Trail = string[];

export function usePaged<Name extends PagedName>(
  name: Name,
  request: RouteRequest<Name> & { query: object },
): Paged<ItemOf<Name>>;
export function usePaged(name: PagedName, request: { query: object }): Paged<{ id: string }> {
  const { api, queries } = useRemoteClient();
  const queryKey = [name, request];
  const top: Trail = [];
  const options = infiniteQueryOptions<
    Page,
    Error,
    InfiniteData<Page, Trail>,
    typeof queryKey,
    Trail
  >({
    queryKey,
    queryFn: ({ pageParam }) =>
      api(name, { ...request, query: { ...request.query, cursor: pageParam.at(-1) } }),
    initialPageParam: top,
    getNextPageParam: ({ nextCursor }, _, trail) => (nextCursor ? [...trail, nextCursor] : null),
    getPreviousPageParam: (_page, _, trail) => (trail.length > 0 ? trail.slice(0, -1) : null),
  });
  const list = useInfiniteQuery({ ...options, enabled: useIsFocused() }, queries);
  const pages = list.data?.pages;
  const items = useMemo(() => pages && onceEach(pages.flatMap((page) => page.items)), [pages]);

  const change = (edit: (data: InfiniteData<Page, Trail>) => InfiniteData<Page, Trail>): void =>
    void queries.setQueryData<InfiniteData<Page, Trail>>(queryKey, (data) => data && edit(data));

  // Not `maxPages`, which adds and drops a page at once. FlashList then loses its place, because it
  // looks for moved rows only when their number has changed.
  const dropFarPage = useEffectEvent(() => {
    const wentUp = queries.getQueryState(queryKey)?.fetchMeta?.fetchMore?.direction === 'backward';
    const near = <Each>(all: Each[]): Each[] =>
      wentUp ? all.slice(0, MAX_PAGES) : all.slice(-MAX_PAGES);
    change((data) => ({ pages: near(data.pages), pageParams: near(data.pageParams) }));
  });
  useEffect(() => {
    if (pages && pages.length > MAX_PAGES) dropFarPage();
  }, [pages]);

  return {
    items,
    error: list.error,
    fetching: list.isFetching,
    hasMore: list.hasNextPage,
    hasEarlier: list.hasPreviousPage,
    loadMore: () => void (list.hasNextPage && list.fetchNextPage({ cancelRefetch: false })),
    async loadRest() {
      let more = list.hasNextPage;
      while (more) {
        const { hasNextPage, isError } = await list.fetchNextPage({ cancelRefetch: false });
        more = hasNextPage && !isError;
      }
    },
    loadEarlier: () =>
      void (list.hasPreviousPage && list.fetchPreviousPage({ cancelRefetch: false })),
    async refresh() {
      await queries.cancelQueries({ queryKey, exact: true });
      // A refetch begins at the first page that is kept, which is not the top once pages have been
      // dropped.
      const query = queries
        .getQueryCache()
        .find<Page, Error, InfiniteData<Page, Trail>>({ queryKey });
      const [first = top, ...later] = query?.state.data?.pageParams ?? [];
      function beginAt(trail: Trail): void {
        const data = query?.state.data;
        // Unlike `change`, this leaves the list's error and its age as they are.
        if (data) query.setState({ data: { ...data, pageParams: [trail, ...later] } });
      }
      beginAt(top);
      await queries
        .infiniteQuery({ ...options, pages: 1, staleTime: 0 })
        .catch(() => beginAt(first));
    },
    append: (item) =>
      change((data) => ({
        ...data,
        pages: data.pages.map((page) =>
          page === data.pages.at(-1) ? { ...page, items: [...page.items, item] } : page,
        ),
      })),
  };
}

/** What was appended comes again in a later page, which has its true place. */
function onceEach<Item extends { id: string }>(items: Item[]): Item[] {
  const places = new Map(items.map(({ id }, place) => [id, place]));
  return items.filter(({ id }, place) => places.get(id) === place);
}
