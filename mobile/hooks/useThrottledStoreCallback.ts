import { useCallback, useEffect, useState } from 'react';

type StoreCallback = (storeId: string) => void;

/** Merges the calls for one store within `delayMs` into one trailing call of `callback`. */
export function useThrottledStoreCallback(callback: StoreCallback, delayMs: number): StoreCallback {
  const [timersByStoreId] = useState(() => new Map<string, ReturnType<typeof setTimeout>>());
  useEffect(
    () => () => {
      timersByStoreId.forEach((timer) => clearTimeout(timer));
      timersByStoreId.clear();
    },
    [timersByStoreId],
  );
  return useCallback(
    (storeId) => {
      if (timersByStoreId.has(storeId)) return;
      const timer = setTimeout(() => {
        timersByStoreId.delete(storeId);
        callback(storeId);
      }, delayMs);
      timersByStoreId.set(storeId, timer);
    },
    [callback, delayMs, timersByStoreId],
  );
}
