/** The interface languages, each with its name in its own script and in English. */
export const LANGUAGE_NAMES = {
  en: { nativeName: 'English', englishName: 'English' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil' },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu' },
  mr: { nativeName: 'मराठी', englishName: 'Marathi' },
  kn: { nativeName: 'ಕನ್ನಡ', englishName: 'Kannada' },
  ml: { nativeName: 'മലയാളം', englishName: 'Malayalam' },
  gu: { nativeName: 'ગુજરાતી', englishName: 'Gujarati' },
  or: { nativeName: 'ଓଡ଼ିଆ', englishName: 'Odia' },
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const DEFAULT_LANGUAGE = 'en' satisfies Language;

export function isLanguage(code: string): code is Language {
  return Object.hasOwn(LANGUAGE_NAMES, code);
}

export const LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(isLanguage);

/** The Indian locale of a language. It groups digits as 1,00,000 in English too. */
export function getLocale(language: string): string {
  return `${language}-IN`;
}
