import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/pool.js';
import { getIndiaDayStart } from '../../lib/dates.js';
import type { NewObservation } from '../observations/bulkInsert.js';
import { matchSpeciesNames } from '../species/matchNames.js';
import type { NameMatch } from '../species/schemas.js';
import { limitSharing, normalizeLicence, type ImportTerms } from './licences.js';
import type { ImportInput } from './schemas.js';

const THREATENED_STATUSES = ['VU', 'EN', 'CR'];
const EMAIL_ADDRESS = /[<(]?[\w.+-]+@[\w-]+(\.[\w-]+)+[>)]?/g;

/** A credit is shown to other users, and survey forms often name their observer by address. */
function removeEmailAddresses(credit: string | undefined): string | undefined {
  return credit?.replaceAll(EMAIL_ADDRESS, '').trim() || undefined;
}

/**
 * The user's choice wins. It may come from the phone's short species list, so it cannot publish the
 * exact position of a name that the catalogue knows only as another, protected species.
 */
function resolveName({ outcome, candidates }: NameMatch, chosenId: string | undefined) {
  const matchedId = outcome === 'matched' ? candidates[0]?.id : undefined;
  const overridesProtectedSpecies =
    chosenId !== undefined &&
    candidates.every(({ id }) => id !== chosenId) &&
    candidates.some(
      ({ isSensitive, status }) => isSensitive || THREATENED_STATUSES.includes(status),
    );
  return { speciesId: chosenId ?? matchedId, needsBlur: overridesProtectedSpecies };
}

export async function buildObservations(
  database: Queryable,
  { rows, speciesChoices }: ImportInput,
  terms: ImportTerms,
): Promise<NewObservation[]> {
  const chosenIds = new Map(speciesChoices.map(({ name, speciesId }) => [name, speciesId]));
  const matches = await matchSpeciesNames(database, [...new Set(rows.map((row) => row.name))]);
  const resolutions = new Map(
    matches.map((match) => [match.name, resolveName(match, chosenIds.get(match.name))]),
  );

  return rows.map((row) => {
    const { speciesId, needsBlur } = resolutions.get(row.name) ?? {};
    const licence = row.licence ? normalizeLicence(row.licence) : undefined;
    return {
      id: randomUUID(),
      speciesId,
      freeTextName: speciesId ? undefined : row.name,
      count: row.count,
      observedAt: row.observedAt
        ? new Date(row.observedAt).toISOString()
        : getIndiaDayStart(row.date),
      isDateOnly: row.observedAt === undefined,
      lat: row.lat,
      lng: row.lng,
      accuracyM: row.accuracyM,
      lifeStage: row.lifeStage,
      notes: row.notes,
      ...limitSharing(terms, licence),
      blurLocation: needsBlur === true || row.isObscuredBySource === true,
      source: 'import',
      sourceDatasetName: row.datasetName,
      sourceUrl: row.sourceUrl,
      sourceLicence: licence,
      sourceCredit: removeEmailAddresses(row.credit),
    };
  });
}
