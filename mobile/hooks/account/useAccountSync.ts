import { getGetAccountQueryKey, useUpdateAccount } from '@jaras/api-client';
import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServerFrame } from '@/hooks/useServerFrame';
import { getLanguage } from '@/services/i18n';
import { queryClient } from '@/services/queryClient';
import { useIsOffline } from '@/stores/connectivity';

/** Saves the app's language on the server, which writes alerts and e-mails in it. */
function useLanguageSync(): void {
  const isOffline = useIsOffline();
  const { mutate, isSuccess } = useUpdateAccount({
    mutation: { meta: { handlesError: true }, onSuccess: () => queryClient.invalidateQueries() },
  });
  // Once per start, so that two phones in different languages do not overwrite each other forever.
  const needsSync = useAccount().user.language !== getLanguage() && !isSuccess && !isOffline;
  useEffect(() => {
    if (needsSync) {
      mutate({ data: { language: getLanguage() } });
    }
  }, [needsSync, mutate]);
}

export function useAccountSync(): void {
  useLanguageSync();
  useServerFrame('membership.updated', () => {
    void queryClient.invalidateQueries({ queryKey: getGetAccountQueryKey() });
  });
}
