import { useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PageRange } from '../lib/library/types';

const PAGE_SIZE = 60;

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  isError: boolean;
  loadNextPage(): void;
  retry(): void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  meta: QueryMeta,
  fetchPage: (range: PageRange) => Promise<Item[]>,
): PagedList<Item> {
  const { data, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    meta,
    queryFn: ({ pageParam }) => fetchPage({ offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
  });
  async function loadNextPage(): Promise<void> {
    // A call joins a running refetch, and an invalidation cancels it; neither adds a page.
    let result;
    do result = await fetchNextPage({ cancelRefetch: false });
    while (
      result.hasNextPage &&
      !result.isError &&
      result.data?.pages.length === data?.pages.length
    );
  }
  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    isError,
    loadNextPage: () => void loadNextPage(),
    retry: () => void refetch(),
  };
}
