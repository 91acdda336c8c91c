import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { loadSeedSpecies } from '../../src/features/species/loadSeedSpecies.js';
import { listCatalogueSpecies } from '../../src/features/species/queries.js';
import { nameLanguageSchema, taxonGroupSchema } from '../../src/features/species/schemas.js';
import { readSeedList } from '../../src/features/species/seedList.js';
import { createTestContext } from '../support/testContext.js';

const SCRIPTS = {
  en: 'Latin',
  hi: 'Devanagari',
  bn: 'Bengali',
  ta: 'Tamil',
  te: 'Telugu',
  mr: 'Devanagari',
  kn: 'Kannada',
  ml: 'Malayalam',
  gu: 'Gujarati',
  or: 'Oriya',
};

const { database } = await createTestContext();
const seedSpecies = await listCatalogueSpecies(database, 0, 10_000);
const findSeedSpecies = (id: string) => seedSpecies.find((species) => species.id === id);

test('a migrated database has at least 400 species, in every group', () => {
  expect(seedSpecies.length).toBeGreaterThanOrEqual(400);
  expect(new Set(seedSpecies.map(({ group }) => group))).toEqual(new Set(taxonGroupSchema.options));
});

test.each(['pantholops-hodgsonii', 'eryx-johnii', 'gekko-gecko', 'vanda-coerulea'])(
  'the traded species %s is sensitive',
  (id) => {
    expect(findSeedSpecies(id)?.isSensitive).toBe(true);
  },
);

test('the tiger has a model-labelled name in all ten languages', () => {
  expect(findSeedSpecies('panthera-tigris')?.modelLabelledLanguages).toEqual(
    nameLanguageSchema.options.toSorted(),
  );
});

test('every name is written in the script of its language', async () => {
  const { names } = await readSeedList();
  const miswrittenNames = names.filter(
    ({ language, name }) => !new RegExp(`^[\\p{Script=${SCRIPTS[language]}} '-]+$`, 'u').test(name),
  );
  expect(miswrittenNames).toEqual([]);
});

test('loading the seed list again keeps the catalogue version', async () => {
  const getVersionRows = async () =>
    (await database.query<{ version: string }>('TABLE species_catalogue')).rows;
  const expectedRows = await getVersionRows();

  await loadSeedSpecies(database);

  expect(await getVersionRows()).toEqual(expectedRows);
});

test("the app's copy is up to date (else run `npm run generate:seed-asset`)", async () => {
  const assetUrl = new URL('../../../assets/species/seed.json', import.meta.url);
  const expectedEntries = seedSpecies.map((species) => ({
    ...species,
    modelLabelledLanguages: undefined,
    synonyms: undefined,
    isSeed: undefined,
  }));
  expect(JSON.parse(await readFile(assetUrl, 'utf8'))).toEqual(expectedEntries);
});
