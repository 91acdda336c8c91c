import { describe, expect, test } from 'vitest';
import type { SpeciesChange } from '../../src/features/curation/species/schemas.js';
import { loadSeedSpecies } from '../../src/features/species/loadSeedSpecies.js';
import { findSpecies } from '../../src/features/species/queries.js';
import { catalogueManifestSchema, speciesSchema } from '../../src/features/species/schemas.js';
import { EXACT_POSITION, putObservation, ROUNDED_POSITION } from '../factories/observations.js';
import { loadSpeciesFiles } from '../species/referenceFiles.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { visitor, database } = context;
const curator = await context.createUser({ role: 'curator' });
const owner = await context.createUser();

function postSpecies(scientificName: string, fields: SpeciesChange = {}) {
  return curator
    .post('/species')
    .send({ scientificName, kingdom: 'animal', group: 'birds', ...fields });
}

async function addSpecies(scientificName: string, fields?: SpeciesChange) {
  return speciesSchema.parse((await postSpecies(scientificName, fields).expect(200)).body);
}

function editSpecies(id: string, change: SpeciesChange) {
  return curator.patch(`/species/${id}`).send(change).expect(200);
}

async function getObservation(id: string): Promise<unknown> {
  return (await visitor.get(`/observations/${id}`)).body;
}

async function getCatalogueVersion() {
  return catalogueManifestSchema.parse((await visitor.get('/species/catalogue')).body).version;
}

test('an added species is found by its local name', async () => {
  await addSpecies('Testus novus', { status: 'EN', localNames: { ta: 'புதுப்பறவை' } });

  const response = await visitor.get('/species').query({ q: 'புதுப்பறவை' });

  expect(response.body).toMatchObject({ items: [{ id: 'testus-novus', status: 'EN' }] });
});

test('a name that is in the catalogue is refused', async () => {
  await postSpecies('Panthera tigris').expect(409);
  await curator
    .patch('/species/pavo-cristatus')
    .send({ scientificName: 'Panthera tigris' })
    .expect(409);
});

test('a name with an author is refused', () => postSpecies('Testus novus Gray, 1830').expect(400));

test('an unknown species is not found', () =>
  curator.patch('/species/no-such').send({}).expect(404));

test('an edit leaves the other fields alone', async () => {
  const species = await addSpecies('Testus stabilis', {
    isSensitive: true,
    localNames: { en: 'Stable' },
  });

  const response = await editSpecies(species.id, { family: 'Testidae' });

  expect(response.body).toEqual({ ...species, family: 'Testidae' });
});

test('null removes a local name', async () => {
  const { id } = await addSpecies('Testus anonymus', { localNames: { en: 'Wrong', hi: 'सही' } });

  await editSpecies(id, { localNames: { en: null } });

  expect((await findSpecies(database, id))?.localNames).toEqual({ hi: 'सही' });
});

test('a renamed species keeps its id, and its former name as a synonym', async () => {
  const { id } = await addSpecies('Testus vetus');

  await editSpecies(id, { scientificName: 'Neotestus vetus' });

  expect(await findSpecies(database, id)).toMatchObject({
    scientificName: 'Neotestus vetus',
    synonyms: ['Testus vetus'],
  });
});

test('an edit renews the catalogue version that phones compare', async () => {
  const previousVersion = await getCatalogueVersion();

  await editSpecies('pavo-cristatus', { localNames: { hi: 'मयूर पक्षी' } });

  expect(await getCatalogueVersion()).not.toBe(previousVersion);
});

describe('existing records', () => {
  test.each<[string, SpeciesChange]>([
    ['Testus mercatus', { isSensitive: true }],
    ['Testus rarus', { status: 'VU' }],
  ])('of %s are obscured at once by %o', async (scientificName, change) => {
    const { id: speciesId } = await addSpecies(scientificName);
    const { id } = await putObservation(owner, { speciesId });
    expect(await getObservation(id)).toMatchObject(EXACT_POSITION);

    await editSpecies(speciesId, change);

    expect(await getObservation(id)).toMatchObject({ ...ROUNDED_POSITION, isObscured: true });
  });

  test('stay obscured when the protection is removed', async () => {
    const { id: speciesId } = await addSpecies('Testus salvus', { isSensitive: true });
    const { id } = await putObservation(owner, { speciesId });

    await editSpecies(speciesId, { isSensitive: false });

    expect(await getObservation(id)).toMatchObject(ROUNDED_POSITION);
  });
});

describe('a later load', () => {
  test("keeps each of a curator's edits", async () => {
    const change = { family: 'Editidae', status: 'EN', isSensitive: false } as const;
    await editSpecies('eryx-johnii', { ...change, localNames: { en: 'Edited boa' } });

    await loadSeedSpecies(database);
    await loadSpeciesFiles(database, {
      species: ['Eryx johnii,animal,reptiles,Boidae,NT,gard,iucn'],
      vernacular_names: ['Eryx johnii,en,Red sand boa,iucn,true'],
      sensitive_species: ['Eryx johnii'],
    });

    expect(await findSpecies(database, 'eryx-johnii')).toMatchObject({
      ...change,
      localNames: { en: 'Edited boa' },
    });
  });

  test('does not add a renamed seed species again', async () => {
    await editSpecies('milvus-migrans', { scientificName: 'Neomilvus migrans' });

    await loadSeedSpecies(database);

    const response = await visitor.get('/species').query({ q: 'Milvus migrans' });
    expect(response.body).toMatchObject({ items: [{ scientificName: 'Neomilvus migrans' }] });
  });

  test('still protects a species whose category no curator has set', async () => {
    const { id } = await addSpecies('Testus ignotus', { status: 'NE', isSensitive: false });

    await loadSpeciesFiles(database, {
      species: ['Testus ignotus,animal,birds,Testidae,CR,soib,iucn'],
      sensitive_species: ['Testus ignotus'],
    });

    expect(await findSpecies(database, id)).toMatchObject({ status: 'CR', isSensitive: true });
  });
});
