const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Unicode gives each Indic script an aligned block of this size, from Devanagari to Malayalam. */
const INDIC_BLOCK_SIZE = 0x80;
const FIRST_INDIC_CODE = 0x0900;
const LAST_INDIC_CODE = 0x0d7f;
const VIRAMA_OFFSET = 0x4d;

/** Shorter words are one edit away from too many others. */
const MIN_LATIN_LENGTH = 4;
const MIN_INDIC_LENGTH = 3;
const MAX_WORD_LENGTH = 30;

/** Spellings of one sound that are two edits apart: "elefant", "nim", "babool". */
const HOMOPHONES = [
  ['f', 'ph'],
  ['i', 'ee'],
  ['u', 'oo'],
] as const;

function listSingleEdits(word: string, alphabet: string[]): string[] {
  return Array.from({ length: word.length + 1 }, (_, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const deletion = head + tail.slice(1);
    const transposition = head + tail.charAt(1) + tail.charAt(0) + tail.slice(2);
    const substitutions = alphabet.map((character) => head + character + tail.slice(1));
    const insertions = alphabet.map((character) => head + character + tail);
    return [deletion, transposition, ...substitutions, ...insertions];
  }).flat();
}

/** A doubled consonant is written with a virama, so it is two edits away from a single one. */
function listDoublingEdits(word: string, virama: string): string[] {
  return [...word].map((character, index) => {
    const head = word.slice(0, index);
    const isDoubled = word.startsWith(character + virama + character, index);
    return isDoubled ? head + word.slice(index + 2) : head + character + virama + word.slice(index);
  });
}

function listIndicVariants(word: string, blockStart: number): string[] {
  const alphabet = Array.from({ length: INDIC_BLOCK_SIZE }, (_, offset) =>
    String.fromCharCode(blockStart + offset),
  );
  const virama = String.fromCharCode(blockStart + VIRAMA_OFFSET);
  return [...listSingleEdits(word, alphabet), ...listDoublingEdits(word, virama)];
}

/**
 * Lists the words that `word` may be a misspelling of: those one insertion, deletion, substitution
 * or transposition away in its own script. Looking them up needs no index beyond that of words.
 */
export function listSpellingVariants(word: string): string[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  const code = word.charCodeAt(0);
  if (code >= FIRST_INDIC_CODE && code <= LAST_INDIC_CODE) {
    const blockStart = code - (code % INDIC_BLOCK_SIZE);
    return word.length < MIN_INDIC_LENGTH ? [] : listIndicVariants(word, blockStart);
  }
  const homophones = HOMOPHONES.flatMap(([short, long]) => [
    word.replace(short, long),
    word.replace(long, short),
  ]);
  if (word.length < MIN_LATIN_LENGTH) return homophones;
  return [...homophones, ...listSingleEdits(word, LATIN_LETTERS)];
}
