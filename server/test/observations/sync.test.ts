import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { changePageSchema } from '../../src/features/changes/schemas.js';
import { insertObservations } from '../../src/features/observations/bulkInsert.js';
import { MINUTE_MS } from '../../src/lib/dates.js';
import { buildObservation, EXACT_POSITION, putObservation } from '../factories/observations.js';
import { createTestContext, type TestUser } from '../support/testContext.js';

const EARLIER_TIME = '2024-07-16T00:00:00.000Z';
const LATER_TIME = '2024-07-17T00:00:00.000Z';
const FUTURE_TIME = '2030-01-01T00:00:00.000Z';

const context = await createTestContext();
const { clock, database } = context;
let owner: TestUser;

beforeEach(async () => {
  owner = await context.createUser();
});

async function getChanges(query = {}) {
  return changePageSchema.parse((await owner.get('/changes').query(query)).body);
}

describe('last writer wins', () => {
  it('applies a later edit', async () => {
    const { id } = await putObservation(owner, { updatedAt: EARLIER_TIME });

    expect((await putObservation(owner, { id, count: 4, updatedAt: LATER_TIME })).count).toBe(4);
  });

  it('tells the author of an earlier edit that it lost', async () => {
    const { id } = await putObservation(owner, { count: 4, updatedAt: LATER_TIME });
    const losingEdit = buildObservation({ count: 9, updatedAt: EARLIER_TIME });

    await owner.put(`/observations/${id}`).send(losingEdit).expect(409);
    expect((await owner.get(`/observations/${id}`)).body.count).toBe(4);
  });

  it("caps a future updatedAt at the server's clock", async () => {
    const observation = await putObservation(owner, { updatedAt: FUTURE_TIME });

    expect(observation.updatedAt).toBe(clock.now().toISOString());
  });

  it('applies two edits from a fast clock that arrive in one millisecond', async () => {
    const { id } = await putObservation(owner, { updatedAt: FUTURE_TIME });

    expect((await putObservation(owner, { id, count: 4, updatedAt: FUTURE_TIME })).count).toBe(4);
  });

  it('stores one record when its PUT arrives several times', async () => {
    const id = randomUUID();
    const copies = await Promise.all([1, 2, 3].map(() => putObservation(owner, { id })));

    expect(new Set(copies.map((copy) => copy.changeVersion)).size).toBe(1);
  });

  it.each([
    ['its editId', randomUUID()],
    ['its body', undefined],
  ])('recognises a retry by %s, so it cannot overwrite a newer edit', async (_key, editId) => {
    const retriedEdit = { id: randomUUID(), editId, count: 1, updatedAt: FUTURE_TIME };
    await putObservation(owner, retriedEdit);
    clock.advance(MINUTE_MS);
    const updatedAt = clock.now().toISOString();
    await putObservation(owner, { id: retriedEdit.id, count: 4, updatedAt });
    clock.advance(MINUTE_MS);

    expect((await putObservation(owner, retriedEdit)).count).toBe(4);
  });

  it('keeps a hidden record hidden through an edit', async () => {
    const { id } = await putObservation(owner);
    await database.query(`UPDATE observations SET moderation_state = 'hidden' WHERE id = $1`, [id]);

    expect((await putObservation(owner, { id, updatedAt: LATER_TIME })).status).toBe('hidden');
  });
});

describe('deletion', () => {
  it('answers a late edit with 410, and the record stays deleted', async () => {
    const url = `/observations/${(await putObservation(owner)).id}`;
    await owner.delete(url).expect(204);

    await owner
      .put(url)
      .send(buildObservation({ updatedAt: LATER_TIME }))
      .expect(410);
    await owner.get(url).expect(404);
  });

  it('succeeds when it is repeated', async () => {
    const url = `/observations/${(await putObservation(owner)).id}`;
    await owner.delete(url).expect(204);

    await owner.delete(url).expect(204);
  });

  it('stops a first PUT that arrives after the DELETE', async () => {
    const url = `/observations/${randomUUID()}`;
    await owner.delete(url).expect(204);

    await owner.put(url).send(buildObservation()).expect(410);
  });
});

describe('change feed', () => {
  it('returns the edits and deletions after a version, in order', async () => {
    const [edited, deleted] = [await putObservation(owner), await putObservation(owner)];
    await putObservation(owner);
    const { nextVersion } = await getChanges();
    await owner.delete(`/observations/${deleted.id}`);
    await putObservation(owner, { id: edited.id, count: 4, updatedAt: LATER_TIME });

    expect((await getChanges({ since: nextVersion })).items).toMatchObject([
      { id: deleted.id, record: null },
      { id: edited.id, record: { count: 4 } },
    ]);
  });

  it('returns the exact position of an obscured record', async () => {
    await putObservation(owner, { blurLocation: true });

    expect((await getChanges()).items).toMatchObject([{ record: EXACT_POSITION }]);
  });

  it("omits other accounts' records", async () => {
    await putObservation(await context.createUser());

    expect((await getChanges()).items).toEqual([]);
  });

  it('pages through a bulk insert without a gap or a repeat', async () => {
    const observations = Array.from({ length: 25 }, () => ({
      ...buildObservation(),
      id: randomUUID(),
    }));
    await withTransaction(database, (transaction) =>
      insertObservations(transaction, owner.id, observations, clock.now()),
    );

    const pages = [await getChanges({ limit: 10 })];
    while (pages.at(-1)?.hasMore) {
      pages.push(await getChanges({ limit: 10, since: pages.at(-1)?.nextVersion }));
    }

    const receivedIds = pages.flatMap((page) => page.items.map((item) => item.id));
    expect(receivedIds.sort()).toEqual(observations.map(({ id }) => id).sort());
  });

  it('misses nothing that is written while it is being read', async () => {
    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 30 }, () => putObservation(owner))).finally(
      () => (isWriting = false),
    );
    const receivedIds: string[] = [];
    let since = 0;
    const readChanges = async () => {
      const page = await getChanges({ since });
      receivedIds.push(...page.items.map((item) => item.id));
      since = page.nextVersion;
    };

    while (isWriting) await readChanges();
    await readChanges();

    expect(receivedIds.sort()).toEqual((await writes).map(({ id }) => id).sort());
  });
});
