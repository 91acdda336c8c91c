import { beforeEach, describe, expect, it } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { loadReferenceData } from '../../src/reference-data/loadReferenceData.js';
import {
  buildCollection,
  buildFeature,
  buildRectangle,
  buildSelfIntersectingPolygon,
} from '../factories/geojson.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';
import { createTestContext } from '../support/testContext.js';

const { database, visitor } = await createTestContext();

const outline = buildRectangle([76, 11, 77, 12]);
const zone = { id: 'zone-1', name: 'Bandipur', type: 'protected_area', source: 'openstreetmap' };
const buildFile = (...propertySets: Record<string, unknown>[]) =>
  buildCollection(propertySets.map((properties) => buildFeature(properties, outline)));

const validFiles = {
  'species/species.csv':
    'scientific_name,kingdom,group,family,iucn_status,source\nExemplum novum,animal,birds,,LC,soib\n',
  'geo/states.geojson': buildFile({ id: 'state-1', name: 'Kerala', name_ml: 'കേരളം' }),
  'geo/districts.geojson': buildFile({ id: 'district-1', name: 'Wayanad', state: 'Kerala' }),
  'geo/zones.geojson': buildFile(zone),
  'geo/zone_points.geojson': buildCollection([
    buildFeature({ ...zone, id: 'zone-2' }, { type: 'Point', coordinates: [76, 11] }),
  ]),
  'geo/habitats.geojson': buildFile({ id: 'habitat-1', name: 'Shola', biome: 'Montane' }),
  'geo/species_ranges.geojson': buildFile({ scientific_name: 'Exemplum novum', source: 'soib' }),
};

/** Returns the progress messages. */
async function loadFiles(overrides: Record<string, unknown> = {}): Promise<string[]> {
  const directory = await writeTemporaryFiles({ ...validFiles, ...overrides });
  const messages: string[] = [];
  await withTransaction(database, (transaction) =>
    loadReferenceData(transaction, directory, (message) => messages.push(message)),
  );
  return messages;
}

async function getArea(id: string): Promise<unknown> {
  return (await visitor.get(`/areas/${id}`).expect(200)).body;
}

async function listAreaRows() {
  return (await database.query<object>('SELECT * FROM areas ORDER BY id')).rows;
}

beforeEach(() =>
  database.query(`DELETE FROM areas; DELETE FROM species_ranges;
    DELETE FROM species WHERE id = 'exemplum-novum'`),
);

describe('loadReferenceData', () => {
  it('loads every kind of area with its own fields', async () => {
    await loadFiles();

    expect(await getArea('state-1')).toMatchObject({ kind: 'state', localNames: { ml: 'കേരളം' } });
    expect(await getArea('district-1')).toMatchObject({ kind: 'district', stateName: 'Kerala' });
    expect(await getArea('zone-2')).toMatchObject({ geometry: { type: 'Point' }, areaKm2: null });
    expect(await getArea('habitat-1')).toMatchObject({ kind: 'habitat', designation: 'Montane' });
  });

  it('gives a newly loaded species its range', async () => {
    await loadFiles();

    const response = await visitor.get('/species/exemplum-novum/range').expect(200);

    expect(response.body).toMatchObject({ origin: 'sourced', licence: 'MIT' });
  });

  it("stores each row's source and licence", async () => {
    const ownZone = { ...zone, id: 'zone-3', source: 'Forest department', licence: 'CC BY 4.0' };
    await loadFiles({ 'geo/zones.geojson': buildFile(zone, ownZone) });

    expect(await getArea('zone-1')).toMatchObject({ licence: 'ODbL 1.0' });
    expect(await getArea('zone-3')).toMatchObject({ source: ownZone.source, licence: 'CC BY 4.0' });
  });

  it('changes nothing when repeated', async () => {
    await loadFiles();
    const expectedRows = await listAreaRows();

    await loadFiles();

    expect(await listAreaRows()).toEqual(expectedRows);
  });

  it('applies a newer edition', async () => {
    await loadFiles();
    await loadFiles({ 'geo/zones.geojson': buildFile({ ...zone, name: 'Bandipura' }) });

    expect(await getArea('zone-1')).toMatchObject({ name: 'Bandipura' });
  });

  it("keeps a curator's edit and reports it", async () => {
    await loadFiles();
    await database.query(
      `UPDATE areas SET name = 'Edited', is_curator_edited = true WHERE id = 'zone-1'`,
    );

    const messages = await loadFiles();

    expect(await getArea('zone-1')).toMatchObject({ name: 'Edited' });
    expect(messages).toContain('geo/zones.geojson: 0 loaded, 1 left as curators changed them');
  });

  it("keeps a curator's deletion", async () => {
    await loadFiles();
    await database.query(`UPDATE areas SET is_deleted = true WHERE id = 'zone-1'`);

    await loadFiles();

    await visitor.get('/areas/zone-1').expect(404);
  });

  it.each([
    ['property name', buildFile(zone, { ...zone, id: 'zone-3', name: ' ' })],
    ['property type', buildFile(zone, { ...zone, id: 'zone-3', type: 'zoo' })],
    ['zone-1 occurs more than once', buildFile(zone, zone)],
    [
      'invalid geometry: Self-intersection',
      buildCollection([
        buildFeature(zone, outline),
        buildFeature({ ...zone, id: 'zone-3' }, buildSelfIntersectingPolygon([76, 11, 77, 12])),
      ]),
    ],
  ])('names the file and feature of "%s"', async (expectedMessage, file) => {
    await expect(loadFiles({ 'geo/zones.geojson': file })).rejects.toThrow(
      `geo/zones.geojson: feature 2: ${expectedMessage}`,
    );
  });

  it('refuses an id that two files use', async () => {
    const files = { 'geo/zones.geojson': buildFile({ ...zone, id: 'district-1' }) };

    await expect(loadFiles(files)).rejects.toThrow('feature 1: district-1 occurs more than once');
  });

  it('writes nothing when the last file is bad', async () => {
    await expect(loadFiles({ 'geo/species_ranges.geojson': '{' })).rejects.toThrow(
      'not valid JSON',
    );

    expect(await listAreaRows()).toEqual([]);
    await visitor.get('/species/exemplum-novum/range').expect(404);
  });
});
