import { useState } from 'react';

/**
 * Returns the pull-to-refresh props of a `List`. The spinner shows only for a pull, not for a
 * refetch in the background. `refresh` must not reject.
 */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
