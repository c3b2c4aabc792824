import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  isSocketOpen: boolean;
  /** Whether the most recent HTTP request received a response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  hasNetwork: true,
  isSocketOpen: false,
  isServerReachable: true,
}));

/** True without a network, and on a network that does not reach the server. */
export function selectIsOffline(state: Connectivity): boolean {
  return !state.hasNetwork || (!state.isSocketOpen && !state.isServerReachable);
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}
