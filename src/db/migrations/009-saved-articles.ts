import type { Migration } from '../migrate';

export const savedArticlesMigration: Migration = {
  name: '009-saved-articles',
  sql: `
    -- Articles are public, so the saved ones belong to the phone and not to an account.
    CREATE TABLE saved_articles (
      id TEXT PRIMARY KEY,
      article_json TEXT NOT NULL,
      saved_at INTEGER NOT NULL
    );`,
};
