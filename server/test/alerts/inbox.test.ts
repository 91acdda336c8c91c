import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/lib/dates.js';
import { buildRectangle } from '../factories/geojson.js';
import { putObservation, THREATENED_SPECIES_ID } from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import {
  COMMON_SPECIES_RULE,
  createAlertContext,
  getInboxPage,
  putRule,
  type RuleBody,
} from './alertContext.js';

const context = await createAlertContext();
const { database, clock, createSubscriber, deliverInbox } = context;
const owner = await context.createUser({ displayName: 'Asha' });
const areaRule: RuleBody = { kind: 'area', areaGeo: buildRectangle([76, 10, 78, 11]) };

/** Delivers one record a minute, and returns their ids. */
async function deliverRecords(...records: Parameters<typeof putObservation>[1][]) {
  const ids = [];
  for (const record of records) {
    ids.push((await putObservation(owner, record)).id);
    await context.runJobs();
    clock.advance(MINUTE_MS);
  }
  return ids;
}

it('pages from the newest notification to the oldest', async () => {
  const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
  const ids = await deliverRecords({}, {}, {});

  const firstPage = await getInboxPage(subscriber, { limit: 2 });
  const lastPage = await getInboxPage(subscriber, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items]).toMatchObject(
    ids.toReversed().map((id) => ({ target: { id } })),
  );
  expect(lastPage.nextCursor).toBeNull();
});

it("keeps a deleted rule's notifications", async () => {
  const subscriber = await createSubscriber();
  const ruleId = await putRule(subscriber, COMMON_SPECIES_RULE);
  const [id] = await deliverRecords({});
  await subscriber.delete(`/alerts/${ruleId}`).expect(204);

  expect(await deliverInbox(subscriber)).toMatchObject([{ ruleId: null, target: { id } }]);
});

describe('marking as read', () => {
  it('applies to the given notifications', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    await deliverRecords({}, {});
    const [newest] = await deliverInbox(subscriber);

    await subscriber.post('/notifications/read').send({ ids: [newest?.id] });

    expect(await deliverInbox(subscriber)).toMatchObject([{ read: true }, { read: false }]);
    await subscriber.get('/notifications/unread-count').expect({ unreadCount: 1 });
  });

  it("applies to all of the caller's notifications without ids, and to nobody else's", async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const otherUser = await createSubscriber(COMMON_SPECIES_RULE);
    await deliverRecords({}, {});

    await subscriber.post('/notifications/read').send({}).expect(204);

    await subscriber.get('/notifications/unread-count').expect({ unreadCount: 0 });
    await otherUser.get('/notifications/unread-count').expect({ unreadCount: 2 });
  });
});

it.each<[string, (id: string) => Promise<unknown>]>([
  ['deleted', (id) => owner.delete(`/observations/${id}`).expect(204)],
  [
    'made private',
    (id) => putObservation(owner, { id, sharing: 'private', updatedAt: '2024-07-16T00:00:00Z' }),
  ],
  [
    'hidden',
    (id) =>
      database.query(sql`UPDATE observations SET moderation_state = 'hidden' WHERE id = ${id}`),
  ],
])('says nothing more about a record that is %s', async (_name, withdrawRecord) => {
  const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
  const [id = ''] = await deliverRecords({});

  await withdrawRecord(id);

  expect(await deliverInbox(subscriber)).toMatchObject([{ target: null, ruleId: null }]);
  await subscriber.get('/notifications/unread-count').expect({ unreadCount: 0 });
});

describe('an obscured record', () => {
  const tiger = { speciesId: THREATENED_SPECIES_ID };

  it('shows no position, time, note, observer or local knowledge', async () => {
    const subscriber = await createSubscriber(areaRule);
    const projectId = await insertProject(database, owner, [subscriber]);
    await database.query(sql`
      UPDATE projects SET allows_local_knowledge = true, community_name = 'Kadar',
        consented_on = '2024-01-01' WHERE id = ${projectId}`);
    const notes = 'den behind the temple tank';
    await deliverRecords({ ...tiger, projectId, notes, localKnowledge: 'Returns each monsoon' });

    const inbox = await deliverInbox(subscriber);
    const pushes = subscriber.listPushes();

    expect(pushes).toMatchObject([{ title: 'New sighting: Tiger', body: '15 July 2024' }]);
    expect(inbox).toMatchObject([{ target: { observedOn: '2024-07-15', isObscured: true } }]);
    const text = JSON.stringify([inbox, pushes]);
    expect(text).not.toMatch(/10\.3|76\.9|\d\d:\d\d|temple|monsoon|Kadar|Asha/);
    expect(text).not.toContain(owner.id);
  });

  it('is not listed between the records made just before and after it', async () => {
    const subscriber = await createSubscriber(areaRule);
    const [firstId, tigerId, lastId] = await deliverRecords({}, tiger, {});

    expect(await deliverInbox(subscriber)).toMatchObject(
      [tigerId, lastId, firstId].map((id) => ({ target: { id } })),
    );
  });

  it('matches a 200 m box around it and one elsewhere in its cell alike', async () => {
    const createBoxSubscriber = (lng: number, lat: number) =>
      createSubscriber({
        kind: 'area',
        areaGeo: buildRectangle([lng - 0.001, lat - 0.001, lng + 0.001, lat + 0.001]),
      });
    const atRecord = await createBoxSubscriber(76.9701, 10.3397);
    const atEmptySpot = await createBoxSubscriber(77.04, 10.26);
    const inNextCell = await createBoxSubscriber(76.94, 10.3397);
    await deliverRecords(tiger);

    const [notification] = await deliverInbox(atRecord);

    expect(notification?.target).toMatchObject({ isObscured: true });
    expect(await deliverInbox(atEmptySpot)).toMatchObject([{ target: notification?.target }]);
    expect(await deliverInbox(inNextCell)).toEqual([]);
  });
});
