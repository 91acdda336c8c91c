import { ownDataMigration } from './001-own-data';
import { speciesMigration } from './002-species';
import { offlineAreasMigration } from './004-offline-areas';
import { knownProjectsMigration } from './006-known-projects';
import { importsMigration } from './007-imports';
import { savedArticlesMigration } from './009-saved-articles';

/** In order of application. A released migration is never edited: add a new one. */
export const migrations = [
  ownDataMigration,
  speciesMigration,
  offlineAreasMigration,
  knownProjectsMigration,
  importsMigration,
  savedArticlesMigration,
];
