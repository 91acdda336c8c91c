import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import type { ReviewState } from '../../records/reviewOutcome.js';
import {
  selectAnnotationRows,
  toAnnotation,
  type AnnotationRow,
} from '../../visibility/annotations.js';
import { toObservation } from '../../visibility/observationFields.js';
import { selectObservationRows, type ObservationRow } from '../../visibility/observationRows.js';
import { buildReviewableCondition } from '../../visibility/reviews.js';
import type { Account } from '../../visibility/viewer.js';
import type { Review, ReviewListQuery, ReviewPage, ReviewQueue } from './schemas.js';

const MAX_LISTED_FLAG_COUNT = 20;

const STATES_BY_QUEUE: Record<ReviewQueue, ReviewState[]> = {
  pending: ['pending', 'edited'],
  edit_requested: ['edit_requested'],
  hidden: ['hidden'],
};

interface ReviewRow extends Omit<Review, 'record'> {
  queueOrder: number;
  observationId: string | null;
  annotationId: string | null;
}

function selectReviewableReviews(curator: Account) {
  const isReviewable = buildReviewableCondition(curator);
  return sql`(
    SELECT reviews.* FROM reviews JOIN observations AS o ON o.id = observation_id
    WHERE ${isReviewable}
    UNION ALL
    SELECT reviews.* FROM reviews JOIN annotations AS o ON o.id = annotation_id
    WHERE ${isReviewable})`;
}

function countReviews(database: Queryable, curator: Account) {
  const countQueue = (queue: ReviewQueue) =>
    sql`count(*) FILTER (WHERE state = ANY (${STATES_BY_QUEUE[queue]}))`;
  return queryRow<ReviewPage['counts']>(
    database,
    sql`SELECT ${countQueue('pending')} AS pending, ${countQueue('hidden')} AS hidden,
          ${countQueue('edit_requested')} AS edit_requested
        FROM ${selectReviewableReviews(curator)} AS reviews WHERE state <> 'approved'`,
  );
}

/** Oldest first, except in the queue `hidden`, which is newest first. */
function listReviewRows(database: Queryable, curator: Account, query: ReviewListQuery) {
  const { queue, cursor, limit } = query;
  const [direction, isAfter] = queue === 'hidden' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  return queryRows<ReviewRow>(
    database,
    sql`SELECT id, state, queue_order AS "queueOrder", observation_id AS "observationId",
          annotation_id AS "annotationId",
          ARRAY(SELECT json_build_object('reason', reason, 'note', note, 'role',
                  CASE WHEN is_by_curator THEN 'curator'
                       WHEN user_id IS NULL THEN 'visitor' ELSE 'contributor' END)
                FROM flags WHERE review_id = reviews.id AND flags.state = 'open'
                ORDER BY is_by_curator DESC, user_id IS NULL, created_at, flags.id
                LIMIT ${MAX_LISTED_FLAG_COUNT}) AS flags,
          ARRAY(SELECT json_build_object('action', action, 'message', log.message,
                  'curatorName', (SELECT display_name FROM users WHERE id = curator_id),
                  'day', (created_at AT TIME ZONE 'Asia/Kolkata')::date)
                FROM moderation_actions AS log WHERE review_id = reviews.id
                ORDER BY log.id) AS actions
        FROM ${selectReviewableReviews(curator)} AS reviews
        WHERE state = ANY (${STATES_BY_QUEUE[queue]})
          ${cursor === undefined ? empty : sql`AND queue_order ${isAfter} ${cursor}`}
        ORDER BY queue_order ${direction} LIMIT ${limit + 1}`,
  );
}

/** A record that its owner has just deleted or made private is left out. */
async function attachRecords(database: Queryable, curator: Account, rows: ReviewRow[]) {
  const buildWhereClause = (ids: (string | null)[]) =>
    sql`WHERE o.id = ANY (${ids}) AND ${buildReviewableCondition(curator)}`;
  const observations = await queryRows<ObservationRow>(
    database,
    sql`${selectObservationRows(sql`observations`)}
        ${buildWhereClause(rows.map((row) => row.observationId))}`,
  );
  const annotations = await queryRows<AnnotationRow>(
    database,
    sql`${selectAnnotationRows} ${buildWhereClause(rows.map((row) => row.annotationId))}`,
  );

  function findRecord({ observationId, annotationId }: ReviewRow): Review['record'] | undefined {
    const observation = observations.find(({ id }) => id === observationId);
    if (observation) {
      return { kind: 'observation', observation: toObservation(observation, curator) };
    }
    const annotation = annotations.find(({ id }) => id === annotationId);
    return annotation && { kind: 'annotation', annotation: toAnnotation(annotation, curator) };
  }

  return rows.flatMap((row): Review[] => {
    const record = findRecord(row);
    const { id, state, flags, actions } = row;
    return record ? [{ id, state, record, flags, actions }] : [];
  });
}

export async function listReviews(
  database: Queryable,
  curator: Account,
  query: ReviewListQuery,
): Promise<ReviewPage> {
  const rows = await listReviewRows(database, curator, query);
  const { items, nextCursor } = createPage(rows, query.limit, (row) => row.queueOrder);
  return {
    items: await attachRecords(database, curator, items),
    nextCursor,
    counts: await countReviews(database, curator),
  };
}
