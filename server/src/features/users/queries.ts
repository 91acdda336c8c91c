import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRow } from '../../db/queries.js';
import type { Language } from '../../i18n/languages.js';
import type { ProfileInput, Role, User } from './schemas.js';

const userColumns = sql`
  id, email, display_name AS "displayName", language, roles, to_json(created_at) AS "createdAt"`;

export function getUser(database: Queryable, id: string): Promise<User> {
  return queryRow<User>(database, sql`SELECT ${userColumns} FROM users WHERE id = ${id}`);
}

/** `language` applies only to a new account. */
export function findOrCreateUser(
  database: Queryable,
  email: string,
  language: Language = 'en',
): Promise<User> {
  return queryRow<User>(
    database,
    sql`INSERT INTO users (email, language) VALUES (${email}, ${language})
        ON CONFLICT (email) DO UPDATE SET language = users.language
        RETURNING ${userColumns}`,
  );
}

export function updateProfile(database: Queryable, id: string, profile: ProfileInput) {
  const displayName = profile.displayName === undefined ? sql`display_name` : profile.displayName;
  return queryRow<User>(
    database,
    sql`UPDATE users
        SET display_name = ${displayName}, language = ${profile.language ?? sql`language`}
        WHERE id = ${id} RETURNING ${userColumns}`,
  );
}

/** Returns undefined when no account has the address `email`. */
export function grantRole(database: Queryable, email: string, role: Role) {
  return queryOptionalRow<User>(
    database,
    sql`UPDATE users SET roles = array_append(array_remove(roles, ${role}), ${role})
        WHERE email = ${email} RETURNING ${userColumns}`,
  );
}
