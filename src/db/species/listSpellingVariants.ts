const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Unicode gives each Indic script an aligned block of this size, from Devanagari to Malayalam. */
const INDIC_BLOCK_SIZE = 0x80;
const FIRST_INDIC_CODE = 0x0900;
const LAST_INDIC_CODE = 0x0d7f;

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

function listIndicCharacters(code: number): string[] {
  const blockStart = code - (code % INDIC_BLOCK_SIZE);
  return Array.from({ length: INDIC_BLOCK_SIZE }, (_, offset) =>
    String.fromCharCode(blockStart + offset),
  );
}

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

/**
 * Lists the words that `word` may be a misspelling of: those one insertion, deletion, substitution
 * or transposition away in its own script. Looking them up needs no index beyond that of words.
 */
export function listSpellingVariants(word: string): string[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  const code = word.charCodeAt(0);
  if (code >= FIRST_INDIC_CODE && code <= LAST_INDIC_CODE) {
    return word.length < MIN_INDIC_LENGTH ? [] : listSingleEdits(word, listIndicCharacters(code));
  }
  const homophones = HOMOPHONES.flatMap(([short, long]) => [
    word.replace(short, long),
    word.replace(long, short),
  ]);
  if (word.length < MIN_LATIN_LENGTH) return homophones;
  return [...homophones, ...listSingleEdits(word, LATIN_LETTERS)];
}
