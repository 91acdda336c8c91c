import { beforeEach, expect, test } from 'vitest';
import { saveAreas } from '../../src/features/areas/saveAreas.js';
import { zonePageSchema } from '../../src/features/curation/zones/schemas.js';
import { buildArea } from '../factories/areas.js';
import { buildRectangle, buildSelfIntersectingPolygon } from '../factories/geojson.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, database } = context;
const curator = await context.createUser({ role: 'curator' });

const ZONE = { name: 'Kabini', zoneType: 'wetland', source: 'Village survey' };
const geometry = buildRectangle([76, 11, 76.1, 11.1]);
const loadedZone = buildArea('loaded');

async function getZonePage(query: Record<string, unknown>) {
  return zonePageSchema.parse((await curator.get('/zones').query(query).expect(200)).body);
}

beforeEach(async () => {
  await database.query('DELETE FROM areas');
  await saveAreas(database, [loadedZone, buildArea('district', { kind: 'district' })]);
});

test("a new zone is on visitors' maps", async () => {
  await curator
    .put('/zones/new')
    .send({ ...ZONE, geometry })
    .expect(200);

  const response = await visitor.get('/areas?kind=zone&bbox=76,11,77,12&zoom=10');

  expect(response.body).toMatchObject({ items: [{ id: 'loaded' }, { ...ZONE, geometry }] });
});

test('a zone is found by its local name', async () => {
  await curator
    .put('/zones/loaded')
    .send({ ...ZONE, localNames: { hi: 'कबिनी' } })
    .expect(200);

  expect((await getZonePage({ q: 'कबि' })).items).toMatchObject([{ id: 'loaded' }]);
});

test('a search without a word finds no zone', async () => {
  expect((await getZonePage({ q: '%' })).items).toEqual([]);
});

test('the list pages through zones only, by name', async () => {
  await saveAreas(database, [buildArea('another')]);

  const firstPage = await getZonePage({ limit: 1 });
  const secondPage = await getZonePage({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: 'another' },
    { id: 'loaded' },
  ]);
});

test('an edit without geometry keeps the outline', async () => {
  const response = await curator.put('/zones/loaded').send(ZONE).expect(200);

  expect(response.body).toMatchObject({ ...ZONE, geometry: loadedZone.geometry });
});

test('a new zone needs geometry', () => curator.put('/zones/new').send(ZONE).expect(404));

test('an outline that crosses itself is refused', async () => {
  const zone = { ...ZONE, geometry: buildSelfIntersectingPolygon([76, 11, 77, 12]) };

  const response = await curator.put('/zones/new').send(zone).expect(422);

  expect(response.body).toMatchObject({ code: 'self_intersecting_geometry' });
});

test('an outline from pole to pole is refused', async () => {
  await curator
    .put('/zones/new')
    .send({ ...ZONE, geometry: buildRectangle([0, -90, 1, 90]) })
    .expect(422);
});

test('a district can be neither edited nor deleted as a zone', async () => {
  await curator
    .put('/zones/district')
    .send({ ...ZONE, geometry })
    .expect(404);
  await curator.delete('/zones/district').expect(204);

  expect((await visitor.get('/areas/district')).body).toMatchObject({ name: 'district' });
});

test("a reference load keeps a curator's edit", async () => {
  await curator
    .put('/zones/loaded')
    .send({ ...ZONE, geometry })
    .expect(200);

  await saveAreas(database, [loadedZone]);

  expect((await visitor.get('/areas/loaded')).body).toMatchObject({ ...ZONE, geometry });
});

test('neither a reference load nor a late save brings a deleted zone back', async () => {
  await curator.delete('/zones/loaded').expect(204);

  await saveAreas(database, [loadedZone]);
  await curator
    .put('/zones/loaded')
    .send({ ...ZONE, geometry })
    .expect(404);

  await visitor.get('/areas/loaded').expect(404);
});
