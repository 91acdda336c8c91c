import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../db/pool.js';
import type { RecordKind } from './kinds.js';

export const reviewStateSchema = z
  .enum(['pending', 'edit_requested', 'edited', 'approved', 'hidden'])
  .meta({ id: 'ReviewState' });
export type ReviewState = z.infer<typeof reviewStateSchema>;

const reviewOutcomeSchema = z
  .object({ state: reviewStateSchema, message: z.string().nullable() })
  .meta({ id: 'ReviewOutcome', description: 'What the owner learns. It names no flag or person.' });

/** The field of an owner's copy. It is null unless the record has been in the Review Queue. */
export const ownReviewSchema = z.union([reviewOutcomeSchema, z.null()]);

export const reviewColumnsByKind = {
  observation: raw('observation_id'),
  annotation: raw('annotation_id'),
};

/** Refers to the record's table by the alias `o`. */
export function selectReviewOutcome(kind: RecordKind) {
  return sql`(SELECT json_build_object('state', state, 'message', message) FROM reviews
              WHERE ${reviewColumnsByKind[kind]} = o.id AND state IS NOT NULL)`;
}

/** Returns a record to the Review Queue if a curator is waiting for this edit. */
export async function markReviewAsEdited(transaction: Queryable, kind: RecordKind, id: string) {
  await transaction.query(sql`
    UPDATE reviews SET state = 'edited'
    WHERE ${reviewColumnsByKind[kind]} = ${id} AND state = 'edit_requested'`);
}
