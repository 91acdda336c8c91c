import { beforeEach, describe, expect, it } from 'vitest';
import { saveRanges, type RangeRow } from '../../src/features/ranges/saveRanges.js';
import { speciesRangeSchema } from '../../src/features/ranges/schemas.js';
import { buildRectangle } from '../factories/geojson.js';
import { putObservation, THREATENED_SPECIES_ID } from '../factories/observations.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser();

const tigerRange: RangeRow = {
  scientificName: 'Panthera tigris',
  geometry: buildRectangle([76, 11, 77, 12]),
  source: 'Mammal atlas',
  licence: 'CC0 1.0',
};

async function getTigerRange(viewer: ApiClient = visitor) {
  const response = await viewer.get(`/species/${THREATENED_SPECIES_ID}/range`).expect(200);
  return speciesRangeSchema.parse(response.body);
}

beforeEach(() => database.query('DELETE FROM species_ranges; DELETE FROM observations'));

describe('GET /species/{id}/range', () => {
  it('prefers a sourced range to the records', async () => {
    await saveRanges(database, [tigerRange]);
    await putObservation(owner, { speciesId: THREATENED_SPECIES_ID });

    expect(await getTigerRange()).toMatchObject({
      origin: 'sourced',
      bbox: [76, 11, 77, 12],
      source: 'Mammal atlas',
      licence: 'CC0 1.0',
    });
  });

  it('merges in a range published under a synonym', async () => {
    await database.query(`INSERT INTO species_synonyms (synonym, species_id, source)
      VALUES ('Felis tigris', 'panthera-tigris', 'test')`);
    const geometry = buildRectangle([76.5, 11, 78, 12]);
    await saveRanges(database, [
      tigerRange,
      { ...tigerRange, scientificName: 'Felis tigris', geometry },
    ]);

    const range = await getTigerRange();

    expect(range.bbox).toEqual([76, 11, 78, 12]);
    expect(range.geometry?.coordinates).toHaveLength(1);
  });

  it('labels a sample range', async () => {
    await saveRanges(database, [{ ...tigerRange, isSample: true }]);

    expect((await getTigerRange()).origin).toBe('sample');
  });

  it('derives a range from the rounded position, for the owner too', async () => {
    // Rounding moves the record across the cell edge at 10.5, 77.
    await putObservation(owner, { speciesId: THREATENED_SPECIES_ID, lat: 10.48, lng: 76.97 });

    const expectedRange = { origin: 'derived', bbox: [77, 10.5, 77.5, 11] };
    expect(await getTigerRange()).toMatchObject(expectedRange);
    expect(await getTigerRange(owner)).toMatchObject(expectedRange);
  });

  it('derives nothing from private or hidden records', async () => {
    await putObservation(owner, { speciesId: THREATENED_SPECIES_ID });
    await database.query(`UPDATE observations SET moderation_state = 'hidden'`);
    await putObservation(owner, { speciesId: THREATENED_SPECIES_ID, sharing: 'private' });

    expect(await getTigerRange(owner)).toMatchObject({ origin: 'none', geometry: null });
  });

  it('is 404 for an unknown species', () => visitor.get('/species/no-such/range').expect(404));
});
