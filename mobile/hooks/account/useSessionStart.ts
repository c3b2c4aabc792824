import type { RequestFailure, SessionToken } from '@jaras/api-client';
import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { startSession } from '@/services/session';

/** A mutation that signs in with the token that `requestToken` returns. */
export function useSessionStart<Input>(
  requestToken: (input: Input) => Promise<SessionToken>,
): UseMutationResult<void, RequestFailure, Input> {
  // Invite and reset codes are single-use, so a retry of `startSession` reuses the issued token.
  const issuedTokenRef = useRef<{ inputHash: string; token: string }>(null);
  return useMutation({
    async mutationFn(input) {
      const inputHash = hashKey([input]);
      if (issuedTokenRef.current?.inputHash !== inputHash) {
        issuedTokenRef.current = { inputHash, token: (await requestToken(input)).token };
      }
      await startSession(issuedTokenRef.current.token);
    },
    meta: { handlesError: true },
  });
}
