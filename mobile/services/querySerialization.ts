import { getGetAccountQueryKey, type ListOrdersParams } from '@jaras/api-client';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

// On Android, AsyncStorage writes a value of over 2 MB and then fails to read it.
const MAX_BYTE_COUNT = 1_200_000;
const MAX_PAGE_COUNT = 5;

type SavedQuery = DehydratedState['queries'][number];

/** Query data is immutable, so each value is measured once. */
const byteCountsByValue = new WeakMap<object, number>();

function countBytes(value: unknown): number {
  const key: object = Object(value);
  const byteCount =
    byteCountsByValue.get(key) ?? new TextEncoder().encode(JSON.stringify(value)).length;
  byteCountsByValue.set(key, byteCount);
  return byteCount;
}

/** No screen opens without the account, and no shift runs without the open orders. */
function getPriority({ queryKey: [path, params] }: SavedQuery): number {
  if (path === getGetAccountQueryKey()[0]) return 2;
  return (params as ListOrdersParams | undefined)?.tab === 'open' ? 1 : 0;
}

function compareQueries(first: SavedQuery, second: SavedQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return 'pageParams' in Object(data);
}

/** Returns as much of `data` as fits in `maxByteCount`: all, its first pages, or undefined. */
function trimData(data: unknown, maxByteCount: number): { data: unknown; byteCount: number } {
  if (!isInfiniteData(data)) {
    const byteCount = countBytes(data);
    return { data: byteCount <= maxByteCount ? data : undefined, byteCount };
  }
  for (let pageCount = MAX_PAGE_COUNT; pageCount > 0; pageCount -= 1) {
    const pages = data.pages.slice(0, pageCount);
    const pageParams = data.pageParams.slice(0, pageCount);
    const byteCount = [...pages, pageParams].map(countBytes).reduce((sum, count) => sum + count);
    if (byteCount <= maxByteCount) {
      return { data: { pages, pageParams }, byteCount };
    }
  }
  return { data: undefined, byteCount: 0 };
}

/** Returns the JSON of the most important queries of `client` that fit in the size limit. */
export function serializeQueryCache(client: PersistedClient): string {
  const queries: SavedQuery[] = [];
  let remainingByteCount = MAX_BYTE_COUNT;
  for (const query of [...client.clientState.queries].sort(compareQueries)) {
    // The error of a failed refetch would come back as a plain object.
    const state = {
      ...query.state,
      data: undefined,
      status: 'success' as const,
      error: null,
      fetchFailureReason: null,
    };
    const overheadByteCount = countBytes({ ...query, state });
    const { data, byteCount } = trimData(query.state.data, remainingByteCount - overheadByteCount);
    if (data !== undefined) {
      queries.push({ ...query, state: { ...state, data } });
      remainingByteCount -= overheadByteCount + byteCount;
    }
  }
  // A restored mutation would have no function to run.
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
