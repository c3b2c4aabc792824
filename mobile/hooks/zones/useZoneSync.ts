import { getGetDeliveryQuoteQueryKey, getListZonesQueryKey } from '@jaras/api-client';

import { useServerFrame } from '@/hooks/useServerFrame';
import { queryClient } from '@/services/queryClient';

export function useZoneSync(): void {
  useServerFrame('store.updated', ({ storeId }) => {
    void queryClient.invalidateQueries({ queryKey: getListZonesQueryKey(storeId) });
    void queryClient.invalidateQueries({ queryKey: getGetDeliveryQuoteQueryKey(storeId) });
  });
}
