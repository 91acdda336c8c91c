import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { queryOptionalRow } from '../../src/db/queries.js';
import { storePhoto } from '../../src/features/media/service.js';
import type { NewObservation } from '../../src/features/observations/bulkInsert.js';
import { DAY_MS } from '../../src/lib/dates.js';
import { readCsvFile } from '../../src/lib/readCsvFile.js';
import type { DataContext } from '../loadDataSets.js';
import { getSite } from '../samples/sites.js';
import { matchSpeciesIds } from './matchSpeciesIds.js';

const creditSchema = z.object({
  file: z.string().min(1),
  scientific_name: z.string().min(1),
  licence: z.string().min(1),
  source_url: z.url(),
  attribution: z.string().min(1),
});

/** A record, marked as a sample, inside the species' range where it has one. */
async function buildSampleRecord(
  { dependencies, transaction }: DataContext,
  scientificName: string,
): Promise<NewObservation> {
  const rangePosition = await queryOptionalRow<{ lat: number; lng: number }>(
    transaction,
    sql`SELECT ST_Y(point) AS lat, ST_X(point) AS lng
        FROM species_ranges, ST_PointOnSurface(geometry) AS point
        WHERE scientific_name = ${scientificName}`,
  );
  const { lat, lng } = rangePosition ?? getSite('Gulf of Mannar');
  return {
    id: randomUUID(),
    observedAt: new Date(dependencies.clock.now().getTime() - 7 * DAY_MS).toISOString(),
    isDateOnly: true,
    lat,
    lng,
    sharing: 'open',
    isSample: true,
  };
}

/**
 * Each photo shows a species, not a particular sighting, and its credit says so. It is attached to
 * the occurrences of that species, or else to one added sample record.
 */
export async function attachSpeciesPhotos(
  context: DataContext,
  ownerId: string,
  directory: string,
  occurrences: NewObservation[],
): Promise<NewObservation[]> {
  const photoDirectory = path.join(directory, 'photos');
  const credits = await readCsvFile(path.join(photoDirectory, 'credits.csv'), creditSchema);
  const names = credits.map((row) => row.scientific_name);
  const speciesIds = await matchSpeciesIds(context.transaction, names);

  const observations = [...occurrences];
  const photoKeysBySpeciesId = new Map<string, string[]>();
  for (const [index, row] of credits.entries()) {
    const speciesId = speciesIds[index];
    if (!speciesId) continue;
    const image = await readFile(path.join(photoDirectory, row.file));
    const key = await storePhoto(context.dependencies, ownerId, image, {
      credit: `${row.attribution} (${row.source_url}), resized. Not taken at this sighting.`,
      licence: row.licence,
    });
    photoKeysBySpeciesId.set(speciesId, [key]);
    if (!occurrences.some((occurrence) => occurrence.speciesId === speciesId)) {
      observations.push({ ...(await buildSampleRecord(context, row.scientific_name)), speciesId });
    }
  }
  return observations.map((observation) => ({
    ...observation,
    photoKeys: photoKeysBySpeciesId.get(observation.speciesId ?? ''),
  }));
}
