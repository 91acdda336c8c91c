import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { nameMatchSchema, speciesPageSchema } from '../../src/features/species/schemas.js';
import { createTestContext } from '../support/testContext.js';

const { database, visitor } = await createTestContext();
await database.query(`
  INSERT INTO species_synonyms VALUES ('Acacia nilotica', 'vachellia-nilotica', 'wcvp')`);

describe('GET /species', () => {
  async function getPage(query: Record<string, unknown>) {
    return speciesPageSchema.parse((await visitor.get('/species').query(query).expect(200)).body);
  }

  test.each([
    ['tiger', 'panthera-tigris'],
    ['बाघ', 'panthera-tigris'],
    ['azadir', 'azadirachta-indica'],
    ['russells vip', 'daboia-russelii'],
    ['acacia nilotica', 'vachellia-nilotica'],
  ])('"%s" finds %s first', async (q, expectedId) => {
    expect((await getPage({ q })).items[0]?.id).toBe(expectedId);
  });

  test.each(['%', '_', "'; --", '\\'])('"%s" is text, and matches nothing', async (q) => {
    expect((await getPage({ q })).items).toEqual([]);
  });

  test('the pages of a group hold each of its species once', async () => {
    const { items: expectedItems } = await getPage({ group: 'fungi' });
    const firstPage = await getPage({ group: 'fungi', limit: 4 });
    const lastPage = await getPage({ group: 'fungi', limit: 4, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toEqual(expectedItems);
    expect(lastPage.nextCursor).toBeNull();
    expect(new Set(expectedItems.map((species) => species.group))).toEqual(new Set(['fungi']));
  });

  test.each([{ cursor: 'x' }, { group: 'dragons' }, { q: 'a\0' }])(
    '%j is refused',
    async (query) => {
      await visitor.get('/species').query(query).expect(400);
    },
  );
});

describe('POST /species/matches', () => {
  async function matchNames(names: string[]) {
    const response = await visitor.post('/species/matches').send({ names }).expect(200);
    const { items } = z.object({ items: z.array(nameMatchSchema) }).parse(response.body);
    return items.map(({ outcome, candidates }) => [outcome, ...candidates.map(({ id }) => id)]);
  }

  test.each([
    ['Macaca silenus (Linnaeus, 1758)', 'macaca-silenus'],
    ['Panthera tigris tigris', 'panthera-tigris'],
    ['Holothuria (Metriatyla) scabra', 'holothuria-scabra'],
    ['Acacia nilotica (L.) Delile', 'vachellia-nilotica'],
    ['red vented  BULBUL', 'pycnonotus-cafer'],
    ['നീർക്കോലി', 'fowlea-piscator'],
    ['मोर', 'pavo-cristatus'],
  ])('"%s" matches %s', async (name, expectedId) => {
    expect(await matchNames([name])).toEqual([['matched', expectedId]]);
  });

  test('a local name of two species is ambiguous and lists both', async () => {
    await database.query(`
      INSERT INTO species_names (species_id, language, name, source)
      VALUES ('gyps-bengalensis', 'hi', 'गिद्ध', 'curator')`);
    expect(await matchNames(['गिद्ध'])).toEqual([['ambiguous', 'gyps-bengalensis', 'gyps-indicus']]);
  });

  test('a scientific name wins over the same text as a local name', async () => {
    await database.query(`
      INSERT INTO species_names (species_id, language, name, source)
      VALUES ('panthera-leo', 'en', 'Panthera pardus', 'curator')`);
    expect(await matchNames(['Panthera pardus'])).toEqual([['matched', 'panthera-pardus']]);
  });

  test('results follow the input, with repeats and unmatched names', async () => {
    expect(await matchNames(['Neem', 'Corvus sp.', '', 'Panthera', 'Neem'])).toEqual([
      ['matched', 'azadirachta-indica'],
      ['unmatched'],
      ['unmatched'],
      ['unmatched'],
      ['matched', 'azadirachta-indica'],
    ]);
  });

  test('more than 5,000 names are refused', async () => {
    const names = Array.from({ length: 5001 }, () => 'Neem');
    await visitor.post('/species/matches').send({ names }).expect(400);
  });
});
