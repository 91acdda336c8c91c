export interface ConnectivityState {
  /** True when the device has a network connection. The server can still be unreachable. */
  isOnline: boolean;
  isWifi: boolean;
}

/** Compatible with `useSyncExternalStore`: `getState` returns the same object until a change. */
export interface Connectivity {
  getState(): ConnectivityState;
  /** Calls `listener` after each change. Returns a function that unsubscribes. */
  subscribe(listener: (state: ConnectivityState) => void): () => void;
}
