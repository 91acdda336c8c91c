import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { ApiError } from '../../http/problems.js';
import { getIndiaDay } from '../../lib/dates.js';
import { lockRecord } from '../../records/lockRecord.js';
import { buildVisibleCondition } from '../../visibility/scopes.js';
import { isCurator, type Account } from '../../visibility/viewer.js';
import { enqueueObservationAlerts } from '../alerts/triggers.js';
import { resolveSpeciesKey } from '../species/speciesKeys.js';
import { findSuggestion } from './queries.js';
import type { SuggestionInput } from './schemas.js';

function lockVisibleObservation(transaction: Queryable, account: Account, id: string) {
  return lockRecord(transaction, { kind: 'observation', id }, buildVisibleCondition(account));
}

/** An account's second suggestion of one species replaces only the note of the first. */
export async function suggestSpecies(
  transaction: Queryable,
  author: Account,
  observationId: string,
  { speciesId, note }: SuggestionInput,
  now: Date,
): Promise<void> {
  const observation = await lockVisibleObservation(transaction, author, observationId);
  if (!observation) {
    throw new ApiError('not_found', `No visible observation has the id ${observationId}`);
  }
  const isOwner = observation.ownerId === author.id;
  const speciesKey = await resolveSpeciesKey(transaction, speciesId);
  await transaction.query(sql`
    INSERT INTO species_suggestions
      (observation_id, user_id, is_by_owner, species_key, note, suggested_on)
    VALUES (${observationId}, ${author.id}, ${isOwner}, ${speciesKey}, ${note},
            ${getIndiaDay(now)})
    ON CONFLICT (observation_id, user_id, species_key) DO UPDATE SET note = excluded.note`);
}

/** Changes nothing when the observation has the suggested species already. */
export async function acceptSuggestion(
  transaction: Queryable,
  account: Account,
  suggestionId: string,
  now: Date,
): Promise<void> {
  const suggestion = await findSuggestion(transaction, suggestionId);
  const observation =
    suggestion && (await lockVisibleObservation(transaction, account, suggestion.observationId));
  if (!suggestion || !observation) {
    throw new ApiError('not_found', `No visible suggestion has the id ${suggestionId}`);
  }
  const isOwner = observation.ownerId === account.id;
  if (!isOwner && !isCurator(account)) {
    throw new ApiError('forbidden', `Only the owner or a curator may accept ${suggestionId}`);
  }

  const { rowCount } = await transaction.query(sql`
    INSERT INTO identifications (observation_id, ordinal, suggestion_id, replaced_species_key,
                                 accepted_by, is_by_owner, accepted_on)
    SELECT id, (SELECT count(*) + 1 FROM identifications WHERE observation_id = o.id),
      ${suggestionId}, species_key, ${account.id}, ${isOwner}, ${getIndiaDay(now)}
    FROM observations AS o
    WHERE id = ${observation.id} AND species_key IS DISTINCT FROM ${suggestion.speciesKey}`);
  if (rowCount === 0) return;

  // Only the owner can make a record exact. `updated_at` stays, so that an edit waiting on the
  // owner's phone is merged by `keepIdentification` instead of conflicting.
  await transaction.query(sql`
    UPDATE observations AS o
    SET species_key = species.species_key, change_version = ${observation.changeVersion},
        blur_location = o.blur_location OR (${!isOwner} AND o.is_obscured AND NOT species.is_obscured)
    FROM species WHERE o.id = ${observation.id} AND species.species_key = ${suggestion.speciesKey}`);
  await enqueueObservationAlerts(transaction, observation.id);
}
