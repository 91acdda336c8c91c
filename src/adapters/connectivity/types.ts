export interface ConnectivityState {
  /** True when there is a network and the server's latest periodic health check did not fail. */
  isOnline: boolean;
  isWifi: boolean;
}

/** Compatible with `useSyncExternalStore`: `getState` returns the same object until a change. */
export interface Connectivity {
  getState(): ConnectivityState;
  /** Calls `listener` after each change. Returns a function that unsubscribes. */
  subscribe(listener: (state: ConnectivityState) => void): () => void;
}
