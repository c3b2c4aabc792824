import {
  getGetUnreadNotificationCountQueryKey,
  getGetUnreadNotificationCountQueryOptions,
  getListNotificationsQueryKey,
  listNotifications,
  markAllNotificationsRead,
  type NotificationRead,
  type RequestFailure,
} from '@jaras/api-client';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_POLLED_QUERY } from '@/services/queryPersistence';
import { CURSOR_PAGINATION, flattenPages } from '@/utils/pagination';

export function useNotificationList(): UseInfiniteQueryResult<NotificationRead[]> {
  const { storeId } = useMembership();
  return useInfiniteQuery({
    queryKey: getListNotificationsQueryKey(storeId),
    queryFn: ({ pageParam, signal }) =>
      listNotifications(storeId, { cursor: pageParam }, undefined, signal),
    select: flattenPages,
    ...CURSOR_PAGINATION,
    ...PERSISTED_POLLED_QUERY,
  });
}

export function useUnreadNotificationCount(): number {
  const options = getGetUnreadNotificationCountQueryOptions(useMembership().storeId);
  return useQuery({ ...options, ...PERSISTED_POLLED_QUERY }).data?.unreadCount ?? 0;
}

export async function refetchInbox(storeId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getListNotificationsQueryKey(storeId) }),
    queryClient.invalidateQueries({ queryKey: getGetUnreadNotificationCountQueryKey(storeId) }),
  ]);
}

export function useMarkInboxRead(): UseMutationResult<void, RequestFailure, void> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(storeId),
    onSuccess: () => refetchInbox(storeId),
  });
}
