import { beforeEach, describe, expect, it } from 'vitest';
import { changePageSchema } from '../../src/features/changes/schemas.js';
import { reviewPageSchema, type ReviewAction } from '../../src/features/moderation/schemas.js';
import { putAnnotation } from '../factories/annotations.js';
import { findReview, openReview, postFlag } from '../factories/moderation.js';
import {
  putObservation,
  ROUNDED_POSITION,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import { uploadPhoto } from '../factories/photos.js';
import { insertProject } from '../factories/projects.js';
import { createTestContext } from '../support/testContext.js';

const LATER_TIME = '2024-07-16T00:00:00.000Z';

const context = await createTestContext();
const { database, visitor } = context;
const owner = await context.createUser({ displayName: 'Asha' });
const member = await context.createUser();
const curator = await context.createUser({ role: 'curator', displayName: 'Meera' });

function postDecision(reviewId: string, action: ReviewAction, message?: string) {
  return curator.post(`/reviews/${reviewId}/decisions`).send({ action, message });
}

async function createFlaggedObservation(overrides: Parameters<typeof putObservation>[1] = {}) {
  const { id, changeVersion } = await putObservation(owner, overrides);
  return { id, changeVersion, reviewId: await openReview(curator, id) };
}

beforeEach(() => database.query('DELETE FROM observations; DELETE FROM annotations'));

describe('the queue', () => {
  it('shows an obscured record at its public values', async () => {
    const { id } = await createFlaggedObservation({
      speciesId: THREATENED_SPECIES_ID,
      notes: 'By the second culvert',
    });

    expect((await findReview(curator, id))?.record).toMatchObject({
      observation: { ...ROUNDED_POSITION, notes: null, observerName: null, isDateOnly: true },
    });
  });

  it('lists the reasons without their authors', async () => {
    const { id } = await createFlaggedObservation();
    await postFlag(member, id, { reason: 'wrong_place', note: 'This is in the sea' });
    await postFlag(visitor, id, { reason: 'Copied photo' });

    expect((await findReview(curator, id))?.flags).toEqual([
      { role: 'curator', reason: 'wrong_species', note: '' },
      { role: 'contributor', reason: 'wrong_place', note: 'This is in the sea' },
      { role: 'visitor', reason: 'Copied photo', note: '' },
    ]);
  });

  it('pages from the record that has waited longest', async () => {
    const older = await createFlaggedObservation();
    const newer = await createFlaggedObservation();

    const firstPage = reviewPageSchema.parse((await curator.get('/reviews?limit=1')).body);
    const response = await curator.get(`/reviews?limit=1&cursor=${firstPage.nextCursor}`);

    expect(firstPage).toMatchObject({ items: [{ id: older.reviewId }], counts: { pending: 2 } });
    expect(response.body).toMatchObject({ items: [{ id: newer.reviewId }], nextCursor: null });
  });

  it("withholds another project's record from the curator", async () => {
    const projectId = await insertProject(database, owner);
    const { id, reviewId } = await createFlaggedObservation();

    await putObservation(owner, { id, sharing: 'project', projectId, updatedAt: LATER_TIME });

    expect((await curator.get('/reviews')).body).toMatchObject({
      items: [],
      counts: { pending: 0 },
    });
    await postDecision(reviewId, 'approve').expect(404);
  });
});

describe('hiding', () => {
  it('removes the record and its photo for everyone but the owner and the reviewer', async () => {
    const photoKey = await uploadPhoto(owner);
    const { id, reviewId } = await createFlaggedObservation({ photoKeys: [photoKey] });

    await postDecision(reviewId, 'hide', 'Not your photo').expect(204);

    await visitor.get(`/observations/${id}`).expect(404);
    await member.get(`/media/${photoKey}`).expect(404);
    await curator.get(`/media/${photoKey}`).expect(200);
    await owner.get(`/observations/${id}`).expect(200);
  });

  it('sends the owner the reason through the change feed, and nothing about the flags', async () => {
    const { reviewId, changeVersion } = await createFlaggedObservation();

    await postDecision(reviewId, 'hide', 'Not your photo');

    const response = await owner.get(`/changes?since=${changeVersion}`);
    const [change] = changePageSchema.parse(response.body).items;
    expect(change?.record?.review).toEqual({ state: 'hidden', message: 'Not your photo' });
    expect(response.text).not.toContain(curator.id);
  });

  it('survives an edit', async () => {
    const { id, reviewId } = await createFlaggedObservation();
    await postDecision(reviewId, 'hide', 'Not your photo');

    const edited = await putObservation(owner, { id, count: 2, updatedAt: LATER_TIME });

    expect(edited).toMatchObject({ count: 2, status: 'hidden' });
  });

  it('can be undone, which returns the record to the queue with its flags', async () => {
    const { id, reviewId } = await createFlaggedObservation();
    await postDecision(reviewId, 'hide', 'Not your photo');

    await postDecision(reviewId, 'unhide').expect(204);

    await visitor.get(`/observations/${id}`).expect(200);
    expect((await findReview(curator, id))?.flags).toHaveLength(1);
  });

  it('applies to an annotation', async () => {
    const { id } = await putAnnotation(owner, { sharing: 'open' });

    await postDecision(await openReview(curator, id), 'hide', 'Advertisement').expect(204);

    await visitor.get(`/annotations/${id}`).expect(404);
  });

  it('applies to the record of a deleted account', async () => {
    const { id, reviewId } = await createFlaggedObservation();
    await database.query('UPDATE observations SET user_id = NULL');

    await postDecision(reviewId, 'hide', 'Not a wild animal').expect(204);

    await visitor.get(`/observations/${id}`).expect(404);
  });
});

describe('requesting an edit', () => {
  it('takes the record out of the pending queue', async () => {
    const { id, reviewId } = await createFlaggedObservation();

    await postDecision(reviewId, 'request_edit', 'Check the count').expect(204);

    expect(await findReview(curator, id)).toBeUndefined();
    expect(await findReview(curator, id, 'edit_requested')).toBeDefined();
  });

  it.each([
    ['observation', putObservation],
    ['annotation', putAnnotation],
  ] as const)('returns an edited %s to the queue', async (_kind, putRecord) => {
    const { id } = await putRecord(owner, { sharing: 'open' });
    await postDecision(await openReview(curator, id), 'request_edit', 'Check the position');

    await putRecord(owner, { id, sharing: 'open', updatedAt: LATER_TIME });

    expect((await findReview(curator, id))?.state).toBe('edited');
  });
});

describe('decisions', () => {
  it.each(['hide', 'request_edit'] as const)('requires a message for %s', async (action) => {
    const { reviewId } = await createFlaggedObservation();

    await postDecision(reviewId, action).expect(400);
  });

  it('refuses to approve a record that another curator has just hidden', async () => {
    const { reviewId } = await createFlaggedObservation();
    await postDecision(reviewId, 'hide', 'Not your photo');

    await postDecision(reviewId, 'approve').expect(409);
  });

  it('logs each action once, although it is repeated', async () => {
    const { id, reviewId } = await createFlaggedObservation();
    await postDecision(reviewId, 'request_edit', 'Check the count');
    await postDecision(reviewId, 'hide', 'No answer');
    await postDecision(reviewId, 'hide', 'No answer').expect(204);

    expect((await findReview(curator, id, 'hidden'))?.actions).toMatchObject([
      { action: 'request_edit', message: 'Check the count', curatorName: 'Meera' },
      { action: 'hide', message: 'No answer', curatorName: 'Meera' },
    ]);
  });

  it('keeps the log when the owner deletes the record', async () => {
    const { id, reviewId } = await createFlaggedObservation();
    await postDecision(reviewId, 'approve');

    await owner.delete(`/observations/${id}`).expect(204);

    const log = await database.query('SELECT action FROM moderation_actions WHERE record_id = $1', [
      id,
    ]);
    expect(log.rows).toEqual([{ action: 'approve' }]);
  });
});
