import {
  createSpecialHours,
  deleteSpecialHours,
  getListSpecialHoursQueryKey,
  listSpecialHours,
  type RequestFailure,
  type SpecialHoursCreate,
  type SpecialHoursRead,
  updateSpecialHours,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_QUERY } from '@/services/queryPersistence';
import { fetchAllPages } from '@/utils/pagination';

import { refetchSchedule } from './refetchSchedule';

/** The current and future special hours by start date. The server omits past ones. */
export function useSpecialHours(): UseQueryResult<SpecialHoursRead[]> {
  const { storeId } = useMembership();
  return useQuery({
    queryKey: getListSpecialHoursQueryKey(storeId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) => listSpecialHours(storeId, query, undefined, signal)),
    ...PERSISTED_QUERY,
  });
}

/** Creates special hours if `specialHoursId` is undefined, and otherwise updates them. */
export function useSpecialHoursSave(
  specialHoursId: string | undefined,
): UseMutationResult<SpecialHoursRead, RequestFailure, SpecialHoursCreate> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (details) =>
      specialHoursId
        ? updateSpecialHours(specialHoursId, details)
        : createSpecialHours(storeId, details),
    onSuccess: () => refetchSchedule(storeId),
  });
}

export function useSpecialHoursDeletion(): UseMutationResult<unknown, RequestFailure, string> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (specialHoursId) => deleteSpecialHours(specialHoursId),
    onSuccess: () => refetchSchedule(storeId),
  });
}
