import { useState } from 'react';

/** RefreshControl props whose spinner shows for a pull alone, not for a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}
