import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';
import type { Queryable } from '../../src/db/pool.js';
import {
  insertObservations,
  type NewObservation,
} from '../../src/features/observations/bulkInsert.js';
import { daySchema, latitudeSchema, longitudeSchema } from '../../src/http/schemas.js';
import { getIndiaDayStart } from '../../src/lib/dates.js';
import { readCsvFile } from '../../src/lib/readCsvFile.js';
import type { DataContext } from '../loadDataSets.js';
import { ensureAccount } from '../testLogins.js';
import { matchSpeciesIds } from './matchSpeciesIds.js';
import { attachSpeciesPhotos } from './attachSpeciesPhotos.js';

const PUBLISHER_ACCOUNT = { email: 'open-data@example.org', displayName: 'Published data sets' };

const numberSchema = z.string().min(1).transform(Number);
const createOptionalNumberSchema = (blankValue: number) =>
  z.string().transform((text) => (text ? Number(text) : blankValue));

const occurrenceSchema = z.object({
  scientificName: z.string().min(1),
  eventDate: daySchema,
  decimalLatitude: numberSchema.pipe(latitudeSchema),
  decimalLongitude: numberSchema.pipe(longitudeSchema),
  individualCount: createOptionalNumberSchema(1).pipe(z.int().min(1).max(100_000)),
  datasetName: z.string(),
  license: z.string(),
});

const provenanceSchema = z.object({
  row_number: numberSchema,
  source_record: z.string(),
  coordinateUncertaintyInMeters: createOptionalNumberSchema(-1).pipe(z.number()),
});

async function readOccurrences(database: Queryable, directory: string) {
  const getPath = (fileName: string) => path.join(directory, 'occurrences', fileName);
  const occurrences = await readCsvFile(getPath('occurrences.csv'), occurrenceSchema);
  const provenance = await readCsvFile(getPath('occurrences.provenance.csv'), provenanceSchema);
  const provenanceByRow = new Map(provenance.map((row) => [row.row_number, row]));
  const names = occurrences.map((occurrence) => occurrence.scientificName);
  const speciesIds = await matchSpeciesIds(database, names);

  return occurrences.map((occurrence, index): NewObservation => {
    const speciesId = speciesIds[index];
    const origin = provenanceByRow.get(index + 1);
    // The linked record names the observer. A museum specimen has a number instead of a link.
    const isLink = origin?.source_record.startsWith('http');
    return {
      id: randomUUID(),
      ...(speciesId ? { speciesId } : { freeTextName: occurrence.scientificName }),
      count: occurrence.individualCount,
      observedAt: getIndiaDayStart(occurrence.eventDate),
      isDateOnly: true,
      lat: occurrence.decimalLatitude,
      lng: occurrence.decimalLongitude,
      accuracyM: origin?.coordinateUncertaintyInMeters,
      sharing: 'open',
      source: 'import',
      sourceDatasetName: occurrence.datasetName,
      sourceLicence: occurrence.license,
      ...(isLink ? { sourceUrl: origin?.source_record } : { sourceCredit: origin?.source_record }),
    };
  });
}

/** Loads `occurrences/` and `photos/` of `directory`. The catalogue must be loaded first. */
export async function loadOccurrences(context: DataContext, directory: string): Promise<void> {
  const { dependencies, transaction, onProgress } = context;
  const ownerId = await ensureAccount(dependencies.database, PUBLISHER_ACCOUNT);
  const occurrences = await readOccurrences(transaction, directory);
  const observations = await attachSpeciesPhotos(context, ownerId, directory, occurrences);

  await insertObservations(transaction, ownerId, observations, dependencies.clock.now());
  await transaction.query('ANALYZE observations');
  onProgress(`occurrences/occurrences.csv: ${occurrences.length} loaded`);
}
