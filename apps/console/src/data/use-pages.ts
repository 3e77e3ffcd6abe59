import { useInfiniteQuery } from '@tanstack/react-query';

export interface Pages<Item> {
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  /** Null once the last page is in. */
  loadMore: (() => unknown) | null;
}

export function usePages<Item>(
  queryKey: string[],
  read: (query: { cursor?: string }) => Promise<{ items: Item[]; nextCursor: string | null }>,
): Pages<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) => read(cursor ? { cursor } : {}),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const items = data?.pages.flatMap((page) => page.items);
  return { data: items, error, refetch, loadMore: hasNextPage ? fetchNextPage : null };
}
