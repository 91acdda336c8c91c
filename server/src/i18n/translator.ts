import { createInstance } from 'i18next';
import type { Language } from './languages.js';
import { locales } from './locales.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof locales.en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    Object.entries(locales).map(([language, translation]) => [language, { translation }]),
  ),
  fallbackLng: 'en',
  // The server sends plain text only.
  interpolation: { escapeValue: false },
});
// The built-in formatter takes the bare language, which groups English digits in thousands.
i18n.services.formatter?.add('number', (value: number, language = 'en') =>
  value.toLocaleString(`${language}-IN`),
);

export function getTranslator(language: Language) {
  return i18n.getFixedT(language);
}
