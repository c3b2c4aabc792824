import { getListInvitesQueryKey, getListMembershipsQueryKey } from '@jaras/api-client';

import { useServerFrame } from '@/hooks/useServerFrame';
import { queryClient } from '@/services/queryClient';

export function refetchTeam(storeId: string): void {
  void queryClient.invalidateQueries({ queryKey: getListMembershipsQueryKey(storeId) });
  void queryClient.invalidateQueries({ queryKey: getListInvitesQueryKey(storeId) });
}

export function useTeamSync(): void {
  useServerFrame('team.updated', ({ storeId }) => refetchTeam(storeId));
}
