import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Settings, SettingsStore } from '~/stores/settingsStore';

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  const store = useContext(SettingsContext);
  if (!store) throw new Error('useSettings must be called within a SettingsContext provider');
  return store;
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useSettingsStore(), selector);
}

/** Returns a function that applies and saves the given settings. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsStore().setState;
}
