import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { ApiError } from '../../http/problems.js';
import { lockRecord, type LockedRecord } from '../../records/lockRecord.js';
import type { ReviewState } from '../../records/reviewOutcome.js';
import { buildReviewableCondition } from '../../visibility/reviews.js';
import { buildVisibleCondition } from '../../visibility/scopes.js';
import type { Account, Viewer } from '../../visibility/viewer.js';
import {
  countOpenFlagAuthors,
  findOrCreateReview,
  findReviewedRecord,
  insertFlag,
  insertLogEntry,
  resolveFlags,
  setReviewState,
  type StoredReview,
} from './queries.js';
import type { FlagInput, ReviewAction, ReviewDecision } from './schemas.js';

const FLAG_AUTHOR_THRESHOLD = 3;

const TRANSITIONS: Record<ReviewAction, { from: ReviewState[]; to: ReviewState }> = {
  approve: { from: ['pending', 'edit_requested', 'edited'], to: 'approved' },
  hide: { from: ['pending', 'edit_requested', 'edited'], to: 'hidden' },
  request_edit: { from: ['pending', 'edited'], to: 'edit_requested' },
  unhide: { from: ['hidden'], to: 'pending' },
};

export async function flagRecord(
  transaction: Queryable,
  author: Viewer,
  input: FlagInput,
  now: Date,
): Promise<void> {
  const id = input.targetId;
  // Clients choose ids, so one id can name both kinds. Each record with that id gets the flag.
  const records = [
    await lockRecord(transaction, { kind: 'observation', id }, buildVisibleCondition(author)),
    await lockRecord(transaction, { kind: 'annotation', id }, sql`o.is_public`),
  ].filter((record) => record !== undefined);
  if (records.length === 0) {
    throw new ApiError('not_found', `No visible observation or open annotation has the id ${id}`);
  }

  for (const record of records) {
    const review = await findOrCreateReview(transaction, record);
    await insertFlag(transaction, review.id, author, input, now);
    await enqueueReviewAtThreshold(transaction, record, review);
  }
}

async function enqueueReviewAtThreshold(
  transaction: Queryable,
  record: LockedRecord,
  review: StoredReview,
): Promise<void> {
  if (review.state !== null && review.state !== 'approved') return;
  const { authorCount, curatorCount } = await countOpenFlagAuthors(transaction, review.id);
  if (curatorCount > 0 || authorCount >= FLAG_AUTHOR_THRESHOLD) {
    await setReviewState(transaction, record, 'pending');
  }
}

/** Repeating the decision that produced the current state changes and logs nothing. */
export async function decideReview(
  transaction: Queryable,
  curator: Account,
  reviewId: string,
  decision: ReviewDecision,
  now: Date,
): Promise<void> {
  const key = await findReviewedRecord(transaction, reviewId);
  const record = key && (await lockRecord(transaction, key, buildReviewableCondition(curator)));
  const review = record && (await findOrCreateReview(transaction, record));
  if (!record || !review?.state) {
    throw new ApiError('not_found', `No visible review has the id ${reviewId}`);
  }

  const { from, to } = TRANSITIONS[decision.action];
  if (review.state === to) return;
  if (!from.includes(review.state)) {
    throw new ApiError(
      'review_conflict',
      `${decision.action} requires the state ${from.join(' or ')}, found ${review.state}`,
    );
  }

  await setReviewState(transaction, record, to, decision.message);
  if (to === 'approved') await resolveFlags(transaction, reviewId);
  await insertLogEntry(transaction, {
    ...decision,
    reviewId,
    record,
    curatorId: curator.id,
    createdAt: now,
  });
}
