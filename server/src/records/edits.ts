import { z } from 'zod';
import { ApiError } from '../http/problems.js';
import { timestampSchema, uuidSchema } from '../http/schemas.js';
import { computeSha256 } from '../lib/hashes.js';

/** The fields that the body of every synced record's PUT has. */
export const editFields = {
  updatedAt: timestampSchema.refine(
    (timestamp) => Date.parse(timestamp) >= 0,
    'must not be before 1970',
  ),
  editId: uuidSchema.optional().meta({
    description: 'New for each edit and the same on its retries. Defaults to a hash of the body.',
  }),
};

type Edit = z.infer<z.ZodObject<typeof editFields>>;

export interface EditState {
  updatedAt: Date;
  appliedEditIds: string[];
}

/**
 * Applies last-writer-wins. Returns the state to store with the edit, or undefined for the retry of
 * an edit that has been applied already. Throws `edit_conflict` when the stored edit is newer.
 */
export function resolveEdit(
  edit: Edit,
  stored: EditState | undefined,
  now: Date,
): EditState | undefined {
  const editId = edit.editId ?? deriveEditId(edit);
  const claimedTime = Date.parse(edit.updatedAt);
  // Without the cap, one phone with a fast clock would win against every later edit.
  const cappedTime = Math.min(claimedTime, now.getTime());
  if (!stored) return { updatedAt: new Date(cappedTime), appliedEditIds: [editId] };

  if (stored.appliedEditIds.includes(editId)) return undefined;
  if (claimedTime <= stored.updatedAt.getTime()) {
    throw new ApiError(
      'edit_conflict',
      `updatedAt must be later than ${stored.updatedAt.toISOString()}, received ${edit.updatedAt}`,
    );
  }
  return {
    updatedAt: new Date(Math.max(cappedTime, stored.updatedAt.getTime())),
    appliedEditIds: [...stored.appliedEditIds, editId],
  };
}

/** Formats 128 bits of the body's hash the way that PostgreSQL returns a uuid. */
function deriveEditId(edit: Edit): string {
  const hash = computeSha256(JSON.stringify(edit)).toString('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
