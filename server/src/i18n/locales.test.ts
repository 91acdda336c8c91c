import { describe, expect, test } from 'vitest';
import { languageSchema, type Language } from './languages.js';
import { locales } from './locales.js';
import { getTranslator } from './translator.js';

const translatedLanguages = languageSchema.options.filter((language) => language !== 'en');

function listStrings(language: Language) {
  return Object.entries(locales[language]).flatMap(([group, strings]) =>
    Object.entries(strings).map(([key, text]) => ({ key: `${group}.${key}`, text })),
  );
}

function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listStrings(language).map(({ key, text }) => [key, new Set(text.match(/\{\{.+?\}\}/g))]),
  );
}

describe.each(translatedLanguages)('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('writes every value in its own script', () => {
    const { script } = new Intl.Locale(language).maximize();
    const ownLetter = new RegExp(`\\p{Script=${script}}`, 'u');

    expect(listStrings(language).filter(({ text }) => !ownLetter.test(text))).toEqual([]);
  });
});

test('counts use Indian digit grouping', () => {
  expect(getTranslator('en')('push.import', { count: 100_000 })).toMatch(/^1,00,000 records/);
});
