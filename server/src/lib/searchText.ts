/** Latin accents, the nukta of the northern scripts, and zero-width joiners: all typed unevenly. */
const IGNORED_CHARACTERS = /[\u0300-\u036F]|\u093C|\u09BC|\u0ABC|\u0B3C|\u200C|\u200D/g;

/** Malayalam has two spellings of each final consonant: one letter, or a consonant and a virama. */
const CHILLU_SPELLINGS: Record<string, string> = { ൺ: 'ണ്', ൻ: 'ന്', ർ: 'ര്', ൽ: 'ല്', ൾ: 'ള്' };

/** Hindi is written with either nasal sign. */
const CANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

/**
 * The form in which text and queries are compared: lower-case words, each preceded by a space so
 * that a substring match is a word-prefix match. Indic vowel signs are kept.
 */
export function normalizeSearchText(text: string): string {
  const words = text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ൺ-ൾ]/g, (letter) => CHILLU_SPELLINGS[letter] ?? letter)
    .replaceAll(CANDRABINDU, ANUSVARA)
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.map((word) => ` ${word}`).join('') ?? '';
}
