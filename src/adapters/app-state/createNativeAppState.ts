import { AppState as NativeAppState } from 'react-native';

import type { AppState } from './types';

/** iOS is `inactive` under a permission prompt or the app switcher, which counts as foreground. */
function isForeground(): boolean {
  return NativeAppState.currentState !== 'background';
}

export function createNativeAppState(): AppState {
  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = NativeAppState.addEventListener('change', () => {
        if (isForeground() === wasForeground) return;
        wasForeground = isForeground();
        listener(wasForeground);
      });
      return () => subscription.remove();
    },
  };
}
