import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { getIndiaDay } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import { reserveChangeVersions } from '../../records/changeVersions.js';
import { resolveEdit } from '../../records/edits.js';
import { findOwnEditState } from '../../records/ownership.js';
import { markReviewAsEdited } from '../../records/reviewOutcome.js';
import { resolveSharing } from '../../records/sharing.js';
import { assertNotDeleted, insertTombstone } from '../../records/tombstones.js';
import type { Account } from '../../visibility/viewer.js';
import { enqueueObservationAlerts } from '../alerts/triggers.js';
import { keepIdentification } from '../identification/keepIdentification.js';
import { limitSharing } from '../imports/licences.js';
import { deleteUnattachedMedia } from '../media/removal.js';
import { resolveSpeciesKey } from '../species/speciesKeys.js';
import { attachPhotos, detachPhotos } from './photos.js';
import { getOwnObservation } from './queries.js';
import type { ObservationInput, OwnObservation } from './schemas.js';
import {
  deleteObservationRow,
  findSourceLicence,
  hasOpenSharing,
  upsertObservation,
} from './writeQueries.js';

type WriteDependencies = Pick<Dependencies, 'database' | 'clock'>;

export async function saveObservation(
  { database, clock }: WriteDependencies,
  owner: Account,
  id: string,
  input: ObservationInput,
): Promise<OwnObservation> {
  assertNotInFuture(input, clock.now());

  return withTransaction(database, async (transaction) => {
    const changeVersion = await reserveChangeVersions(transaction, owner.id);
    const stored = await findOwnEditState(transaction, owner, 'observation', id);
    if (!stored) await assertNotDeleted(transaction, 'observation', id);

    const editState = resolveEdit(input, stored, clock.now());
    if (editState) {
      const sourceLicence = stored ? await findSourceLicence(transaction, id) : null;
      const wasOpen = stored !== undefined && (await hasOpenSharing(transaction, id));
      const edit = stored ? await keepIdentification(transaction, id, input) : input;
      await upsertObservation(transaction, {
        ...edit,
        ...editState,
        ...limitSharing(await resolveSharing(transaction, input, owner), sourceLicence),
        id,
        userId: owner.id,
        speciesKey: await resolveSpeciesKey(transaction, edit.speciesId),
        changeVersion,
      });
      const previousKeys = stored ? await detachPhotos(transaction, id) : [];
      await attachPhotos(transaction, owner.id, id, input.photoKeys);
      await deleteUnattachedMedia(transaction, previousKeys);
      if (stored) await markReviewAsEdited(transaction, 'observation', id);
      if (input.sharing === 'open' && !wasOpen) await enqueueObservationAlerts(transaction, id);
    }
    return getOwnObservation(transaction, owner.id, id);
  });
}

/** An id that was never stored gets a tombstone too, because its PUT may still be in transit. */
export function deleteObservation({ database }: WriteDependencies, owner: Account, id: string) {
  return withTransaction(database, async (transaction) => {
    const changeVersion = await reserveChangeVersions(transaction, owner.id);
    if (await findOwnEditState(transaction, owner, 'observation', id)) {
      const photoKeys = await detachPhotos(transaction, id);
      await deleteObservationRow(transaction, id);
      await deleteUnattachedMedia(transaction, photoKeys);
    }
    await insertTombstone(transaction, owner.id, { kind: 'observation', id, changeVersion });
  });
}

function assertNotInFuture({ observedAt, isDateOnly }: ObservationInput, now: Date): void {
  const observedTime = new Date(observedAt);
  const latestTime = new Date(now.getTime() + limits.clockSkewMs);
  const isToday = getIndiaDay(observedTime) === getIndiaDay(latestTime);
  if (observedTime > latestTime && !(isDateOnly && isToday)) {
    throw new ApiError(
      'date_in_future',
      `observedAt must not be after ${latestTime.toISOString()}, received ${observedAt}`,
    );
  }
}
