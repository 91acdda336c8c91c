import sql, { type Sql } from 'sql-template-tag';
import { normalizeSearchText } from './searchText.js';

/**
 * Selects the rows whose `search_text` has a word that starts with each word of `query`. An absent
 * or empty query matches every row, and one without a word matches none.
 */
export function buildSearchCondition(query: string | undefined): Sql {
  if (!query) return sql`true`;
  // Normalisation leaves no LIKE wildcard in a word.
  const patterns = normalizeSearchText(query)
    .match(/ \S+/g)
    ?.map((word) => `%${word}%`);
  return patterns ? sql`search_text LIKE ALL (${patterns})` : sql`false`;
}
