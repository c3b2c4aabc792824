import { queryOptions, useQuery } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import type { AlertPermission } from '@/adapters/push';
import { queryClient } from '@/services/queryClient';

const PERMISSION_QUERY = queryOptions({
  queryKey: ['alert-permission'],
  queryFn: () => getAdapters().push.getPermission(),
  networkMode: 'always',
});

/** Undefined until the system answers. It is read again on each return to the foreground. */
export function useAlertPermission(): AlertPermission | undefined {
  return useQuery(PERMISSION_QUERY).data;
}

/** Shows the system's prompt, or its settings once `permission` is denied. */
export async function requestAlertPermission(permission: AlertPermission): Promise<void> {
  const { push } = getAdapters();
  await (permission === 'denied' ? push.openSettings() : push.requestPermission());
  await queryClient.invalidateQueries(PERMISSION_QUERY);
}
