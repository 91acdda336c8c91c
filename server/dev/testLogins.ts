import type { Queryable } from '../src/db/pool.js';
import { findOrCreateUser, grantRole, updateProfile } from '../src/features/users/queries.js';

export const testLogins = {
  contributor: {
    email: 'contributor@example.org',
    displayName: 'Contributor',
    description: 'Has sample records and annotations',
  },
  secondContributor: {
    email: 'contributor2@example.org',
    displayName: 'Second contributor',
    description: 'Sees the first one’s records as others do',
  },
  projectLead: {
    email: 'lead@example.org',
    displayName: 'Project lead',
    description: 'For projects and imports',
  },
  analyst: {
    email: 'analyst@example.org',
    displayName: 'Analyst',
    description: 'For insights and reports',
  },
  curator: {
    email: 'curator@example.org',
    displayName: 'Curator',
    description: 'Has the curator role',
  },
  newcomer: {
    email: 'newcomer@example.org',
    displayName: 'Newcomer',
    description: 'Has no records',
  },
};

/** Returns the account's id. A display name that was changed in the app is kept. */
export async function ensureAccount(
  database: Queryable,
  { email, displayName }: { email: string; displayName: string },
): Promise<string> {
  const user = await findOrCreateUser(database, email);
  if (user.displayName === null) await updateProfile(database, user.id, { displayName });
  return user.id;
}

export async function createTestLogins(database: Queryable): Promise<void> {
  for (const login of Object.values(testLogins)) await ensureAccount(database, login);
  await grantRole(database, testLogins.curator.email, 'curator');
}
