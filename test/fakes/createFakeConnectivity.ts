import type { Connectivity, ConnectivityState } from '~/adapters/connectivity/types';

import { createEmitter } from './createEmitter';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean, options?: { isWifi: boolean }): void;
  removeListeners(): void;
}

/** Starts online, on Wi-Fi. */
export function createFakeConnectivity(): FakeConnectivity {
  const { subscribe, emit, removeListeners } = createEmitter<ConnectivityState>();
  let state: ConnectivityState = { isOnline: true, isWifi: true };
  return {
    subscribe,
    removeListeners,
    getState: () => state,
    setOnline(isOnline, { isWifi } = { isWifi: isOnline }) {
      if (isOnline === state.isOnline && isWifi === state.isWifi) return;
      state = { isOnline, isWifi };
      emit(state);
    },
  };
}
