// Hermes has no Intl.PluralRules, and without it i18next applies English plurals to every language.
import 'intl-pluralrules';

import { createInstance, type BackendModule, type i18n } from 'i18next';

import { DEFAULT_LANGUAGE, type Language } from '~/lib/languages';
import { formatNumber } from '~/lib/numbers';

import { LOCALE_LOADERS } from './localeLoaders';

const bundledLocales: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language: Language, _namespace, callback) => callback(null, LOCALE_LOADERS[language]()),
};

/** Loads `language` and the English fallback. Other locales load on `changeLanguage`. */
export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance().use(bundledLocales);
  await instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter takes the bare language, which groups English digits in thousands.
  instance.services.formatter?.add('number', (value, lng) => formatNumber(value, lng ?? language));
  return instance;
}
