import { describe, expect, test } from 'vitest';
import { listSpeciesCredits } from '../../src/features/credits/queries.js';
import { loadSeedSpecies } from '../../src/features/species/loadSeedSpecies.js';
import { findSpecies } from '../../src/features/species/queries.js';
import { createTestContext } from '../support/testContext.js';
import { loadSpeciesFiles, type SpeciesFiles } from './referenceFiles.js';

const { database } = await createTestContext();
const loadFiles = (files: SpeciesFiles) => loadSpeciesFiles(database, files);
const getSpecies = (id: string) => findSpecies(database, id);
const buildRow = (name: string, status = 'LC') =>
  `${name},animal,birds,Testidae,${status},soib,iucn`;

test('a species is stored with its names, synonyms, source and licence', async () => {
  await loadFiles({
    species: ['Channa gachua,animal,fishes,Channidae,,fishbase,'],
    vernacular_names: [
      'Channa gachua,en,Dwarf snakehead,fishbase,true',
      'Channa gachua,en,Dwarf Snakehead,iucn,false',
      'Channa gachua,en,Brown snakehead,fishbase,false',
    ],
    synonyms: ['Ophicephalus gachua,Channa gachua,fishbase'],
  });

  expect(await getSpecies('channa-gachua')).toMatchObject({
    status: 'NE',
    localNames: { en: 'Dwarf snakehead' },
    otherNames: { en: ['Brown snakehead'] },
    synonyms: ['Ophicephalus gachua'],
    source: 'fishbase',
    licence: 'CC BY-NC 3.0',
  });
  expect(await listSpeciesCredits(database)).toContainEqual({
    topic: 'local_names',
    source: 'Froese and Pauly (eds.), FishBase',
    licence: 'CC BY-NC 3.0',
    rowCount: 2,
  });
});

test('a sourced name displaces a model-labelled one, which stays searchable', async () => {
  await loadFiles({
    species: [buildRow('Milvus migrans')],
    vernacular_names: ['Milvus migrans,hi,काली चील,wikidata,true'],
  });

  const species = await getSpecies('milvus-migrans');
  expect(species).toMatchObject({ localNames: { hi: 'काली चील' }, otherNames: { hi: ['चील'] } });
  expect(species?.modelLabelledLanguages).not.toContain('hi');
});

test('a model-labelled name never replaces a sourced one', async () => {
  await loadFiles({
    species: [buildRow('Testus primus')],
    vernacular_names: ['Testus primus,hi,पहला,wikidata,true'],
    vernacular_names_model_labelled: ['Testus primus,hi,दूसरा', 'Testus primus,ta,முதல்'],
  });

  expect(await getSpecies('testus-primus')).toMatchObject({
    localNames: { hi: 'पहला', ta: 'முதல்' },
    modelLabelledLanguages: ['ta'],
  });
});

test('the seed list never overwrites the catalogue', async () => {
  await loadFiles({
    species: [buildRow('Pavo cristatus', 'NT')],
    vernacular_names: ['Pavo cristatus,en,Blue Peafowl,soib,true'],
  });
  const expectedSpecies = await getSpecies('pavo-cristatus');

  await loadSeedSpecies(database);

  expect(await getSpecies('pavo-cristatus')).toEqual(expectedSpecies);
  expect(expectedSpecies?.status).toBe('NT');
});

test('both lists of sensitive species set the mark and leave the sourced category', async () => {
  await loadFiles({
    species: [buildRow('Testus splitus'), buildRow('Testus localis')],
    sensitive_species: ['Testus splitus'],
    threatened_model_labelled: ['Testus localis,animal,birds,CR,Testidae'],
  });

  expect(await getSpecies('testus-splitus')).toMatchObject({ status: 'LC', isSensitive: true });
  expect(await getSpecies('testus-localis')).toMatchObject({ status: 'LC', isSensitive: true });
});

test('a traded seed species stays sensitive though the catalogue does not mark it', async () => {
  await loadFiles({ species: [buildRow('Eryx johnii', 'NT')] });
  expect(await getSpecies('eryx-johnii')).toMatchObject({ source: 'soib', isSensitive: true });
});

test('a reload keeps the fields that a curator has set and updates the others', async () => {
  await database.query(`
    UPDATE species SET status = 'EN', curator_fields = '{status,names:hi}' WHERE id = 'upupa-epops';
    DELETE FROM species_names WHERE species_id = 'upupa-epops' AND language = 'hi'`);

  await loadFiles({
    species: [buildRow('Upupa epops')],
    vernacular_names: ['Upupa epops,hi,हुदहुद,wikidata,true', 'Upupa epops,en,Hoopoe,soib,true'],
  });
  await loadSeedSpecies(database);

  const species = await getSpecies('upupa-epops');
  expect(species).toMatchObject({ status: 'EN', family: 'Testidae', localNames: { en: 'Hoopoe' } });
  expect(species?.localNames.hi).toBeUndefined();
});

test('a renamed species keeps its id, also when the seed list is loaded again', async () => {
  await loadFiles({
    species: [buildRow('Alexandrinus krameri')],
    synonyms: ['Psittacula krameri,Alexandrinus krameri,soib'],
  });
  await loadSeedSpecies(database);

  expect((await getSpecies('psittacula-krameri'))?.scientificName).toBe('Alexandrinus krameri');
  expect(await getSpecies('alexandrinus-krameri')).toBeUndefined();
});

test('a name that its source has withdrawn is removed', async () => {
  const species = [buildRow('Testus tertius')];
  await loadFiles({ species, vernacular_names: ['Testus tertius,en,Wrong,soib,true'] });
  await loadFiles({ species, vernacular_names: ['Testus tertius,en,Right,soib,true'] });

  expect(await getSpecies('testus-tertius')).toMatchObject({ localNames: { en: 'Right' } });
  expect((await getSpecies('testus-tertius'))?.otherNames).toEqual({});
});

describe('a bad file is refused with its name and row', () => {
  const validRow = buildRow('Testus validus');

  test.each<[string, SpeciesFiles, RegExp]>([
    [
      'an unknown category',
      { species: [validRow, '', buildRow('Testus malus', 'XX')] },
      /species\.csv, row 4: column iucn_status.*"XX"/,
    ],
    [
      'a repeated species',
      { species: [validRow, validRow] },
      /species\.csv, row 3: Testus validus is already in row 2/,
    ],
    [
      'a short row',
      { species: ['Testus brevis,animal'] },
      /species\.csv, row 2: column group is missing/,
    ],
    ['an open quote', { species: [validRow, '"Testus'] }, /species\.csv, row 3/],
    [
      'a name of an unlisted species',
      { species: [validRow], vernacular_names: ['Testus absens,en,Absent,soib,true'] },
      /vernacular_names\.csv, row 2: Testus absens is not in species\.csv/,
    ],
    ['a missing species.csv', {}, /species\.csv cannot be read/],
  ])('%s', async (_description, files, expectedMessage) => {
    await expect(loadFiles(files)).rejects.toThrow(expectedMessage);
    expect(await getSpecies('testus-validus')).toBeUndefined();
  });
});
