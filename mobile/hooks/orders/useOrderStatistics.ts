import {
  getGetOrderCountsQueryOptions,
  getGetPrepSuggestionsQueryOptions,
  getGetTodaySummaryQueryOptions,
  type OrderRead,
  type PrepSuggestion,
  type TodaySummary,
} from '@jaras/api-client';
import { useQuery } from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';

// No frame announces the store's midnight, at which these figures start again.
const DAILY_QUERY = { ...PERSISTED_POLLED_QUERY, refetchInterval: 60_000 };

export function useClosedTodayCount(): number | undefined {
  const { storeId } = useMembership();
  return useQuery({ ...getGetOrderCountsQueryOptions(storeId), ...DAILY_QUERY }).data?.closed;
}

export function useTodaySummary(): TodaySummary | undefined {
  const { storeId } = useMembership();
  return useQuery({ ...getGetTodaySummaryQueryOptions(storeId), ...DAILY_QUERY }).data;
}

/** The suggestion for a new order under the current load; the order's own copy gets outdated. */
export function usePrepSuggestion({ storeId, size, prepSuggestion }: OrderRead): PrepSuggestion {
  const { data } = useQuery({
    ...getGetPrepSuggestionsQueryOptions(storeId),
    ...PERSISTED_POLLED_QUERY,
  });
  return data?.[size] ?? prepSuggestion!;
}

/** Keeps the suggestions current while no new order shows them, for the next one that arrives. */
export function usePrepSuggestionPrefetch(): void {
  const { storeId } = useMembership();
  useQuery({
    ...getGetPrepSuggestionsQueryOptions(storeId),
    ...PERSISTED_POLLED_QUERY,
    notifyOnChangeProps: [],
  });
}
