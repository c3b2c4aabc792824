import type { ServerFrame } from '@jaras/api-client';

import { queryClient } from '@/services/queryClient';
import { synchronizeClock } from '@/services/serverClock';
import { useConnectivityStore } from '@/stores/connectivity';

import { RealtimeConnection } from './RealtimeConnection';

const frameListeners = new Set<(frame: ServerFrame) => void>();

/** Refetches everything. A request already in flight may predate a missed frame, so it restarts. */
async function refetchAfterConnecting(): Promise<void> {
  await queryClient.cancelQueries({ type: 'active' });
  await queryClient.invalidateQueries();
}

export const realtimeConnection = new RealtimeConnection({
  onOpen() {
    useConnectivityStore.setState({ isSocketOpen: true });
    void refetchAfterConnecting();
  },
  onClose() {
    useConnectivityStore.setState({ isSocketOpen: false });
  },
  onFrame(frame) {
    if (frame.type === 'pong') {
      synchronizeClock(frame.data.serverTime);
    }
    frameListeners.forEach((listener) => listener(frame));
  },
});

export function subscribeToFrames(listener: (frame: ServerFrame) => void): () => void {
  frameListeners.add(listener);
  return () => {
    frameListeners.delete(listener);
  };
}
