import type { Schemas } from '~/api/schemas';
import type { SqlExecutor } from '~/db/connection';
import type { OfflinePoint } from '~/db/offlineAreaData';
import type { OwnObservation, RecordPhoto } from '~/db/recordTypes';
import { getSpecies } from '~/db/species/queries';
import { getIndiaDay } from '~/lib/dates';
import type { Species } from '~/lib/species';

/** What the map's sheet and list show of an observation, the user's own or another person's. */
export interface RecordSummary extends OfflinePoint {
  species: Pick<Species, 'scientificName' | 'localNames' | 'status' | 'group'> | null;
  freeTextName: string | null;
  count: number;
  photo: RecordPhoto | string | undefined;
  isUnsent: boolean;
}

export function summarizeObservation(observation: Schemas['Observation']): RecordSummary {
  const { id, lat, lng, speciesId, species, freeTextName, count } = observation;
  return {
    id,
    lat,
    lng,
    speciesId,
    species,
    freeTextName,
    count,
    group: species?.group ?? null,
    day: observation.observedOn,
    photo: observation.photoKeys[0],
    isObscured: observation.isObscured && !observation.isOwner,
    isUnsent: false,
  };
}

export async function summarizeOwnObservations(
  db: SqlExecutor,
  observations: OwnObservation[],
): Promise<RecordSummary[]> {
  const speciesIds = new Set(observations.flatMap(({ speciesId }) => speciesId ?? []));
  const speciesById = new Map(
    await Promise.all([...speciesIds].map(async (id) => [id, await getSpecies(db, id)] as const)),
  );

  return observations.map(
    ({ id, lat, lng, count, speciesId = null, status, serverCopy, ...observation }) => {
      const species =
        speciesId === null ? null : (speciesById.get(speciesId) ?? serverCopy?.species ?? null);
      return {
        id,
        lat,
        lng,
        speciesId,
        species,
        count,
        freeTextName: observation.freeTextName ?? null,
        group: species?.group ?? null,
        day: getIndiaDay(observation.observedAt),
        photo: observation.photos[0],
        isObscured: false,
        isUnsent: status === 'queued' || status === 'failed',
      };
    },
  );
}
