import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertValidGeometry } from '../../geometry/assertValidGeometry.js';
import { limits } from '../../limits.js';
import { reserveChangeVersions } from '../../records/changeVersions.js';
import { resolveEdit } from '../../records/edits.js';
import { findOwnEditState } from '../../records/ownership.js';
import { markReviewAsEdited } from '../../records/reviewOutcome.js';
import { resolveSharing } from '../../records/sharing.js';
import { assertNotDeleted, insertTombstone } from '../../records/tombstones.js';
import type { Account } from '../../visibility/viewer.js';
import { deleteAnnotationRow, getOwnAnnotation, upsertAnnotation } from './queries.js';
import type { AnnotationInput, OwnAnnotation } from './schemas.js';

function isBlurredByDefault({ sharing, category }: AnnotationInput): boolean {
  return sharing === 'open' && (category === 'sacred_grove' || category === 'threat');
}

export async function saveAnnotation(
  { database, clock }: Dependencies,
  owner: Account,
  id: string,
  input: AnnotationInput,
): Promise<OwnAnnotation> {
  await assertValidGeometry(database, input.geometry, limits.drawnGeometryVertices);

  return withTransaction(database, async (transaction) => {
    const changeVersion = await reserveChangeVersions(transaction, owner.id);
    const stored = await findOwnEditState(transaction, owner, 'annotation', id);
    if (!stored) await assertNotDeleted(transaction, 'annotation', id);

    const editState = resolveEdit(input, stored, clock.now());
    if (editState) {
      await upsertAnnotation(transaction, {
        ...input,
        ...editState,
        ...(await resolveSharing(transaction, input, owner)),
        id,
        userId: owner.id,
        blurLocation: input.blurLocation ?? isBlurredByDefault(input),
        changeVersion,
      });
      if (stored) await markReviewAsEdited(transaction, 'annotation', id);
    }
    return getOwnAnnotation(transaction, owner.id, id);
  });
}

/** An id that was never stored gets a tombstone too, because its PUT may still be in transit. */
export function deleteAnnotation({ database }: Dependencies, owner: Account, id: string) {
  return withTransaction(database, async (transaction) => {
    const changeVersion = await reserveChangeVersions(transaction, owner.id);
    const stored = await findOwnEditState(transaction, owner, 'annotation', id);
    if (stored) await deleteAnnotationRow(transaction, id);
    await insertTombstone(transaction, owner.id, { kind: 'annotation', id, changeVersion });
  });
}
