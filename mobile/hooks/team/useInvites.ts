import {
  createInvite,
  emailInvite,
  getListInvitesQueryKey,
  type InviteCreate,
  type InviteRead,
  type InviteRecipient,
  listInvites,
  type RequestFailure,
  revokeInvite,
} from '@jaras/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMembership } from '@/context/AccountContext';
import { t } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { showSuccessMessage } from '@/stores/snackbar';
import { upsertItem } from '@/utils/changes';
import { fetchAllPages } from '@/utils/pagination';

/** Shows a change at once. The refetch replaces any request that started before the change. */
function updateCachedInvites(
  storeId: string,
  updateInvites: (invites: InviteRead[]) => InviteRead[],
): void {
  const queryKey = getListInvitesQueryKey(storeId);
  queryClient.setQueryData<InviteRead[]>(queryKey, (invites = []) => updateInvites(invites));
  void queryClient.invalidateQueries({ queryKey });
}

/** The pending invites. Their codes grant access, so they are not persisted. */
export function useInvites(): UseQueryResult<InviteRead[]> {
  const { storeId } = useMembership();
  return useQuery({
    queryKey: getListInvitesQueryKey(storeId),
    queryFn: ({ signal }) => fetchAllPages((query) => listInvites(storeId, query, { signal })),
  });
}

export function useInviteCreation(): UseMutationResult<InviteRead, RequestFailure, InviteCreate> {
  const { storeId } = useMembership();
  return useMutation({
    mutationFn: (body) => createInvite(storeId, body),
    onSuccess: (invite) =>
      updateCachedInvites(invite.storeId, (invites) => upsertItem(invites, invite)),
  });
}

export function useInviteEmail({
  id,
  storeId,
}: InviteRead): UseMutationResult<InviteRead, RequestFailure, InviteRecipient> {
  return useMutation({
    mutationFn: (recipient) => emailInvite(id, recipient),
    onSuccess(sentInvite) {
      updateCachedInvites(storeId, (invites) => upsertItem(invites, sentInvite));
      showSuccessMessage(t('team.invite.emailSent'));
    },
  });
}

export function useInviteRevocation({
  id,
  storeId,
}: InviteRead): UseMutationResult<void, RequestFailure, void> {
  return useMutation({
    mutationFn: () => revokeInvite(id),
    onSuccess() {
      updateCachedInvites(storeId, (invites) => invites.filter((invite) => invite.id !== id));
      showSuccessMessage(t('team.revocation.done'));
    },
  });
}
