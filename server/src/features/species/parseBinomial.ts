/** Words that make a name uncertain, a hybrid or a group, wherever they stand. */
const UNCERTAIN_WORDS = new Set(['sp', 'spp', 'cf', 'aff', 'nr', 'x', '×', 'or', 'complex', 'agg']);

/** A slash before a second genus. One between two epithets already fails BINOMIAL_PATTERN. */
const SLASHED_SPECIES_PATTERN = /^[^(]*( \/|\/ ?[A-Z])/;

const BINOMIAL_PATTERN = /^([a-z]+)(?: \([a-z]+\))? ([a-z][a-z-]+)(?![^ ,(])/;

/**
 * Reduces a scientific name to "Genus epithet" by removing subgenus, subspecies, author and year.
 * Returns null for text that does not name one species, such as "Corvus sp." or "Anthus a/b".
 * An English name also parses: only the catalogue can tell that the result is not a species.
 */
export function parseBinomial(name: string): string | null {
  const text = name.replaceAll(/[\s_]+/g, ' ').trim();
  // A capital X is an author's initial.
  const isUncertain = text.split(/[ .]/).some((word) => UNCERTAIN_WORDS.has(word));
  if (isUncertain || text.includes('?') || SLASHED_SPECIES_PATTERN.test(text)) return null;

  const [, genus, epithet] = BINOMIAL_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!genus || !epithet) return null;
  return `${genus.charAt(0).toUpperCase()}${genus.slice(1)} ${epithet}`;
}
