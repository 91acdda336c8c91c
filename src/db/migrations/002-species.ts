import type { Migration } from '../migrate';
import { saveSeedSpecies } from '../species/saveSeedSpecies';

export const speciesMigration: Migration = {
  name: '002-species',
  sql: `
    CREATE TABLE species (
      species_key INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      page_index INTEGER NOT NULL,
      scientific_name TEXT NOT NULL,
      taxon_group TEXT NOT NULL,
      prominence_score REAL NOT NULL,
      record_score REAL NOT NULL DEFAULT 0,
      popularity REAL GENERATED ALWAYS AS (prominence_score + record_score),
      species_json TEXT NOT NULL,
      synonyms_json TEXT NOT NULL
    );
    CREATE INDEX species_by_page ON species (page_index);
    CREATE INDEX species_by_popularity ON species (popularity DESC, scientific_name);
    CREATE INDEX species_by_group ON species (taxon_group, popularity DESC, scientific_name);

    -- The search index: a row for each word of each name. It is a plain table because not every
    -- SQLite build has full-text search, and the default tokenizer splits words at vowel signs.
    CREATE TABLE species_words (
      word TEXT NOT NULL,
      species_key INTEGER NOT NULL,
      -- All words of the name, with a space before and after each.
      name TEXT NOT NULL,
      name_score INTEGER NOT NULL,
      PRIMARY KEY (word, species_key, name)
    ) WITHOUT ROWID;

    CREATE TABLE species_pages (page_index INTEGER PRIMARY KEY, version TEXT NOT NULL);`,
  apply: saveSeedSpecies,
};
