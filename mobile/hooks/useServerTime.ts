import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/services/serverClock';

const TICK_INTERVAL_MS = 1000;

const tickListeners = new Set<() => void>();
let tickInterval: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickInterval = setInterval(() => tickListeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickInterval);
    }
  };
}

/**
 * Derives a value from the server's time, in epoch milliseconds, once a second. The component
 * re-renders only when that value changes, so call this in the smallest component that shows it.
 */
export function useServerTime<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(Math.ceil(getServerTime() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS),
  );
}
