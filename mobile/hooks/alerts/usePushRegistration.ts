import { getGetPushStatusQueryKey, useGetPushStatus } from '@jaras/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { registerForPush } from '@/services/pushRegistration';
import { queryClient } from '@/services/queryClient';
import { useIsOffline } from '@/stores/connectivity';

/** Whether the server can push to this phone. False until the server has said so. */
export function useHasRemotePush(): boolean {
  const status = useGetPushStatus().data;
  return status !== undefined && status.gatewayConfigured && status.tokenRegistered;
}

export function refetchPushStatus(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getGetPushStatusQueryKey() });
}

/** A failure shows no message: the alert check reports a phone that has no token. */
export function useTokenRegistration(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: registerForPush,
    onSuccess: refetchPushStatus,
    meta: { handlesError: true },
  });
}

/** Sends the token on each return to the foreground or the network, since the system rotates it. */
export function usePushRegistration(): void {
  const hasGateway = useGetPushStatus().data?.gatewayConfigured;
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const { mutate } = useTokenRegistration();

  const canRegister = hasGateway && isForeground && !isOffline;
  useEffect(() => {
    if (canRegister) mutate();
  }, [canRegister, mutate]);
}
