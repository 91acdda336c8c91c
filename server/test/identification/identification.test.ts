import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getIndiaDay } from '../../src/lib/dates.js';
import { listSuggestions, postSuggestion } from '../factories/moderation.js';
import {
  COMMON_SPECIES_ID,
  EXACT_POSITION,
  putObservation,
  ROUNDED_POSITION,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import { uploadPhoto } from '../factories/photos.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const UNIDENTIFIED = { speciesId: null, freeTextName: 'Brown animal' };
const LATER_TIME = '2024-07-16T00:00:00.000Z';

const context = await createTestContext();
const { database, visitor, clock } = context;
const owner = await context.createUser({ displayName: 'Asha' });
const contributor = await context.createUser({ displayName: 'Ravi' });
const curator = await context.createUser({ role: 'curator' });

async function acceptSpecies(acceptor: ApiClient, observationId: string, speciesId: string) {
  const suggestionId = await postSuggestion(contributor, observationId, speciesId);
  await acceptor.post(`/suggestions/${suggestionId}/accept`).expect(204);
  return suggestionId;
}

async function getBody(viewer: ApiClient, url: string): Promise<unknown> {
  return (await viewer.get(url).expect(200)).body;
}

beforeEach(() => database.query('DELETE FROM observations'));

describe('the list of unidentified records', () => {
  it('holds shared records without a species, rounded, with their suggestion count', async () => {
    await putObservation(owner);
    await putObservation(contributor, { ...UNIDENTIFIED, sharing: 'private' });
    const { id } = await putObservation(owner, UNIDENTIFIED);
    await postSuggestion(contributor, id, COMMON_SPECIES_ID);

    expect(await getBody(contributor, '/observations/unidentified')).toMatchObject({
      items: [{ observation: { id, ...ROUNDED_POSITION }, suggestionCount: 1 }],
    });
  });

  it('can leave out records without a photo', async () => {
    await putObservation(owner, UNIDENTIFIED);
    const photoKeys = [await uploadPhoto(owner)];
    const { id } = await putObservation(owner, { ...UNIDENTIFIED, photoKeys });

    expect(await getBody(visitor, '/observations/unidentified?photos=required')).toMatchObject({
      items: [{ observation: { id } }],
    });
  });
});

describe('suggestions', () => {
  it('lists a repeated suggestion once, with its author and only its day', async () => {
    const { id } = await putObservation(owner, UNIDENTIFIED);

    await postSuggestion(contributor, id, COMMON_SPECIES_ID, 'Yellow bill');
    await postSuggestion(contributor, id, COMMON_SPECIES_ID, 'Yellow bill');

    expect(await listSuggestions(visitor, id)).toMatchObject([
      { authorName: 'Ravi', note: 'Yellow bill', day: getIndiaDay(clock.now()) },
    ]);
  });

  it("withholds the name and note of an obscured record's owner", async () => {
    const { id } = await putObservation(owner, UNIDENTIFIED);

    await postSuggestion(owner, id, THREATENED_SPECIES_ID, 'I saw it at 7 by the culvert');

    expect(await listSuggestions(curator, id)).toMatchObject([{ authorName: null, note: '' }]);
  });

  it('refuses a species that is not in the catalogue', async () => {
    const { id } = await putObservation(owner, UNIDENTIFIED);

    await contributor
      .post(`/observations/${id}/suggestions`)
      .send({ speciesId: 'no-such-species' })
      .expect(422);
  });

  it('keeps the history of every acceptance', async () => {
    const { id } = await putObservation(owner, UNIDENTIFIED);
    await acceptSpecies(owner, id, COMMON_SPECIES_ID);
    await acceptSpecies(owner, id, COMMON_SPECIES_ID);
    await acceptSpecies(curator, id, THREATENED_SPECIES_ID);

    expect(await listSuggestions(visitor, id)).toMatchObject([
      { acceptances: [{ role: 'owner', replacedScientificName: null }] },
      { acceptances: [{ role: 'curator', replacedScientificName: 'Acridotheres tristis' }] },
    ]);
  });
});

describe('accepting', () => {
  it.each([
    ['the owner', owner, EXACT_POSITION],
    ['a curator', curator, ROUNDED_POSITION],
  ])('a common species as %s sets the public position', async (_role, acceptor, position) => {
    const { id } = await putObservation(owner, UNIDENTIFIED);

    await acceptSpecies(acceptor, id, COMMON_SPECIES_ID);

    expect(await getBody(visitor, `/observations/${id}`)).toMatchObject({
      speciesId: COMMON_SPECIES_ID,
      ...position,
    });
  });

  it('a threatened species obscures an exact record', async () => {
    const { id } = await putObservation(owner);

    await acceptSpecies(curator, id, THREATENED_SPECIES_ID);

    expect(await getBody(visitor, `/observations/${id}`)).toMatchObject(ROUNDED_POSITION);
  });

  it('alerts those who follow the species', async () => {
    const subscriber = await context.createUser();
    const rule = { kind: 'species', speciesId: 'pavo-cristatus' };
    await subscriber.put(`/alerts/${randomUUID()}`).send(rule).expect(200);
    const { id } = await putObservation(owner, UNIDENTIFIED);
    await context.runJobs();

    await acceptSpecies(owner, id, rule.speciesId);
    await context.runJobs();

    expect((await subscriber.get('/notifications')).text).toContain(id);
  });

  it("reaches the owner's change feed", async () => {
    const { id, changeVersion } = await putObservation(owner, UNIDENTIFIED);

    await acceptSpecies(curator, id, COMMON_SPECIES_ID);

    expect(await getBody(owner, `/changes?since=${changeVersion}`)).toMatchObject({
      items: [{ record: { speciesId: COMMON_SPECIES_ID, identificationCount: 1 } }],
    });
  });
});

describe("the owner's next edit", () => {
  it('of an older copy is applied, but keeps the accepted species and its blur', async () => {
    const { id } = await putObservation(owner, UNIDENTIFIED);
    await acceptSpecies(curator, id, COMMON_SPECIES_ID);

    const edit = { ...UNIDENTIFIED, id, count: 4, updatedAt: LATER_TIME };

    expect(await putObservation(owner, edit)).toMatchObject({
      count: 4,
      speciesId: COMMON_SPECIES_ID,
      isObscured: true,
    });
  });

  it('of an older copy can still choose a third species', async () => {
    const { id } = await putObservation(owner, UNIDENTIFIED);
    await acceptSpecies(curator, id, COMMON_SPECIES_ID);

    const edit = { id, speciesId: 'pavo-cristatus', updatedAt: LATER_TIME };

    expect((await putObservation(owner, edit)).speciesId).toBe('pavo-cristatus');
  });

  it('of the current copy can restore the replaced species', async () => {
    const { id } = await putObservation(owner);
    await acceptSpecies(curator, id, THREATENED_SPECIES_ID);

    const edit = { id, identificationCount: 1, updatedAt: LATER_TIME };

    expect((await putObservation(owner, edit)).speciesId).toBe(COMMON_SPECIES_ID);
  });
});
