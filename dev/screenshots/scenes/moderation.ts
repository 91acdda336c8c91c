import type { AppDriver } from '../../browser/AppDriver';
import { getResponseBody } from '../../serverClient';
import { openObservation } from '../observationSteps';
import type { Scene } from '../scene';
import { stubResponse } from '../stubResponse';

const QUEUE = { user: 'curator', route: 'ReviewQueue' };

const FLAG_FORM = {
  route: 'FlagRecord',
  params: {
    kind: 'observation',
    id: '00000000-0000-4000-8000-000000000000',
    title: 'Painted Stork',
    isProjectOnly: false,
  },
};

const openOwnRecord = (app: AppDriver, taxon: string) =>
  openObservation(app, taxon, ({ isOwner }) => isOwner);

async function sendFlag(app: AppDriver) {
  await app.tap('moderation.reasons.wrong_place');
  await app.tap('moderation.flag.send');
}

async function openQueue(app: AppDriver, items: object[]) {
  const counts = { pending: items.length, edit_requested: 0, hidden: 0 };
  await stubResponse(app, '/reviews', { items, counts, nextCursor: null });
  await app.navigate('ReviewQueue');
}

async function openAnnotationReview(app: AppDriver) {
  const { items } = await getResponseBody(
    app.api.GET('/annotations', { params: { query: { bbox: '68,6,98,38' } } }),
  );
  const review = {
    id: FLAG_FORM.params.id,
    state: 'edited',
    record: { kind: 'annotation', annotation: items.find(({ note }) => note) },
    flags: [{ reason: 'wrong_place', note: '', role: 'curator' }],
    actions: [
      { action: 'request_edit', curatorName: null, day: '2025-07-15', message: 'Move the pin.' },
    ],
  };
  await openQueue(app, [review]);
}

export const scenes: Scene[] = [
  { name: 'flag', ...FLAG_FORM, steps: (app) => app.tap('moderation.reasons.sensitive') },
  {
    name: 'flag-error',
    ...FLAG_FORM,
    isTransient: true,
    steps: (app) => app.tap('moderation.flag.send'),
  },
  {
    name: 'flag-queued',
    ...FLAG_FORM,
    isOffline: true,
    async steps(app) {
      await sendFlag(app);
      await app.navigate('SyncQueue');
    },
  },
  { name: 'queue', ...QUEUE },
  {
    name: 'queue-edit-requested',
    ...QUEUE,
    steps: (app) => app.tap('moderation.queue.tabs.edit_requested'),
  },
  { name: 'queue-hidden', ...QUEUE, steps: (app) => app.tap('moderation.queue.tabs.hidden') },
  { name: 'queue-empty', user: 'curator', steps: (app) => openQueue(app, []) },
  { name: 'queue-annotation', user: 'curator', steps: openAnnotationReview },
  { name: 'queue-loading', ...QUEUE, apiFault: { mode: 'stalled', path: '/reviews' } },
  { name: 'queue-failed', ...QUEUE, apiFault: { mode: 'failing', path: '/reviews' } },
  { name: 'queue-offline', ...QUEUE, isOffline: true },
  { name: 'queue-signed-out', route: 'ReviewQueue' },
  { name: 'queue-not-curator', user: 'newcomer', route: 'ReviewQueue' },
  ...(['hide', 'request_edit'] as const).map((action) => ({
    name: `message-${action.replace('_', '-')}`,
    user: 'curator',
    route: 'ReviewMessage',
    params: { reviewId: FLAG_FORM.params.id, recordTitle: FLAG_FORM.params.title, action },
  })),
  {
    name: 'owner-list',
    user: 'contributor',
    route: 'Records',
    async steps(app) {
      await app.tap('records.search');
      await app.fill('records.search', 'Apis');
    },
  },
  {
    name: 'owner-edit-requested',
    user: 'contributor',
    steps: (app) => openOwnRecord(app, 'apis-florea'),
  },
  {
    name: 'owner-hidden',
    user: 'contributor',
    steps: (app) => openOwnRecord(app, 'calotes-versicolor'),
  },
  {
    name: 'owner-flagged',
    user: 'contributor',
    steps: (app) => openOwnRecord(app, 'chelonia-mydas'),
  },
];
