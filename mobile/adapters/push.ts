import type { DeviceTokenUpdate } from '@jaras/api-client';

/** `undetermined` until the user answers the system's prompt; `denied` needs its settings. */
export type AlertPermission = 'granted' | 'undetermined' | 'denied';

export interface PushEvent {
  /** `received` while the app is in the foreground, or `opened` by a tap. */
  action: 'received' | 'opened';
  data: unknown;
}

interface LocalAlert {
  /** An alert replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushAdapter {
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Rejects without a network, and in a build that has no push credentials. */
  registerToken(): Promise<DeviceTokenUpdate>;
  unregisterToken(): Promise<void>;
  /** Also reports, once, a tap that came before the subscription. Returns the unsubscriber. */
  onNotification(listener: (event: PushEvent) => void): () => void;
  /** Shows a system notification with the new-order sound. */
  showLocalAlert(alert: LocalAlert): Promise<void>;
  dismissAllAlerts(): Promise<void>;
}
