import {
  type AvailabilityRead,
  getGetAvailabilityQueryOptions,
  getGetStoreQueryKey,
  type RequestFailure,
  setStoreStatus,
  type StoreRead,
  type StoreStatusUpdate,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { useServerTime } from '@/hooks/useServerTime';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { showSuccessMessage } from '@/stores/snackbar';
import { applyElapsedChanges, type Availability, getExpiryTimes } from '@/utils/hours/availability';
import { summarizeAvailability } from '@/utils/hours/availabilityText';

import { refetchSchedule } from './refetchSchedule';

export function useAvailability(): UseQueryResult<AvailabilityRead> {
  const { storeId } = useMembership();
  return useQuery({ ...getGetAvailabilityQueryOptions(storeId), ...PERSISTED_POLLED_QUERY });
}

/** The cached availability at the server's current time. It changes on time while offline too. */
export function useCurrentAvailability(): Availability | undefined {
  const { data } = useAvailability();
  const expiryTimes = data ? getExpiryTimes(data) : [];
  const lastExpiryTime = useServerTime((now) =>
    Math.max(0, ...expiryTimes.filter((time) => time <= now)),
  );
  return data && applyElapsedChanges(data, lastExpiryTime);
}

/** The current availability as text. "Tomorrow" in it becomes "today" at the store's midnight. */
export function useAvailabilitySummary(formatText = summarizeAvailability): string | undefined {
  const { storeTimezone } = useMembership();
  const availability = useCurrentAvailability();
  const text = useServerTime(() => (availability ? formatText(availability, storeTimezone) : null));
  return text ?? undefined;
}

export function useStatusUpdate(): UseMutationResult<StoreRead, RequestFailure, StoreStatusUpdate> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (change) => setStoreStatus(storeId, change),
    async onSuccess(store) {
      queryClient.setQueryData(getGetStoreQueryKey(store.id), store);
      await refetchSchedule(store.id);
      showSuccessMessage(t('hours.status.saved', { status: t(`hours.status.${store.status}`) }));
    },
  });
}
