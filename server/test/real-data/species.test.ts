import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { loadSeedSpecies } from '../../src/features/species/loadSeedSpecies.js';
import { matchSpeciesNames } from '../../src/features/species/matchNames.js';
import { findSpecies } from '../../src/features/species/queries.js';
import { catalogueManifestSchema } from '../../src/features/species/schemas.js';
import { readSeedList } from '../../src/features/species/seedList.js';
import { loadReferenceSpecies } from '../../src/reference-data/species/loadReferenceSpecies.js';
import { readSpeciesFiles } from '../../src/reference-data/species/readSpeciesFiles.js';
import { getReferenceDataDirectory } from '../support/realData.js';
import { createTestContext } from '../support/testContext.js';

const MAX_DOWNLOAD_BYTES = 2_000_000;

const directory = getReferenceDataDirectory();
const { database, visitor } = await createTestContext();
const files = await readSpeciesFiles(`${directory}/species`);
const seedList = await readSeedList();

function loadCatalogue() {
  return withTransaction(database, (transaction) =>
    loadReferenceSpecies(transaction, directory, () => undefined),
  );
}

async function getManifest() {
  return catalogueManifestSchema.parse((await visitor.get('/species/catalogue').expect(200)).body);
}

await loadCatalogue();

test("the seed list's categories and groups are the catalogue's", () => {
  const catalogue = new Map(
    [...files.modelSpecies, ...files.species].map((row) => [row.scientificName, row]),
  );
  const listedSpecies = seedList.species.filter((row) => catalogue.has(row.scientificName));
  const differingSpecies = listedSpecies.filter(({ scientificName, status, group }) => {
    const row = catalogue.get(scientificName);
    return row?.status !== status || row.group !== group;
  });

  expect(listedSpecies.length).toBeGreaterThanOrEqual(400);
  expect(differingSpecies).toEqual([]);
});

test('no seed species is listed under a synonym', () => {
  const synonyms = new Set(files.synonyms.map((row) => row.synonym));
  expect(seedList.species.filter((row) => synonyms.has(row.scientificName))).toEqual([]);
});

test('every sourced species, name and synonym is stored', async () => {
  const { rows } = await database.query(`
    SELECT (SELECT count(*) FROM species WHERE source <> 'model-labelled') AS species,
           (SELECT count(*) FROM species_names WHERE source <> 'model-labelled') AS names,
           (SELECT count(*) FROM species_synonyms) AS synonyms`);
  expect(rows).toEqual([{ species: 30_303, names: 32_217, synonyms: 84_217 }]);
});

test.each([
  ['cervus-hanglu', 'LC'],
  ['canis-lupus', 'LC'],
  ['ailurus-styani', 'NE'],
  ['pantholops-hodgsonii', 'NT'],
  ['eryx-johnii', 'NT'],
])('%s is sensitive and keeps its category %s', async (id, status) => {
  expect(await findSpecies(database, id)).toMatchObject({ status, isSensitive: true });
});

test('loading the seed list and the catalogue again changes nothing', async () => {
  const { version } = await getManifest();
  await loadSeedSpecies(database);
  await loadCatalogue();
  expect((await getManifest()).version).toBe(version);
});

test('the whole download is under 2 MB with gzip', async ({ annotate }) => {
  let downloadBytes = 0;
  for (const { index } of (await getManifest()).pages) {
    const response = await visitor.get(`/species/catalogue/pages/${index}`).expect(200);
    downloadBytes += gzipSync(response.text).length;
  }
  await annotate(`${downloadBytes} bytes`);
  expect(downloadBytes).toBeLessThan(MAX_DOWNLOAD_BYTES);
});

test('every scientific name, given an author, matches its own species', async () => {
  const names = files.species.map((row) => row.scientificName);
  const matches = await matchSpeciesNames(
    database,
    names.map((name) => `${name} (L., 1758)`),
  );
  expect(matches.map((match) => match.candidates[0]?.scientificName)).toEqual(names);
});
