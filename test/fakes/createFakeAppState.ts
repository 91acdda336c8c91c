import type { AppState } from '~/adapters/app-state/types';

import { createEmitter } from './createEmitter';

export interface FakeAppState extends AppState {
  setForeground(isForeground: boolean): void;
  removeListeners(): void;
}

export function createFakeAppState(): FakeAppState {
  const { subscribe, emit, removeListeners } = createEmitter<boolean>();
  let isForeground = true;
  return {
    subscribe,
    removeListeners,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      emit(value);
    },
  };
}
