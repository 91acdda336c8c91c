import type { Database, SqlExecutor } from '../connection';
import { getRecordScore } from './ranking';
import { deleteSpecies, saveSpecies, type SpeciesInput } from './saveSpecies';

/** The version of each stored page of the catalogue, by page index. */
export async function getPageVersions(db: SqlExecutor): Promise<Map<number, string>> {
  const rows = await db.getAll<{ pageIndex: number; version: string }>(
    'SELECT page_index AS pageIndex, version FROM species_pages',
  );
  return new Map(rows.map((row) => [row.pageIndex, row.version]));
}

/** A page and its version commit together, so a download that is killed resumes at the next one. */
export function saveCataloguePage(
  database: Database,
  page: { index: number; version: string; items: SpeciesInput[] },
): Promise<void> {
  return database.transaction(async (transaction) => {
    await saveSpecies(transaction, page.index, page.items);
    await transaction.run('REPLACE INTO species_pages (page_index, version) VALUES (?, ?)', [
      page.index,
      page.version,
    ]);
  });
}

export async function deletePagesExcept(database: Database, pageIndexes: number[]): Promise<void> {
  const rows = await database.getAll<{ pageIndex: number }>(
    `SELECT DISTINCT page_index AS pageIndex FROM species
     WHERE page_index NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(pageIndexes)],
  );
  for (const { pageIndex } of rows) {
    await database.transaction(async (transaction) => {
      await deleteSpecies(transaction, pageIndex);
      await transaction.run('DELETE FROM species_pages WHERE page_index = ?', [pageIndex]);
    });
  }
}

/** `commonSpeciesIds` starts with the most recorded species. Unchanged rows are not written. */
export function saveRecordRanks(database: Database, commonSpeciesIds: string[]): Promise<void> {
  const scoresJson = JSON.stringify(
    Object.fromEntries(commonSpeciesIds.map((id, index) => [id, getRecordScore(index)])),
  );
  return database.transaction(async (transaction) => {
    await transaction.run(
      `UPDATE species SET record_score = 0
       WHERE record_score > 0 AND id NOT IN (SELECT key FROM json_each(?))`,
      [scoresJson],
    );
    await transaction.run(
      `UPDATE species SET record_score = score.value FROM json_each(?) AS score
       WHERE species.id = score.key AND record_score <> score.value`,
      [scoresJson],
    );
  });
}
