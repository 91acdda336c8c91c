import type { SqlExecutor } from './connection';

/** Records `currentIds`, and returns the projects that were recorded earlier but are not among them. */
export async function updateKnownProjects(
  db: SqlExecutor,
  accountId: string,
  currentIds: string[],
): Promise<string[]> {
  const parameters = [accountId, JSON.stringify(currentIds)];
  await db.run(
    'INSERT OR IGNORE INTO known_projects SELECT ?, value FROM json_each(?)',
    parameters,
  );
  const rows = await db.getAll<{ id: string }>(
    `SELECT project_id AS id FROM known_projects
     WHERE account_id = ? AND project_id NOT IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  return rows.map(({ id }) => id);
}

/**
 * Deletes the project and every saved response that may hold its data, and returns their keys. An
 * obscured annotation does not name its project, so it is matched by its sharing level.
 */
export async function deleteKnownProject(
  transaction: SqlExecutor,
  accountId: string,
  projectId: string,
): Promise<string[]> {
  const parameters = [accountId, projectId];
  const entries = `FROM cached_queries
    WHERE account_id = ? AND (instr(value, ?) OR instr(value, '"sharing":"project"'))`;
  const rows = await transaction.getAll<{ key: string }>(`SELECT key ${entries}`, parameters);
  await transaction.run(`DELETE ${entries}`, parameters);
  await transaction.run(
    'DELETE FROM known_projects WHERE account_id = ? AND project_id = ?',
    parameters,
  );
  return rows.map(({ key }) => key);
}
