import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildObservation,
  COMMON_SPECIES_ID,
  putObservation,
  type ObservationBody,
} from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import { TEST_START_TIME } from '../support/fakes.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const owner = await context.createUser();
const otherUser = await context.createUser();

function sendObservation(overrides: Partial<ObservationBody>) {
  return owner.put(`/observations/${randomUUID()}`).send(buildObservation(overrides));
}

beforeEach(() => context.clock.set(TEST_START_TIME));

describe('access', () => {
  it('requires an account', async () => {
    await context.visitor.put(`/observations/${randomUUID()}`).send(buildObservation()).expect(401);
  });

  it.each([
    ['open', 403],
    ['private', 404],
  ] as const)("answers a write to another's %s record with %i", async (sharing, expectedStatus) => {
    const { id } = await putObservation(owner, { sharing });

    await otherUser.put(`/observations/${id}`).send(buildObservation()).expect(expectedStatus);
    await otherUser.delete(`/observations/${id}`).expect(expectedStatus);
  });
});

describe('fields', () => {
  it("accepts the specification's Observation, and derives the server's fields", async () => {
    const id = randomUUID();
    const { body } = await owner.put(`/observations/${id}`).send({
      ...buildObservation(),
      ...{ id, userId: otherUser.id, season: 'winter', status: 'hidden', source: 'import' },
      ...{ projectId: null, freeTextName: null, localKnowledge: null, deleted: false },
    });

    expect(body).toMatchObject({
      userId: owner.id,
      season: 'monsoon',
      status: 'synced',
      source: 'field',
      licence: 'CC-BY-4.0',
    });
  });

  it('returns text, position and life stage unchanged', async () => {
    const fields = {
      freeTextName: 'നീർക്കോലി',
      notes: "जिला'); DROP TABLE observations; --",
      lifeStage: 'nesting',
      lat: -10.33971234,
      lng: -76.97012345,
    } as const;

    expect(await putObservation(owner, fields)).toMatchObject(fields);
  });

  it('embeds the species, for a phone that lacks it', async () => {
    expect((await putObservation(owner)).species).toMatchObject({
      id: COMMON_SPECIES_ID,
      scientificName: 'Acridotheres tristis',
      group: 'birds',
      localNames: { en: expect.stringMatching(/myna/i) },
    });
  });

  it.each<[string, Partial<ObservationBody>]>([
    ['count', { count: 0 }],
    ['count', { count: 100_001 }],
    ['lat', { lat: 91 }],
    ['lat', { lat: 0, lng: 0 }],
    ['speciesId', { speciesId: null, freeTextName: '  ' }],
    ['notes', { notes: 'x'.repeat(2001) }],
    ['photoKeys', { photoKeys: Array.from({ length: 6 }, () => randomUUID()) }],
    ['observedAt', { observedAt: '1899-12-31T12:00:00+05:30' }],
    ['observedAt', { observedAt: '2024-02-30T12:00:00+05:30' }],
    ['updatedAt', { updatedAt: '0000-01-01T00:00:00Z' }],
  ])('names an invalid %s (case %#)', async (field, overrides) => {
    const { body } = await sendObservation(overrides).expect(400);

    expect(body.errors).toContainEqual({ field, message: expect.any(String) });
  });

  it('refuses a species that is not in the catalogue', async () => {
    expect((await sendObservation({ speciesId: 'no-such' })).body.code).toBe('unknown_species');
  });
});

describe('dates', () => {
  it('accepts this morning in India while it is yesterday in UTC', async () => {
    const observedAt = '2024-07-15T05:00:00+05:30';
    context.clock.set(observedAt);

    expect((await putObservation(owner, { observedAt })).observedOn).toBe('2024-07-15');
  });

  it.each([
    ['2024-07-15', undefined],
    ['2024-07-16', 'date_in_future'],
  ])('answers the date-only %s at 05:00 on 15 July with %s', async (day, expectedProblem) => {
    context.clock.set('2024-07-15T05:00:00+05:30');
    const { body } = await sendObservation({
      observedAt: `${day}T12:00:00+05:30`,
      isDateOnly: true,
    });

    expect(body.code).toBe(expectedProblem);
  });

  it('allows five minutes of clock skew and no more', async () => {
    await sendObservation({ observedAt: '2024-07-20T12:05:00+05:30' }).expect(200);
    await sendObservation({ observedAt: '2024-07-20T12:05:01+05:30' }).expect(400);
  });

  it('accepts the first moment of 1900', async () => {
    const observedAt = '1900-01-01T00:00:00+05:30';

    expect((await putObservation(owner, { observedAt })).observedOn).toBe('1900-01-01');
  });

  it('takes the season from the day in India', async () => {
    const observation = await putObservation(owner, { observedAt: '2024-05-31T19:00:00Z' });

    expect(observation.season).toBe('monsoon');
  });
});

describe('projects', () => {
  it('keeps a record for a project that its owner has left, as private', async () => {
    const projectId = await insertProject(context.database, otherUser);
    const observation = await putObservation(owner, { projectId, sharing: 'project' });

    expect(observation).toMatchObject({ sharing: 'private', projectId: null });
  });

  it('lists only the projects of which the caller is a member', async () => {
    const member = await context.createUser();
    const id = await insertProject(context.database, otherUser, [member]);
    await insertProject(context.database, otherUser);

    expect((await member.get('/projects')).body.items).toMatchObject([{ id }]);
  });
});
