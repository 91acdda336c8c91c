/* eslint-disable @typescript-eslint/no-require-imports -- Unlike an import, `require` in a function evaluates a locale only when it is used. */
import type { Language } from '~/lib/languages';

import type en from './locales/en.json';

export const LOCALE_LOADERS: Record<Language, () => typeof en> = {
  en: () => require('./locales/en.json'),
  hi: () => require('./locales/hi.json'),
  bn: () => require('./locales/bn.json'),
  ta: () => require('./locales/ta.json'),
  te: () => require('./locales/te.json'),
  mr: () => require('./locales/mr.json'),
  kn: () => require('./locales/kn.json'),
  ml: () => require('./locales/ml.json'),
  gu: () => require('./locales/gu.json'),
  or: () => require('./locales/or.json'),
};
