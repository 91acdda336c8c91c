import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from './useAdapters';

/** Calls `onReturn` whenever the user comes back to the app, such as from the phone's settings. */
export function useAppReturn(onReturn: () => unknown): void {
  const { appState } = useAdapters();
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => appState.subscribe((isForeground) => isForeground && handleReturn()), [appState]);
}
