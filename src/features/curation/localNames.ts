import { z } from 'zod';

import { LANGUAGES, type Language } from '~/lib/languages';

export type LocalNames = Partial<Record<Language, string>>;

export const localNamesSchema = z.partialRecord(z.enum(LANGUAGES), z.string().trim());

/** Gives every language a value, as its text field needs. */
export function fillLocalNames(names: LocalNames = {}): LocalNames {
  return Object.fromEntries(LANGUAGES.map((language) => [language, names[language] ?? '']));
}
