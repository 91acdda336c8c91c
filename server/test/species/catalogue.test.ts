import { expect, test } from 'vitest';
import {
  catalogueManifestSchema,
  cataloguePageSchema,
} from '../../src/features/species/schemas.js';
import { putObservation } from '../factories/observations.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { clock, database, visitor } = context;

await database.query(`
  INSERT INTO species (id, scientific_name, kingdom, group_id)
  SELECT 'testus-' || number, 'Testus ' || number, 'animal', 4 FROM generate_series(1, 600) AS number`);

async function getManifest() {
  return catalogueManifestSchema.parse((await visitor.get('/species/catalogue').expect(200)).body);
}

test('the pages hold every species once, at the versions that the manifest lists', async () => {
  const manifest = await getManifest();
  const ids = [];
  for (const { index, version } of manifest.pages) {
    const response = await visitor.get(`/species/catalogue/pages/${index}`).expect(200);
    const page = cataloguePageSchema.parse(response.body);
    expect(page.version).toBe(version);
    ids.push(...page.items.map((species) => species.id));
  }

  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM species ORDER BY species_key',
  );
  expect(ids).toEqual(rows.map((row) => row.id));
  expect(manifest.speciesCount).toBe(rows.length);
});

test.each(['/species/catalogue', '/species/catalogue/pages/0'])(
  '%s answers 304 to its own ETag',
  async (url) => {
    const { headers } = await visitor.get(url).expect(200);
    await visitor.get(url).set('If-None-Match', String(headers.etag)).expect(304);
  },
);

test('a page is compressed', async () => {
  await visitor
    .get('/species/catalogue/pages/0')
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});

test.each([
  "UPDATE species SET status = 'VU' WHERE id = 'pavo-cristatus'",
  "UPDATE species_names SET name = 'मयूर' WHERE species_id = 'pavo-cristatus' AND language = 'hi'",
  "INSERT INTO species_synonyms VALUES ('Pavo indicus', 'pavo-cristatus', 'curator')",
])('an edit changes the version of the catalogue and of one page: %s', async (statement) => {
  const before = await getManifest();
  await database.query(statement);
  const after = await getManifest();

  expect(after.version).not.toBe(before.version);
  const changedPages = after.pages.filter(
    (page, index) => page.version !== before.pages[index]?.version,
  );
  expect(changedPages.map((page) => page.index)).toEqual([0]);
});

test('within an hour, species are ranked by their open records alone', async () => {
  const owner = await context.createUser();
  await putObservation(owner, { speciesId: 'azadirachta-indica' });
  await putObservation(owner, { speciesId: 'pavo-cristatus' });
  await putObservation(owner, { speciesId: 'pavo-cristatus' });
  await putObservation(owner, { speciesId: 'eryx-johnii', sharing: 'private' });

  clock.advance(60 * 60_000);

  expect((await getManifest()).commonSpeciesIds).toEqual(['pavo-cristatus', 'azadirachta-indica']);
});
