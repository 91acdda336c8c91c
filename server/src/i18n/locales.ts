import type { Language } from './languages.js';
import bn from './locales/bn.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import gu from './locales/gu.json' with { type: 'json' };
import hi from './locales/hi.json' with { type: 'json' };
import kn from './locales/kn.json' with { type: 'json' };
import ml from './locales/ml.json' with { type: 'json' };
import mr from './locales/mr.json' with { type: 'json' };
import or from './locales/or.json' with { type: 'json' };
import ta from './locales/ta.json' with { type: 'json' };
import te from './locales/te.json' with { type: 'json' };

export const locales: Record<Language, typeof en> = { en, hi, bn, ta, te, mr, kn, ml, gu, or };
