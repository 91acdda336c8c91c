import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { enqueueNewsAlerts, enqueueObservationAlerts } from '../../src/features/alerts/triggers.js';
import { saveAreas } from '../../src/features/areas/saveAreas.js';
import { buildArea } from '../factories/areas.js';
import { buildRectangle } from '../factories/geojson.js';
import {
  COMMON_SPECIES_ID,
  putObservation,
  THREATENED_SPECIES_ID,
} from '../factories/observations.js';
import { insertProject } from '../factories/projects.js';
import {
  COMMON_SPECIES_RULE,
  createAlertContext,
  importSpecies,
  type RuleBody,
} from './alertContext.js';

const context = await createAlertContext();
const { database, createSubscriber, deliverInbox } = context;
const owner = await context.createUser();
const LATER_EDIT = { updatedAt: '2024-07-16T07:05:00+05:30' };

const surroundingArea = buildRectangle([76, 10, 77.5, 11]);
const distantArea = buildRectangle([80, 20, 81, 21]);
await saveAreas(database, [
  buildArea('near', { geometry: surroundingArea }),
  buildArea('removed', { geometry: surroundingArea }),
  buildArea('far', { geometry: distantArea }),
  buildArea('near-point', { geometry: { type: 'Point', coordinates: [76.99, 10.35] } }),
  buildArea('far-point', { geometry: { type: 'Point', coordinates: [77.015, 10.385] } }),
]);
await database.query(`UPDATE areas SET is_deleted = true WHERE id = 'removed'`);

const otherSpeciesRule: RuleBody = { kind: 'species', speciesId: THREATENED_SPECIES_ID };
const areaRule: RuleBody = { kind: 'area', areaId: 'near' };

describe('a new open record', () => {
  it.each<[string, RuleBody]>([
    ['its species anywhere', COMMON_SPECIES_RULE],
    ['its species in its zone', { ...COMMON_SPECIES_RULE, areaId: 'near' }],
    ['its species in a drawn area', { ...COMMON_SPECIES_RULE, areaGeo: surroundingArea }],
    ['its zone', areaRule],
    ['a drawn area', { kind: 'area', areaGeo: surroundingArea }],
    ['a zone without a boundary 2 km away', { kind: 'area', areaId: 'near-point' }],
  ])('matches a rule for %s', async (_name, rule) => {
    const subscriber = await createSubscriber(rule);
    const { id } = await putObservation(owner);

    expect(await deliverInbox(subscriber)).toMatchObject([{ read: false, target: { id } }]);
  });

  it.each<[string, RuleBody]>([
    ['another species', otherSpeciesRule],
    ['another species in its zone', { ...otherSpeciesRule, areaId: 'near' }],
    ['another species in a drawn area', { ...otherSpeciesRule, areaGeo: surroundingArea }],
    ['its species in another zone', { ...COMMON_SPECIES_RULE, areaId: 'far' }],
    ['another drawn area', { kind: 'area', areaGeo: distantArea }],
    ['a deleted zone', { kind: 'area', areaId: 'removed' }],
    ['a zone without a boundary 7 km away', { kind: 'area', areaId: 'far-point' }],
    ['its species that is paused', { ...COMMON_SPECIES_RULE, active: false }],
    ['its zone that is paused', { ...areaRule, active: false }],
    ['a drawn area that is paused', { kind: 'area', areaGeo: surroundingArea, active: false }],
    ['news', { kind: 'news', topic: 'wildlife' }],
  ])('does not match a rule for %s', async (_name, rule) => {
    const subscriber = await createSubscriber(rule);
    await putObservation(owner);

    expect(await deliverInbox(subscriber)).toEqual([]);
  });

  it('alerts a user once when several rules match', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE, areaRule);
    await putObservation(owner);

    expect(await deliverInbox(subscriber)).toHaveLength(1);
  });

  it('does not alert its owner', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    await putObservation(subscriber);

    expect(await deliverInbox(subscriber)).toEqual([]);
  });

  it('sends one notification and one push when its upload is repeated', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const upload = { id: randomUUID(), editId: randomUUID() };
    await putObservation(owner, upload);
    await context.runJobs();
    await putObservation(owner, upload);

    expect(await deliverInbox(subscriber)).toHaveLength(1);
    expect(subscriber.listPushes()).toHaveLength(1);
  });
});

it.each(['private', 'project'] as const)('sends nothing for a %s record', async (sharing) => {
  const member = await createSubscriber(COMMON_SPECIES_RULE);
  const projectId = await insertProject(database, owner, [member]);
  await putObservation(owner, { sharing, projectId });

  expect(await deliverInbox(member)).toEqual([]);
});

describe('an existing record', () => {
  it('sends nothing when it is edited', async () => {
    const { id } = await putObservation(owner);
    await context.runJobs();
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    await putObservation(owner, { id, count: 4, ...LATER_EDIT });

    expect(await deliverInbox(subscriber)).toEqual([]);
  });

  it('alerts when it becomes open', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const { id } = await putObservation(owner, { sharing: 'private' });
    await context.runJobs();
    await putObservation(owner, { id, ...LATER_EDIT });

    expect(await deliverInbox(subscriber)).toMatchObject([{ target: { id } }]);
  });

  it('alerts nobody twice when it is matched again', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const { id } = await putObservation(owner);
    await context.runJobs();
    await enqueueObservationAlerts(database, id);

    expect(await deliverInbox(subscriber)).toHaveLength(1);
    expect(subscriber.listPushes()).toHaveLength(1);
  });
});

describe('an import', () => {
  it('sends one summary for each rule', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE, areaRule);
    await importSpecies(owner, [COMMON_SPECIES_ID, COMMON_SPECIES_ID, THREATENED_SPECIES_ID]);

    const inbox = await deliverInbox(subscriber);

    expect(inbox).toHaveLength(2);
    expect(subscriber.listPushes().map(({ title, body }) => [title, body])).toEqual(
      expect.arrayContaining([
        ['2 records from a survey', expect.stringMatching(/myna/i)],
        ['3 records from a survey', 'near'],
      ]),
    );
  });

  it("counts as the user's one alert for each of its records", async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const importId = await importSpecies(owner, [COMMON_SPECIES_ID]);
    await context.runJobs();
    const { rows } = await database.query<{ id: string }>(
      sql`SELECT unnest(observation_ids) AS id FROM imports WHERE id = ${importId}`,
    );
    for (const { id } of rows) await enqueueObservationAlerts(database, id);

    expect(await deliverInbox(subscriber)).toMatchObject([{ target: { kind: 'import' } }]);
  });

  it('leaves the inbox when it is undone', async () => {
    const subscriber = await createSubscriber(COMMON_SPECIES_RULE);
    const importId = await importSpecies(owner, [COMMON_SPECIES_ID]);
    await context.runJobs();
    await owner.delete(`/imports/${importId}`).expect(204);

    expect(await deliverInbox(subscriber)).toMatchObject([{ target: null }]);
  });
});

describe('published news', () => {
  async function publishNews(): Promise<string> {
    const id = randomUUID();
    await database.query(sql`
      INSERT INTO articles (id, kind, title, lang, topic, body_rich, summary, reading_minutes,
                            search_text, is_published, published_at, updated_at)
      VALUES (${id}, 'news', 'Waterbird count', 'en', 'wetlands', '', '', 1, '', true, now(), now())`);
    await enqueueNewsAlerts(database, id);
    return id;
  }

  it('alerts the followers of its topic, once each', async () => {
    const rule: RuleBody = { kind: 'news', topic: 'wetlands' };
    const follower = await createSubscriber(rule, rule);
    const otherUser = await createSubscriber({ kind: 'news', topic: 'forests' });
    const id = await publishNews();

    expect(await deliverInbox(follower)).toMatchObject([{ target: { kind: 'news', id } }]);
    expect(follower.listPushes()).toMatchObject([{ body: 'Waterbird count' }]);
    expect(await deliverInbox(otherUser)).toEqual([]);
  });

  it('leaves the inbox when it is unpublished', async () => {
    const follower = await createSubscriber({ kind: 'news', topic: 'wetlands' });
    const id = await publishNews();
    await context.runJobs();
    await database.query(sql`UPDATE articles SET is_published = false WHERE id = ${id}`);

    expect(await deliverInbox(follower)).toMatchObject([{ target: null }]);
  });
});
