import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryOptionalRow, queryRow } from '../../db/queries.js';
import { tablesByKind } from '../../records/kinds.js';
import type { LockedRecord, RecordKey } from '../../records/lockRecord.js';
import { reviewColumnsByKind, type ReviewState } from '../../records/reviewOutcome.js';
import { isCurator, type Viewer } from '../../visibility/viewer.js';
import type { FlagInput, ReviewDecision } from './schemas.js';

export interface StoredReview {
  id: string;
  state: ReviewState | null;
}

const MODERATION_STATES: Record<ReviewState, 'visible' | 'flagged' | 'hidden'> = {
  pending: 'flagged',
  edit_requested: 'flagged',
  edited: 'flagged',
  approved: 'visible',
  hidden: 'hidden',
};

export function findReviewedRecord(database: Queryable, reviewId: string) {
  return queryOptionalRow<RecordKey>(
    database,
    sql`SELECT coalesce(observation_id, annotation_id) AS id,
          CASE WHEN observation_id IS NULL THEN 'annotation' ELSE 'observation' END AS kind
        FROM reviews WHERE id = ${reviewId}`,
  );
}

export async function findOrCreateReview(transaction: Queryable, { kind, id }: LockedRecord) {
  const column = reviewColumnsByKind[kind];
  await transaction.query(
    sql`INSERT INTO reviews (${column}) VALUES (${id}) ON CONFLICT DO NOTHING`,
  );
  return queryRow<StoredReview>(
    transaction,
    sql`SELECT id, state FROM reviews WHERE ${column} = ${id}`,
  );
}

/** Ignores a retry, an account's second open flag, and a reason that a visitor has given already. */
export async function insertFlag(
  transaction: Queryable,
  reviewId: string,
  author: Viewer,
  { flagId = randomUUID(), reason, note }: FlagInput,
  now: Date,
): Promise<void> {
  await transaction.query(sql`
    INSERT INTO flags (review_id, id, user_id, is_by_curator, reason, note, created_at)
    VALUES (${reviewId}, ${flagId}, ${author?.id ?? null}, ${isCurator(author)}, ${reason}, ${note},
            ${now})
    ON CONFLICT DO NOTHING`);
}

/** GROUP BY puts all NULLs in one group, so all visitors count as one author. */
export function countOpenFlagAuthors(transaction: Queryable, reviewId: string) {
  return queryRow<{ authorCount: number; curatorCount: number }>(
    transaction,
    sql`SELECT count(*) AS "authorCount", count(*) FILTER (WHERE is_curator) AS "curatorCount"
        FROM (SELECT bool_or(is_by_curator) AS is_curator FROM flags
              WHERE review_id = ${reviewId} AND state = 'open' GROUP BY user_id) AS authors`,
  );
}

export async function resolveFlags(transaction: Queryable, reviewId: string): Promise<void> {
  await transaction.query(sql`UPDATE flags SET state = 'resolved' WHERE review_id = ${reviewId}`);
}

/** Leaves `updated_at` alone, so an edit that waits on the owner's phone does not conflict. */
export async function setReviewState(
  transaction: Queryable,
  record: LockedRecord,
  state: ReviewState,
  message: string | null = null,
): Promise<void> {
  await transaction.query(sql`
    UPDATE reviews SET state = ${state}, message = ${message}, queue_order = DEFAULT
    WHERE ${reviewColumnsByKind[record.kind]} = ${record.id}`);
  await transaction.query(sql`
    UPDATE ${tablesByKind[record.kind]}
    SET moderation_state = ${MODERATION_STATES[state]}, change_version = ${record.changeVersion}
    WHERE id = ${record.id}`);
}

interface LogEntry extends ReviewDecision {
  reviewId: string;
  record: RecordKey;
  curatorId: string;
  createdAt: Date;
}

export async function insertLogEntry(transaction: Queryable, entry: LogEntry): Promise<void> {
  await transaction.query(sql`
    INSERT INTO moderation_actions
      (review_id, record_kind, record_id, curator_id, action, message, created_at)
    VALUES (${entry.reviewId}, ${entry.record.kind}, ${entry.record.id}, ${entry.curatorId},
            ${entry.action}, ${entry.message ?? null}, ${entry.createdAt})`);
}
