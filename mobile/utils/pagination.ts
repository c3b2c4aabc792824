import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into `useInfiniteQuery` options; `pageParam` is then the `cursor` to request. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <LastPage extends Page<unknown>>(page: LastPage) =>
    page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Call during render: React Query keeps only the fields that a render reads up to date. */
export function createNextPageLoader({
  isRefetching,
  refetch,
  fetchNextPage,
}: UseInfiniteQueryResult): () => Promise<UseInfiniteQueryResult> {
  return async () => {
    // Fetching a page would cancel a refetch of the loaded ones, so that finishes first.
    if (isRefetching) await refetch({ cancelRefetch: false });
    return fetchNextPage({ cancelRefetch: false });
  };
}

/** Fetches a whole list. Only for lists whose length the server or the workflow bounds. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { limit: number; cursor?: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: 100, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
