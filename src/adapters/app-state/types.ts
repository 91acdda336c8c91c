export interface AppState {
  isForeground(): boolean;
  /** Calls `listener` after each change. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
