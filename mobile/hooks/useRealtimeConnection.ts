import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getServerUrl } from '@/services/http';
import { realtimeConnection } from '@/services/realtime';
import { refetchFailedQueries, refetchPolledQueries } from '@/services/realtime/polling';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

const POLL_INTERVAL_MS = 8000;

/** Keeps the session's WebSocket open, and polls while it is not. */
export function useRealtimeConnection(): void {
  const token = useSessionStore((state) => state.session?.token);
  const isSocketOpen = useConnectivityStore((state) => state.isSocketOpen);

  useEffect(() => {
    if (!token) {
      return;
    }
    realtimeConnection.start(getServerUrl(`/ws?token=${token}`).replace(/^http/, 'ws'));
    const unsubscribeFocus = focusManager.subscribe(() => realtimeConnection.checkConnection());
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
      realtimeConnection.checkConnection();
      // A socket that died with the network still looks open until its ping times out.
      if (isOnline) refetchPolledQueries();
    });
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
      realtimeConnection.stop();
    };
  }, [token]);

  useEffect(() => {
    const refetchQueries = isSocketOpen ? refetchFailedQueries : refetchPolledQueries;
    refetchQueries();
    const interval = setInterval(refetchQueries, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isSocketOpen]);
}
