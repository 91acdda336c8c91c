import { LANGUAGES, type Language } from '~/lib/languages';

import { createI18n } from './createI18n';
import { LOCALE_LOADERS } from './localeLoaders';

const PLACEHOLDER = /\{\{.+?\}\}/g;

function listEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function loadStrings(language: Language) {
  return new Map(listEntries(LOCALE_LOADERS[language]()));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(PLACEHOLDER))].sort().join(' ');
}

function listKeysWhere(
  strings: Map<string, string>,
  predicate: (text: string, key: string) => boolean,
) {
  return [...strings].filter(([key, text]) => predicate(text, key)).map(([key]) => key);
}

const english = loadStrings('en');

/** Abbreviations and formats, such as "CSV" or "{{size}} MB", have no lower-case word. */
function hasEnglishWords(key: string) {
  return /\b[A-Za-z][a-z]{2,}\b/.test(english.get(key)?.replace(PLACEHOLDER, '') ?? '');
}

describe.each(LANGUAGES)('%s', (language) => {
  const strings = loadStrings(language);

  test('has exactly the keys of English', () => {
    expect([...strings.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('has the placeholders of English', () => {
    const mismatchedKeys = listKeysWhere(
      strings,
      (text, key) => listPlaceholders(text) !== listPlaceholders(english.get(key)),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listKeysWhere(strings, (_, key) => key.endsWith('_other')).flatMap((key) =>
      pluralCategories.map((category) => key.replace(/other$/, category)),
    );

    expect(expectedKeys.filter((key) => !strings.has(key))).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const strings = loadStrings(language);
  const { script } = new Intl.Locale(language).maximize();

  test('writes every translated value in its own script', () => {
    const ownLetter = new RegExp(`\\p{Script=${script}}`, 'u');

    expect(
      listKeysWhere(strings, (text, key) => hasEnglishWords(key) && !ownLetter.test(text)),
    ).toEqual([]);
  });

  test('has no letter or vowel sign of a third script', () => {
    const foreignLetter = new RegExp(`(?![\\p{scx=${script}}\\p{scx=Latin}])[\\p{L}\\p{M}]`, 'u');

    expect(listKeysWhere(strings, (text) => foreignLetter.test(text))).toEqual([]);
  });
});

test('counts use Indian digit grouping', async () => {
  const { t } = await createI18n('en');

  expect(t('auth.signOutUnsent', { count: 100_000 })).toMatch(/^1,00,000 items/);
});

test('start-up loads only the active language and English', async () => {
  const i18n = await createI18n('ta');

  expect(Object.keys(i18n.store.data).sort()).toEqual(['en', 'ta']);
});

test('a missing string falls back to English', async () => {
  const i18n = await createI18n('ta');
  i18n.removeResourceBundle('ta', 'translation');

  expect(i18n.t('common.save')).toBe('Save');
});
