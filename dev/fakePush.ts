import { randomUUID } from 'expo-crypto';

import type { PushAdapter } from '@/adapters/push';

/** Emits the alerts that a script or the console passes to `emitPush({ action, data })`. */
export const fakePush: PushAdapter = {
  getPermission: async () => 'granted',
  requestPermission: async () => {},
  openSettings: async () => {},
  registerToken: async () => ({ token: `fake-${randomUUID()}`, platform: 'android' }),
  unregisterToken: async () => {},
  onNotification(listener) {
    Object.assign(globalThis, { emitPush: listener });
    return () => Reflect.deleteProperty(globalThis, 'emitPush');
  },
  showLocalAlert: async ({ title, body }) => console.info(`Local alert: ${title}. ${body}`),
  dismissAllAlerts: async () => {},
};
