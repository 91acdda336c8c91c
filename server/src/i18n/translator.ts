import { createInstance } from 'i18next';
import type { Language } from './languages.js';
import en from './locales/en.json' with { type: 'json' };
import hi from './locales/hi.json' with { type: 'json' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  fallbackLng: 'en',
  // The server sends plain text only.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language) {
  return i18n.getFixedT(language);
}
