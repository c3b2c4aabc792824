import {
  type Balance,
  getGetBalanceQueryKey,
  getGetBalanceQueryOptions,
  getGetStatementQueryKey,
  getGetStatementQueryOptions,
  getListInvoicesQueryKey,
  getListLedgerEntriesQueryKey,
  type InvoiceRead,
  type LedgerEntryRead,
  listInvoices,
  listLedgerEntries,
  type Statement,
} from '@jaras/api-client';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useMembership } from '@/context/AccountContext';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { CURSOR_PAGINATION, flattenPages } from '@/utils/pagination';

const PDF_POLL_INTERVAL_MS = 15_000;

/** A tab stays mounted while hidden. Unsubscribed, its queries refetch only once it shows again. */
function useFinanceQueryOptions(): typeof PERSISTED_POLLED_QUERY & { subscribed: boolean } {
  return { ...PERSISTED_POLLED_QUERY, subscribed: useIsFocused() };
}

export function useBalance(): UseQueryResult<Balance> {
  const { storeId } = useMembership();
  return useQuery({ ...getGetBalanceQueryOptions(storeId), ...useFinanceQueryOptions() });
}

export function useStatement(month: string): UseQueryResult<Statement> {
  const { storeId } = useMembership();
  return useQuery({
    ...getGetStatementQueryOptions(storeId, { month }),
    ...useFinanceQueryOptions(),
  });
}

export function useLedgerEntries(month: string): UseInfiniteQueryResult<LedgerEntryRead[]> {
  const { storeId } = useMembership();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useFinanceQueryOptions(),
    queryKey: getListLedgerEntriesQueryKey(storeId, { month }),
    queryFn: ({ pageParam, signal }) =>
      listLedgerEntries(storeId, { month, cursor: pageParam }, undefined, signal),
    select: flattenPages<LedgerEntryRead>,
  });
}

export function useInvoices(): UseInfiniteQueryResult<InvoiceRead[]> {
  const { storeId } = useMembership();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useFinanceQueryOptions(),
    queryKey: getListInvoicesQueryKey(storeId),
    queryFn: ({ pageParam, signal }) =>
      listInvoices(storeId, { cursor: pageParam }, undefined, signal),
    select: flattenPages<InvoiceRead>,
    // No frame announces a rendered PDF.
    refetchInterval: ({ state: { data } }) =>
      data && flattenPages(data).some(({ isPdfReady }) => !isPdfReady) && PDF_POLL_INTERVAL_MS,
  });
}

export async function invalidateFinanceQueries(storeId: string): Promise<void> {
  const queryKeys = [
    getGetBalanceQueryKey(storeId),
    getGetStatementQueryKey(storeId),
    getListLedgerEntriesQueryKey(storeId),
    getListInvoicesQueryKey(storeId),
  ];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
