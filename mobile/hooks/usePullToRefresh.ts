import { useState } from 'react';

import { useIsOffline } from '@/stores/connectivity';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a RefreshControl that spins for a pull only, not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown> | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();
  return {
    // A refetch stays pending while offline.
    refreshing: isRefreshing && !isOffline,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
