export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value: Value): void {
      [...listeners].forEach((listener) => listener(value));
    },
    getListenerCount: () => listeners.size,
    removeListeners: () => listeners.clear(),
  };
}
