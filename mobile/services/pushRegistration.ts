import { registerDeviceToken } from '@jaras/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { useSessionStore } from '@/stores/session';

/** Present while a server may hold this phone's token. */
const REGISTRATION_KEY = 'jaras/push-registered';
const RETRY_DELAY_MS = 30_000;

let pendingRevocation = Promise.resolve();
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export async function registerForPush(): Promise<void> {
  // The previous session's revocation would invalidate the token that is about to be sent.
  await pendingRevocation;
  await AsyncStorage.setItem(REGISTRATION_KEY, 'true');
  await registerDeviceToken(await getAdapters().push.registerToken());
}

async function revokeUnusedToken(): Promise<void> {
  if ((await AsyncStorage.getItem(REGISTRATION_KEY)) && !useSessionStore.getState().session) {
    await getAdapters().push.unregisterToken();
    await AsyncStorage.removeItem(REGISTRATION_KEY);
  }
}

function enqueueRevocation(): void {
  pendingRevocation = pendingRevocation.then(revokeUnusedToken).catch(() => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(enqueueRevocation, RETRY_DELAY_MS);
  });
}

/**
 * The server never learns of an offline sign-out, so the phone revokes its own token. Android
 * needs a network for that, hence the retries, after a restart too. Returns the unsubscriber.
 */
export function revokePushAfterSignOut(): () => void {
  enqueueRevocation();
  const unsubscribeOnline = onlineManager.subscribe(enqueueRevocation);
  const unsubscribeSession = useSessionStore.subscribe(({ session }) => {
    if (!session) {
      void getAdapters().push.dismissAllAlerts();
      enqueueRevocation();
    }
  });
  return () => {
    unsubscribeOnline();
    unsubscribeSession();
  };
}
