import { createFakeDatabase } from '../../../test/fakes/createFakeDatabase';
import { openDatabase, type Database } from '../connection';
import { migrateDatabase } from '../migrate';
import { speciesMigration } from '../migrations/002-species';
import { saveCataloguePage, saveRecordRanks } from './catalogue';
import { listSpecies } from './queries';
import { searchSpecies } from './searchSpecies';

let database: Database;

beforeEach(async () => {
  database = await openDatabase(await createFakeDatabase());
  await migrateDatabase(database, [speciesMigration]);
});

async function findIds(...parameters: [string, Parameters<typeof searchSpecies>[2]?]) {
  return (await searchSpecies(database, ...parameters)).map((match) => match.species.id);
}

function saveTestSpecies(names: { id: string; hi?: string; synonyms?: string[] }[]) {
  const items = names.map(({ id, hi, synonyms = [] }) => ({
    id,
    scientificName: id,
    group: 'other',
    localNames: hi ? { hi } : {},
    otherNames: {},
    synonyms,
    isSeed: false,
  }));
  return saveCataloguePage(database, { index: 0, version: 'test', items });
}

test.each([
  ['tiger', 'panthera-tigris'],
  ['बाघ', 'panthera-tigris'],
  ['neem', 'azadirachta-indica'],
  ['peafowl', 'pavo-cristatus'],
  ['peacock', 'pavo-cristatus'],
  ['tig', 'panthera-tigris'],
  ['pan leo', 'panthera-leo'],
  ['myna common', 'acridotheres-tristis'],
  ['russells', 'daboia-russelii'],
  ['മയി', 'pavo-cristatus'],
])('"%s" puts %s first', async (text, expectedId) => {
  expect((await findIds(text))[0]).toBe(expectedId);
});

test.each([
  ['pecock', 'pavo-cristatus'],
  ['tigre', 'panthera-tigris'],
  ['elefant', 'elephas-maximus'],
  ['Azadiracta indika', 'azadirachta-indica'],
  ['black buck', 'antilope-cervicapra'],
  ['तेंदूआ', 'panthera-pardus'],
  ['சிறுதை', 'panthera-pardus'],
])('the misspelt "%s" finds %s as an approximate match', async (text, expectedId) => {
  const [match] = await searchSpecies(database, text);
  expect(match).toMatchObject({ species: { id: expectedId }, isApproximate: true });
});

test('names that differ by a vowel sign are different names', async () => {
  await saveTestSpecies([
    { id: 'with-i', hi: 'किलरा' },
    { id: 'with-aa', hi: 'कालरा' },
  ]);
  expect(await findIds('किलरा')).toEqual(['with-i']);
});

test('a synonym finds its species and is reported as the matched name', async () => {
  await saveTestSpecies([{ id: 'accepted', synonyms: ['Formerus nomen'] }]);
  expect(await searchSpecies(database, 'formerus no')).toMatchObject([
    { species: { id: 'accepted' }, matchedName: 'Formerus nomen', isApproximate: false },
  ]);
});

test('a group restricts the results', async () => {
  expect(await findIds('crow', { group: 'butterflies' })).toEqual(['euploea-core']);
});

test('of equal matches, the more recorded species comes first', async () => {
  await saveRecordRanks(database, ['junonia-lemonias']);
  expect((await findIds('pansy'))[0]).toBe('junonia-lemonias');

  await saveRecordRanks(database, ['junonia-orithya']);
  expect((await findIds('pansy'))[0]).toBe('junonia-orithya');
});

test('the list starts with the most recorded species', async () => {
  await saveRecordRanks(database, ['acridotheres-tristis']);
  expect(await listSpecies(database, { limit: 1 })).toMatchObject([{ id: 'acridotheres-tristis' }]);
});

test.each(['', '  ', '%', '"*', "') OR 1 --", 'x'.repeat(5000)])(
  'text that names nothing finds nothing (case %#)',
  async (text) => {
    expect(await findIds(text)).toEqual([]);
  },
);
