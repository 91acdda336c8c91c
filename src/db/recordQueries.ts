import type { SqlExecutor } from './connection';
import { buildNoDeletionCondition } from './outbox';
import type {
  ModerationStatus,
  OwnAnnotation,
  OwnObservation,
  OwnRecord,
  RecordKind,
  RecordStatus,
} from './recordTypes';
import { splitSearchWords } from './species/splitSearchWords';

/** The tables behind every query in this module. */
export const RECORD_TABLES = ['own_records', 'outbox_items'];

interface RecordRow {
  id: string;
  kind: RecordKind;
  edited_fields_json: string | null;
  server_copy_json: string | null;
  photos_json: string;
  updated_at: number;
  moderation_status: ModerationStatus;
  status: RecordStatus;
  error_code: string | null;
}

const RECORDS_SQL = `own_records records
  LEFT JOIN outbox_items edits ON edits.target_id = records.id AND edits.kind = records.kind`;

const STATUS_SQL = `CASE WHEN edits.id IS NULL THEN records.moderation_status
  WHEN edits.due_at IS NULL THEN 'failed' ELSE 'queued' END`;

const SELECT_SQL = `SELECT records.*, ${STATUS_SQL} AS status, edits.error_code FROM ${RECORDS_SQL}`;

const IS_VISIBLE_SQL = `records.account_id = ? AND records.is_deleted = 0
  AND ${buildNoDeletionCondition('records.id')}`;

const ORDER_SQL = 'ORDER BY records.listed_at DESC, records.id DESC';

function parseRecord<Parsed extends OwnRecord>(row: RecordRow): Parsed {
  const serverCopy = JSON.parse(row.server_copy_json ?? 'null');
  return {
    ...(row.edited_fields_json ? JSON.parse(row.edited_fields_json) : serverCopy),
    kind: row.kind,
    id: row.id,
    photos: JSON.parse(row.photos_json),
    updatedAt: new Date(row.updated_at).toISOString(),
    status: row.status,
    syncError: row.error_code ? { code: row.error_code } : null,
    serverCopy,
  };
}

async function listRecordsWhere<Parsed extends OwnRecord>(
  db: SqlExecutor,
  clauses: string,
  parameters: readonly (string | number)[],
): Promise<Parsed[]> {
  const rows = await db.getAll<RecordRow>(`${SELECT_SQL} WHERE ${clauses}`, parameters);
  return rows.map((row) => parseRecord<Parsed>(row));
}

async function getVisibleRecord<Parsed extends OwnRecord>(
  db: SqlExecutor,
  accountId: string,
  { kind, id }: Pick<Parsed, 'kind' | 'id'>,
): Promise<Parsed | null> {
  const clauses = `${IS_VISIBLE_SQL} AND records.kind = ? AND records.id = ?`;
  const [record] = await listRecordsWhere<Parsed>(db, clauses, [accountId, kind, id]);
  return record ?? null;
}

export function getOwnObservation(db: SqlExecutor, accountId: string, id: string) {
  return getVisibleRecord<OwnObservation>(db, accountId, { kind: 'observation', id });
}

export function getOwnAnnotation(db: SqlExecutor, accountId: string, id: string) {
  return getVisibleRecord<OwnAnnotation>(db, accountId, { kind: 'annotation', id });
}

export function listUnsentObservations(db: SqlExecutor, accountId: string) {
  const clauses = `${IS_VISIBLE_SQL} AND records.id IN (
    SELECT target_id FROM outbox_items WHERE kind = 'observation') ${ORDER_SQL}`;
  return listRecordsWhere<OwnObservation>(db, clauses, [accountId]);
}

export function listOwnAnnotations(db: SqlExecutor, accountId: string) {
  const clauses = `${IS_VISIBLE_SQL} AND records.kind = 'annotation' ${ORDER_SQL}`;
  return listRecordsWhere<OwnAnnotation>(db, clauses, [accountId]);
}

/** For the sync layer and the queue: includes records that are deleted but still have content. */
export function listRecordsById(
  db: SqlExecutor,
  accountId: string,
  ids: readonly string[],
): Promise<OwnRecord[]> {
  // The unary plus keeps SQLite on the primary key instead of scanning the account's records.
  const clauses = `records.id IN (SELECT value FROM json_each(?))
    AND coalesce(records.edited_fields_json, records.server_copy_json) IS NOT NULL
    AND +records.account_id = ?`;
  return listRecordsWhere(db, clauses, [JSON.stringify(ids), accountId]);
}

export interface RecordFilter {
  kind?: RecordKind;
  status?: RecordStatus;
  /** Matches a record whose own text contains `text`, or whose species is in `speciesIds`. */
  search?: { text: string; speciesIds: readonly string[] };
}

export function normalizeSearchText(text: string): string {
  return text.normalize('NFC').toLowerCase().trim();
}

function buildFilter(accountId: string, { kind, status, search }: RecordFilter) {
  const conditions = [IS_VISIBLE_SQL];
  const parameters = [accountId];
  if (kind) {
    conditions.push('records.kind = ?');
    parameters.push(kind);
  }
  if (status) {
    conditions.push(`${STATUS_SQL} = ?`);
    parameters.push(status);
  }
  if (search) {
    conditions.push(`(instr(records.search_text, ?) > 0
      OR records.species_id IN (SELECT value FROM json_each(?)))`);
    parameters.push(normalizeSearchText(search.text), JSON.stringify(search.speciesIds));
  }
  return { condition: conditions.join(' AND '), parameters };
}

/** Lists the newest `limit` matching records. */
export function listOwnRecords(
  db: SqlExecutor,
  accountId: string,
  { limit, ...filter }: RecordFilter & { limit: number },
): Promise<OwnRecord[]> {
  const { condition, parameters } = buildFilter(accountId, filter);
  return listRecordsWhere(db, `${condition} ${ORDER_SQL} LIMIT ?`, [...parameters, limit]);
}

export interface RecordCount {
  kind: RecordKind;
  status: RecordStatus;
  count: number;
}

export function countOwnRecords(
  db: SqlExecutor,
  accountId: string,
  filter: RecordFilter = {},
): Promise<RecordCount[]> {
  const { condition, parameters } = buildFilter(accountId, filter);
  return db.getAll<RecordCount>(
    `SELECT records.kind, ${STATUS_SQL} AS status, count(*) AS count
     FROM ${RECORDS_SQL} WHERE ${condition} GROUP BY 1, 2`,
    parameters,
  );
}

/** Lists the account's recorded species that have a name in which each word of `text` starts a word. */
export async function listMatchingSpeciesIds(db: SqlExecutor, accountId: string, text: string) {
  const [firstWord, ...otherWords] = splitSearchWords(text);
  if (!firstWord) return [];
  const rows = await db.getAll<{ id: string }>(
    `SELECT DISTINCT species.id FROM species_words JOIN species USING (species_key)
     WHERE word >= ?1 AND word < ?1 || char(0x10FFFF)
       AND NOT EXISTS (SELECT 1 FROM json_each(?2) WHERE instr(name, ' ' || value) = 0)
       AND species.id IN (SELECT species_id FROM own_records WHERE account_id = ?3)`,
    [firstWord, JSON.stringify(otherWords), accountId],
  );
  return rows.map((row) => row.id);
}
