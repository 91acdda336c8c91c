/* eslint-disable @typescript-eslint/no-require-imports -- Unlike an import, `require` in a function evaluates a locale only when it is used. */
import type { ResourceKey } from 'i18next';

export const LOCALE_LOADERS: Record<string, () => ResourceKey> = {
  en: () => require('./locales/en.json'),
  hi: () => require('./locales/hi.json'),
  ta: () => require('./locales/ta.json'),
  ml: () => require('./locales/ml.json'),
  te: () => require('./locales/te.json'),
  bn: () => require('./locales/bn.json'),
};
