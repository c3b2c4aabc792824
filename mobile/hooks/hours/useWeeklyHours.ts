import {
  getGetWeeklyHoursQueryKey,
  getGetWeeklyHoursQueryOptions,
  getWeeklyHours,
  type RequestFailure,
  updateWeeklyHours,
  type WeeklyHoursRead,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY } from '@/services/queryPersistence';
import { serializeDay } from '@/utils/hours/dayDraft';
import type { Interval } from '@/utils/hours/intervals';

import { refetchSchedule } from './refetchSchedule';

interface WeekdayChange {
  weekdays: number[];
  intervals: Interval[];
}

export function useWeeklyHours(): UseQueryResult<WeeklyHoursRead> {
  const { storeId } = useMembership();
  return useQuery({ ...getGetWeeklyHoursQueryOptions(storeId), ...PERSISTED_QUERY });
}

/** Gives `intervals` to each of `weekdays`, in one atomic request. */
export function useWeeklyHoursUpdate(): UseMutationResult<
  WeeklyHoursRead,
  RequestFailure,
  WeekdayChange
> {
  const { storeId } = useMembership();
  const queryKey = getGetWeeklyHoursQueryKey(storeId);
  return useMutation({
    async mutationFn({ weekdays, intervals }) {
      // The request replaces all seven days, so a stale cache would revert another phone's edit.
      const currentHours = await getWeeklyHours(storeId);
      queryClient.setQueryData(queryKey, currentHours);
      const days = currentHours.days.map((day) => ({
        weekday: day.weekday,
        ...serializeDay(weekdays.includes(day.weekday) ? intervals : day.intervals),
      }));
      return updateWeeklyHours(storeId, { days });
    },
    onSuccess(weeklyHours) {
      queryClient.setQueryData(queryKey, weeklyHours);
      void refetchSchedule(storeId);
    },
  });
}
