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
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useMembership } from '@/context/AccountContext';
import { PERSISTED_QUERY } from '@/services/queryPersistence';
import { saveChanges } from '@/utils/changes';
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

/** Saves the fields that differ from `specialHours`, or creates them if that is undefined. */
export function useSpecialHoursSave(
  specialHours: SpecialHoursRead | undefined,
): UseMutationResult<SpecialHoursRead, RequestFailure, SpecialHoursCreate> {
  const { storeId } = useMembership();
  const [requestId] = useState(randomUUID);
  return useMutation({
    async mutationFn(details) {
      const savedHours =
        specialHours ?? (await createSpecialHours(storeId, { ...details, requestId }));
      return saveChanges(details, savedHours, updateSpecialHours);
    },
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
