import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { PushAdapter } from '@/adapters/push';
import { t } from '@/services/i18n';

// The server names these channels and this sound in each push.
const ORDERS_CHANNEL_ID = 'orders';
const UPDATES_CHANNEL_ID = 'updates';
const ORDER_SOUND_FILE = 'new_order.wav';

const PROMPT_SHOWN_KEY = 'jaras/notification-prompt-shown';

/** Creates or renames the Android channels, and returns the one for orders; null on iOS. */
async function createChannels(): Promise<Notifications.NotificationChannel | null> {
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: t('alerts.channels.updates'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return Notifications.setNotificationChannelAsync(ORDERS_CHANNEL_ID, {
    name: t('alerts.channels.orders'),
    importance: Notifications.AndroidImportance.MAX,
    sound: ORDER_SOUND_FILE,
    // The alarm stream stays audible while the ringer is silent.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

/** The open app has its own alarm and bell, so the system shows only a test alert over it. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isShown = request.content.data?.type === 'test' || AppState.currentState === 'background';
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

export const devicePush: PushAdapter = {
  async getPermission() {
    const ordersChannel = await createChannels();
    const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
    if (!granted) {
      // Android reports the same status before its first prompt and after one refusal.
      const wasRefused =
        Platform.OS === 'android' && (await AsyncStorage.getItem(PROMPT_SHOWN_KEY));
      return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
    }
    // Android can block one channel, or all of them, while the permission stays granted.
    const isBlocked =
      status === 'denied' || ordersChannel?.importance === Notifications.AndroidImportance.NONE;
    return isBlocked ? 'denied' : 'granted';
  },

  async requestPermission() {
    await createChannels();
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(PROMPT_SHOWN_KEY, 'true');
  },

  openSettings: () => Linking.openSettings(),

  async registerToken() {
    await createChannels();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  unregisterToken: () => Notifications.unregisterForNotificationsAsync(),

  onNotification(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener({ action: 'opened', data: response.notification.request.content.data });
      }
    }
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
    const subscriptions = [
      Notifications.addNotificationReceivedListener(({ request }) =>
        listener({ action: 'received', data: request.content.data }),
      ),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async showLocalAlert({ id, ...content }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: ORDER_SOUND_FILE, interruptionLevel: 'timeSensitive' },
      trigger: { channelId: ORDERS_CHANNEL_ID },
    });
  },

  dismissAllAlerts: () => Notifications.dismissAllNotificationsAsync(),
};
