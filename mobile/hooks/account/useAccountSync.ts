import { useUpdateAccount } from '@jaras/api-client';
import { useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { getLanguage } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { useIsOffline } from '@/stores/connectivity';

import { refetchAccount } from './refetchAccount';
import { useAccessSync } from './useAccessSync';

/** Saves the app's language on the server, which writes alerts and e-mails in it. */
function useLanguageSync(): void {
  const isOffline = useIsOffline();
  const { mutate, isSuccess } = useUpdateAccount({
    mutation: { meta: { handlesError: true }, onSuccess: () => queryClient.invalidateQueries() },
  });
  // Compared at start-up only, so that this phone does not undo a switch made on another.
  const [differsAtStart] = useState(useAccount().user.language !== getLanguage());
  const needsSync = differsAtStart && !isSuccess && !isOffline;
  useEffect(() => {
    if (needsSync) {
      mutate({ data: { language: getLanguage() } });
    }
  }, [needsSync, mutate]);
}

export function useAccountSync(): void {
  useLanguageSync();
  useAccessSync();
  useServerFrame('membership.updated', refetchAccount);
}
