import { useSyncExternalStore } from 'react';

import { useAdapters } from '~/hooks/useAdapters';

export function useIsOnline(): boolean {
  const { connectivity } = useAdapters();
  return useSyncExternalStore(connectivity.subscribe, () => connectivity.getState().isOnline);
}
