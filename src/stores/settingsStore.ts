import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Adapters } from '~/adapters/types';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '~/lib/languages';
import type { ColorScheme } from '~/theme/colors';

const SETTINGS_STORAGE_KEY = 'settings';

/** Preferences of this phone, whoever is signed in. */
export type Settings = {
  hasFinishedOnboarding: boolean;
  language: Language;
  colorScheme: ColorScheme | 'system';
  /** Multiplies every font size, on top of the system's text size. */
  textScale: number;
  photoSize: 'standard' | 'small';
  uploadPhotosOnWifiOnly: boolean;
  recordsLayout: 'rows' | 'grid';
  arePushesEnabled: boolean;
};

export type SettingsStore = StoreApi<Settings>;

/** Resolves once the saved settings are read. Every later `setState` is saved. */
export async function loadSettingsStore({
  device,
  keyValueStorage,
}: Pick<Adapters, 'device' | 'keyValueStorage'>): Promise<SettingsStore> {
  const defaults: Settings = {
    hasFinishedOnboarding: false,
    language: device.getPreferredLanguages().find(isLanguage) ?? DEFAULT_LANGUAGE,
    colorScheme: 'system',
    textScale: 1,
    photoSize: 'standard',
    uploadPhotosOnWifiOnly: false,
    recordsLayout: 'rows',
    arePushesEnabled: true,
  };
  const store = createStore<Settings>()(
    persist(() => defaults, {
      name: SETTINGS_STORAGE_KEY,
      storage: createJSONStorage(() => keyValueStorage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
