import {
  deleteMembership,
  getListMembershipsQueryKey,
  listMemberships,
  type MembershipRead,
  type Permission,
  type RequestFailure,
  transferOwnership,
  updateMembership,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { refetchAccount } from '@/hooks/account/refetchAccount';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { PERSISTED_QUERY } from '@/services/queryPersistence';
import { showSuccessMessage } from '@/stores/snackbar';
import { getVoluntaryLossKey } from '@/utils/account/accessLoss';
import { fetchAllPages } from '@/utils/pagination';

/** The active store's members, owner first. The query is disabled for staff. */
export function useMembers(): UseQueryResult<MembershipRead[]> {
  const { storeId, role } = useMembership();
  return useQuery({
    queryKey: getListMembershipsQueryKey(storeId),
    async queryFn({ signal }) {
      const members = await fetchAllPages((query) => listMemberships(storeId, query, { signal }));
      return members.sort(
        (first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'),
      );
    },
    enabled: role === 'owner',
    ...PERSISTED_QUERY,
  });
}

export function usePermissionUpdate({
  id,
  storeId,
}: MembershipRead): UseMutationResult<MembershipRead, RequestFailure, Permission[]> {
  return useMutation({
    mutationFn: (permissions) => updateMembership(id, { permissions }),
    onSuccess(updatedMember) {
      queryClient.setQueryData<MembershipRead[]>(getListMembershipsQueryKey(storeId), (members) =>
        members?.map((member) => (member.id === id ? updatedMember : member)),
      );
      showSuccessMessage(t('common.saved'));
    },
  });
}

export function useMemberRemoval({
  id,
  storeId,
  displayName,
}: MembershipRead): UseMutationResult<void, RequestFailure, void> {
  return useMutation({
    mutationFn: () => deleteMembership(id),
    onSuccess() {
      queryClient.setQueryData<MembershipRead[]>(getListMembershipsQueryKey(storeId), (members) =>
        members?.filter((member) => member.id !== id),
      );
      showSuccessMessage(t('team.removal.done', { name: displayName }));
    },
  });
}

export function useOwnershipTransfer(): UseMutationResult<MembershipRead, RequestFailure, string> {
  return useMutation({
    mutationKey: getVoluntaryLossKey('ownership', useMembership().id),
    mutationFn: (membershipId) => transferOwnership(membershipId),
    onSuccess({ displayName }) {
      showSuccessMessage(t('team.transfer.done', { name: displayName }));
      return refetchAccount();
    },
  });
}
