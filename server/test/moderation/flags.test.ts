import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { observationSchema } from '../../src/features/observations/schemas.js';
import { limits } from '../../src/limits.js';
import { putAnnotation } from '../factories/annotations.js';
import { findReview, openReview, postFlag } from '../factories/moderation.js';
import { putObservation } from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import type { ApiClient } from '../support/apiClient.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser();
const curator = await context.createUser({ role: 'curator' });
const firstUser = await context.createUser();
const secondUser = await context.createUser();
const thirdUser = await context.createUser();

async function getStatus(id: string) {
  return observationSchema.parse((await owner.get(`/observations/${id}`)).body).status;
}

describe('the threshold', () => {
  it.each<[string, ApiClient[], string]>([
    ['two accounts', [firstUser, secondUser], 'synced'],
    ['three accounts', [firstUser, secondUser, thirdUser], 'flagged'],
    ['one account three times', [firstUser, firstUser, firstUser], 'synced'],
    ['one curator', [curator], 'flagged'],
    ['two visitors and an account', [visitor, visitor, firstUser], 'synced'],
    ['a visitor and two accounts', [visitor, firstUser, secondUser], 'flagged'],
  ])('sets the status after flags by %s', async (_authors, authors, expectedStatus) => {
    const { id } = await putObservation(owner);

    for (const [index, author] of authors.entries()) {
      await postFlag(author, id, { reason: `Reason ${index}` }).expect(204);
    }

    expect(await getStatus(id)).toBe(expectedStatus);
  });

  it('counts three concurrent flags', async () => {
    const { id } = await putObservation(owner);

    await Promise.all(
      [firstUser, secondUser, thirdUser].map((author) => postFlag(author, id).expect(204)),
    );

    expect(await getStatus(id)).toBe('flagged');
  });

  it('starts again from zero after an approval', async () => {
    const { id } = await putObservation(owner);
    await postFlag(firstUser, id);
    await postFlag(secondUser, id);
    await curator
      .post(`/reviews/${await openReview(curator, id)}/decisions`)
      .send({ action: 'approve' });

    await postFlag(thirdUser, id).expect(204);

    expect(await getStatus(id)).toBe('synced');
  });

  it('ignores a retry that arrives after the approval', async () => {
    const { id } = await putObservation(owner);
    const flagId = randomUUID();
    await postFlag(curator, id, { flagId });
    await curator
      .post(`/reviews/${await openReview(curator, id)}/decisions`)
      .send({ action: 'approve' });

    await postFlag(curator, id, { flagId }).expect(204);

    expect(await getStatus(id)).toBe('synced');
  });
});

describe('what can be flagged', () => {
  it('queues an open annotation', async () => {
    const { id } = await putAnnotation(owner, { sharing: 'open' });

    await postFlag(curator, id).expect(204);

    expect((await findReview(curator, id))?.record).toMatchObject({
      annotation: { status: 'flagged' },
    });
  });

  it('queues an annotation that shares its id with an observation', async () => {
    const { id } = await putObservation(owner);
    await putAnnotation(owner, { id, sharing: 'open' });

    await postFlag(curator, id).expect(204);

    expect((await visitor.get(`/annotations/${id}`)).body).toMatchObject({ status: 'flagged' });
  });

  it("accepts a project's observation only from its members", async () => {
    const projectId = await insertProject(database, owner, [firstUser]);
    const { id } = await putObservation(owner, { sharing: 'project', projectId });

    await postFlag(firstUser, id).expect(204);
    await postFlag(secondUser, id).expect(404);
  });

  it('answers 404 for a private record, as for an unknown id', async () => {
    const observation = await putObservation(owner, { sharing: 'private' });
    const annotation = await putAnnotation(owner);

    for (const id of [observation.id, annotation.id, randomUUID()]) {
      await postFlag(curator, id).expect(404);
    }
  });
});

describe('input', () => {
  it.each([' ', 'x'.repeat(501), 'a\0b'])('refuses an invalid reason (%#)', async (reason) => {
    const { id } = await putObservation(owner);

    await postFlag(firstUser, id, { reason }).expect(400);
  });

  it("limits an account's flags per hour", async () => {
    const author = await context.createUser();
    for (let count = 0; count < limits.flagsPerHour; count++) {
      await postFlag(author, randomUUID()).expect(404);
    }

    await postFlag(author, randomUUID()).expect(429);
  });
});
