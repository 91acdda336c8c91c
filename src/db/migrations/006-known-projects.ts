import type { Migration } from '../migrate';

export const knownProjectsMigration: Migration = {
  name: '006-known-projects',
  sql: `
    -- The projects whose members-only data this phone may have stored.
    CREATE TABLE known_projects (
      account_id TEXT NOT NULL,
      project_id TEXT NOT NULL,
      PRIMARY KEY (account_id, project_id)
    );`,
};
