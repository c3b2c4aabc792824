import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getServerUrl } from '@/services/http';
import { queryClient } from '@/services/queryClient';
import { realtimeConnection } from '@/services/realtime';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

const POLL_INTERVAL_MS = 8000;

function refetchPolledQueries(): void {
  void queryClient.invalidateQueries(
    { predicate: (query) => query.meta?.isPolled === true },
    { cancelRefetch: false },
  );
}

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
    const unsubscribeOnline = onlineManager.subscribe(() => realtimeConnection.checkConnection());
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
      realtimeConnection.stop();
    };
  }, [token]);

  useEffect(() => {
    if (isSocketOpen) {
      return;
    }
    refetchPolledQueries();
    const interval = setInterval(refetchPolledQueries, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isSocketOpen]);
}
