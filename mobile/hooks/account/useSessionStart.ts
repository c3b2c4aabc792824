import type { RequestFailure, SessionToken } from '@jaras/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { startSession } from '@/services/session';

/** A mutation that signs in with the token that `requestToken` returns. */
export function useSessionStart<Input>(
  requestToken: (input: Input) => Promise<SessionToken>,
): UseMutationResult<void, RequestFailure, Input> {
  return useMutation({
    mutationFn: async (input) => startSession((await requestToken(input)).token),
    meta: { handlesError: true },
  });
}
