import type { AlertPermission, PushAdapter, PushEvent } from '@/adapters/push';

import { PREVIEW_STORAGE_KEYS } from './storageKeys';

async function grantPermission(): Promise<void> {
  localStorage.setItem(PREVIEW_STORAGE_KEYS.alertPermission, 'granted');
}

/**
 * Emits the alerts that a script or the console dispatches:
 * `dispatchEvent(new CustomEvent('push', { detail: { action: 'opened', data } }))`.
 */
export const previewPush: PushAdapter = {
  getPermission: async () =>
    (localStorage.getItem(PREVIEW_STORAGE_KEYS.alertPermission) ?? 'granted') as AlertPermission,
  requestPermission: grantPermission,
  openSettings: grantPermission,
  registerToken: async () => ({ token: `preview-${performance.timeOrigin}`, platform: 'android' }),
  unregisterToken: async () => {},
  onNotification(listener) {
    const handleEvent = (event: Event): void => listener((event as CustomEvent<PushEvent>).detail);
    window.addEventListener('push', handleEvent);
    return () => window.removeEventListener('push', handleEvent);
  },
  showLocalAlert: async ({ title, body }) => console.info(`Local alert: ${title}. ${body}`),
  dismissAllAlerts: async () => {},
};
