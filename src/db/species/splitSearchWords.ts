/** Latin accents, apostrophes, the nukta and zero-width joiners, all of which people type unevenly. */
const IGNORED_CHARACTERS = /[\u0300-\u036F]|\u093C|\u09BC|\u0ABC|\u0B3C|\u200C|\u200D|['’]/g;

/** Characters that keyboards encode in more than one way, with the form that is indexed. */
const EQUIVALENT_CHARACTERS: Record<string, string> = {
  '\u0901': '\u0902', // Devanagari candrabindu as anusvara
  '\u09CE': '\u09A4\u09CD', // Bengali khanda ta as ta and virama
  '\u0D7A': '\u0D23\u0D4D', // Malayalam chillu letters as consonant and virama
  '\u0D7B': '\u0D28\u0D4D',
  '\u0D7C': '\u0D30\u0D4D',
  '\u0D7D': '\u0D32\u0D4D',
  '\u0D7E': '\u0D33\u0D4D',
};

const EQUIVALENT_PATTERN = new RegExp(Object.keys(EQUIVALENT_CHARACTERS).join('|'), 'g');

/** Splits a name or a query into the words that search compares. Indic vowel signs are kept. */
export function splitSearchWords(text: string): string[] {
  const words = text
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENT_CHARACTERS[character] ?? character)
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words ?? [];
}
