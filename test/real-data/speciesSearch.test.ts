import type { Database } from '~/db/connection';
import { saveRecordRanks } from '~/db/species/catalogue';
import { countSpeciesByGroup } from '~/db/species/queries';
import { searchSpecies } from '~/db/species/searchSpecies';

import { createRealCatalogueDatabase } from '../support/speciesDatabase';

const LOAD_TIMEOUT_MS = 600_000;

const EXPECTED_FIRST_RESULTS = [
  ['tiger', 'panthera-tigris'],
  ['बाघ', 'panthera-tigris'],
  ['neem', 'azadirachta-indica'],
  ['peafowl', 'pavo-cristatus'],
  ['peacock', 'pavo-cristatus'],
  ['elephant', 'elephas-maximus'],
  ['mango', 'mangifera-indica'],
  ['sparrow', 'passer-domesticus'],
  ['मोर', 'pavo-cristatus'],
  ['புலி', 'panthera-tigris'],
  ['নিম', 'azadirachta-indica'],
  ['Acacia nilotica', 'vachellia-nilotica'],
  ['peafoul', 'pavo-cristatus'],
  ['Azadiracta', 'azadirachta-indica'],
  ['तेंदूआ', 'panthera-pardus'],
];

let database: Database;

beforeAll(async () => {
  database = await createRealCatalogueDatabase();
}, LOAD_TIMEOUT_MS);

async function expectFirstResult(text: string, expectedId: string) {
  const [match] = await searchSpecies(database, text);
  expect(match?.species.id).toBe(expectedId);
}

test('the phone holds the whole catalogue', async () => {
  const counts = Object.values(await countSpeciesByGroup(database));
  expect(counts.reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(30_303);
});

describe('ranked by the real occurrences', () => {
  test.each(EXPECTED_FIRST_RESULTS)('"%s" puts %s first', expectFirstResult);
});

describe('before anything is recorded', () => {
  beforeAll(() => saveRecordRanks(database, []));
  test.each(EXPECTED_FIRST_RESULTS)('"%s" puts %s first', expectFirstResult);
});
