import { getGetAccountQueryKey } from '@jaras/api-client';

import { queryClient } from '@/services/queryClient';

/** The account holds the memberships, with each store's name, logo, currency and time zone. */
export function refetchAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getGetAccountQueryKey() });
}
