import type { i18n } from 'i18next';

import type { Adapters } from '~/adapters/types';
import { createI18n } from '~/i18n/createI18n';
import { createServices, type Services } from '~/services/createServices';
import { loadSettingsStore, type SettingsStore } from '~/stores/settingsStore';

export type AppRuntime = {
  adapters: Adapters;
  settingsStore: SettingsStore;
  i18n: i18n;
  services: Services;
};

/** Opens everything that the first screen needs. It reads local storage only, never the network. */
export async function createAppRuntime(adapters: Adapters): Promise<AppRuntime> {
  const settingsStore = await loadSettingsStore(adapters);
  const i18n = await createI18n(settingsStore.getState().language);
  settingsStore.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
  const services = await createServices(adapters, settingsStore);
  return { adapters, settingsStore, i18n, services };
}
