import {
  createZone,
  deleteZone,
  getListZonesQueryKey,
  getListZonesQueryOptions,
  type RequestFailure,
  updateZone,
  type ZoneCreate,
  type ZonePage,
  type ZoneRead,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useHasPermission, useMembership } from '@/context/AccountContext';
import { refetchSetupProgress } from '@/hooks/store/useSetupProgress';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY } from '@/services/queryPersistence';
import { showSuccessMessage } from '@/stores/snackbar';
import { pickChanges, saveChanges, upsertItem } from '@/utils/changes';

// A store has at most 100 zones, so one page holds them all.
const PAGE_QUERY = { limit: 100 };

function updateCachedZones(storeId: string, update: (zones: ZoneRead[]) => ZoneRead[]): void {
  queryClient.setQueryData<ZonePage>(
    getListZonesQueryKey(storeId, PAGE_QUERY),
    (page) => page && { ...page, items: update(page.items) },
  );
  refetchSetupProgress({ storeId });
}

/** The store's zones, oldest first. Without the `settings` permission it fetches nothing. */
export function useZones(): UseQueryResult<ZoneRead[]> {
  return useQuery({
    ...getListZonesQueryOptions(useMembership().storeId, PAGE_QUERY),
    ...PERSISTED_QUERY,
    enabled: useHasPermission('settings'),
    select: (page) => page.items,
  });
}

/** Creates a zone, or sends the fields that differ from `originalZone`. */
export function useZoneSave(
  originalZone: ZoneRead | undefined,
): UseMutationResult<ZoneRead, RequestFailure, ZoneCreate> {
  const { storeId } = useMembership();
  const [requestId] = useState(randomUUID);
  return useMutation({
    mutationFn: async (values) =>
      originalZone
        ? updateZone(originalZone.id, pickChanges(values, originalZone))
        : saveChanges(values, await createZone(storeId, { ...values, requestId }), updateZone),
    onSuccess(savedZone) {
      updateCachedZones(storeId, (zones) => upsertItem(zones, savedZone));
      showSuccessMessage(t('zones.saved'));
    },
  });
}

export function useZoneDeletion(zone: ZoneRead): UseMutationResult<void, RequestFailure, void> {
  return useMutation({
    mutationFn: () => deleteZone(zone.id),
    onSuccess() {
      updateCachedZones(zone.storeId, (zones) => zones.filter(({ id }) => id !== zone.id));
      showSuccessMessage(t('zones.deleted'));
    },
  });
}
