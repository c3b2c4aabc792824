import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectivityStore } from '@/stores/connectivity';

/** Feeds the phone's network and foreground state to React Query and the connectivity store. */
export function observeDeviceState(): void {
  // NetInfo's own probe calls a third-party host. Responses from our server show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    useConnectivityStore.setState({ hasNetwork });
    onlineManager.setOnline(hasNetwork);
  });
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    // iOS reports no network change that happened in the background.
    if (state === 'active') void NetInfo.refresh();
  });
}
