/**
 * A result's score is the sum of how the text matches, which kind of name it matches, and the
 * species' popularity. The steps are such that a popular species outranks an obscure one that
 * matches one step better, except on a whole displayed name.
 */
export const MATCH_SCORES = { wholeName: 75, wholeWords: 40, nameStart: 30, wordStart: 20 };

export const NAME_SCORES = { displayed: 10, other: 5, synonym: 0 };

const SEED_SCORE = 15;

/** A species that has a name in many languages is widely known. */
const LANGUAGE_SCORE = 1.5;

const MAX_RECORD_SCORE = 20;

export function getProminenceScore(isSeed: boolean, languageCount: number): number {
  return (isSeed ? SEED_SCORE : 0) + languageCount * LANGUAGE_SCORE;
}

/** `rankIndex` is 0 for the most recorded species. The score halves at the 25th. */
export function getRecordScore(rankIndex: number): number {
  return (MAX_RECORD_SCORE * 25) / (25 + rankIndex);
}
