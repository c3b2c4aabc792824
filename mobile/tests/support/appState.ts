import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { setAdapters } from '@/adapters';
import { configureHttpClient } from '@/services/http';
import { activateLanguage } from '@/services/i18n';
import { eraseQueryCache } from '@/services/queryPersistence';
import { synchronizeClock } from '@/services/serverClock';
import { useConfirmationStore } from '@/stores/confirmation';
import { useConnectivityStore } from '@/stores/connectivity';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { hideSnackbar } from '@/stores/snackbar';

import { testAdapters } from './adapters';
import { api } from './api';
import { FakeWebSocket } from './socket';

/** Monday at 12:00 in Riyadh. Every test starts here, on fake timers. */
export const NOW = '2027-01-11T09:00:00Z';

configureHttpClient('https://api.example.com');

export async function resetAppState() {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllTimers();
  synchronizeClock(NOW);
  setAdapters(testAdapters);
  api.reset();
  FakeWebSocket.install();
  onlineManager.setOnline(true);
  hideSnackbar();
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  await Promise.all([eraseQueryCache(), activateLanguage('en'), AsyncStorage.clear()]);
}
