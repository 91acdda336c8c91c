import type { AppDriver } from '../../browser/AppDriver';
import { chooseSpecies } from '../observationSteps';
import type { Scene } from '../scene';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PX = 20;
const RECORDS = { user: 'contributor', route: 'Records' };

interface QueuedRecord {
  isNew?: boolean;
  errorCode?: string;
  /** Without it, the failure is permanent. */
  retryDelayMs?: number;
}

/**
 * Goes offline and queues copies or edits of the newest synced observations. Failures are written
 * straight to the outbox, because producing them would change the server that all scenes share.
 */
async function queueRecords(app: AppDriver, queuedRecords: QueuedRecord[]) {
  await app.setOnline(false);
  await app.page.evaluate(async (items) => {
    if (!window.deviceAutomation) return;
    const { database, records } = window.deviceAutomation.runtime.services;
    const rows = await database.getAll<{ id: string }>(
      "SELECT id FROM own_records WHERE kind = 'observation' ORDER BY listed_at DESC",
    );
    for (const [index, { isNew, errorCode, retryDelayMs }] of items.entries()) {
      const record = await records.getObservation(rows[index]?.id ?? '');
      if (!record) throw new Error(`The account has no sample observation at index ${index}`);
      const id = isNew ? crypto.randomUUID() : record.id;
      const observedAt = isNew ? new Date().toISOString() : record.observedAt;
      await records.saveObservation({ ...record, id, observedAt });
      if (!errorCode) continue;
      await database.run(
        'UPDATE outbox_items SET error_code = ?, failure_count = 1, due_at = ? WHERE target_id = ?',
        [errorCode, retryDelayMs ? Date.now() + retryDelayMs : null, id],
      );
    }
  }, queuedRecords);
  await app.waitUntilIdle();
}

async function queueFailures(app: AppDriver) {
  await queueRecords(app, [
    { errorCode: 'edit_conflict' },
    { errorCode: 'record_deleted' },
    { isNew: true, errorCode: 'photo_missing' },
    { isNew: true, errorCode: 'date_in_future' },
    { isNew: true, errorCode: 'internal_error', retryDelayMs: 590_000 },
  ]);
  await app.setOnline(true);
}

async function saveSighting(app: AppDriver, photoCount: number) {
  await app.navigate('ObservationForm');
  if (photoCount > 0) {
    await app.pickSamplePhotos('observations.photos.choose', photoCount);
    await app.tap('observations.photos.confirmAccept');
  }
  await chooseSpecies(app, 'Pavo cristatus');
  await app.tap('common.save');
}

/** Uses touch events, because the browser takes a mouse drag for a click as well. */
async function swipeRow(app: AppDriver) {
  const row = app.page.getByRole('button').filter({ hasText: 'Halcyon smyrnensis' }).first();
  await row.scrollIntoViewIfNeeded();
  const { y = 0, width = 0, height = 0 } = (await row.boundingBox()) ?? {};
  const session = await app.page.context().newCDPSession(app.page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: width - step * SWIPE_STEP_PX, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.waitUntilIdle();
}

async function searchRecords(app: AppDriver, text: string) {
  await app.tap('records.search');
  await app.fill('records.search', text);
}

export const scenes: Scene[] = [
  { name: 'empty', route: 'Records' },
  { name: 'loading', ...RECORDS, apiFault: { mode: 'stalled', path: '/changes' } },
  { name: 'error', ...RECORDS, apiFault: { mode: 'failing', path: '/changes' } },
  { name: 'rows', ...RECORDS },
  { name: 'grid', ...RECORDS, steps: (app) => app.tap('records.showGrid') },
  { name: 'search', ...RECORDS, steps: (app) => searchRecords(app, 'tiger') },
  { name: 'search-no-results', ...RECORDS, steps: (app) => searchRecords(app, 'zzz') },
  {
    name: 'offline-with-draft',
    ...RECORDS,
    async steps(app) {
      await queueRecords(app, [{ isNew: true }, { isNew: true, errorCode: 'internal_error' }]);
      await app.page.evaluate(() =>
        window.deviceAutomation?.runtime.services.drafts.save('observation:new', {}),
      );
    },
  },
  { name: 'swipe-actions', ...RECORDS, steps: swipeRow, allowsOverflow: true },
  {
    name: 'undo',
    ...RECORDS,
    isTransient: true,
    async steps(app) {
      await app.setOnline(false);
      await app.tapText('Halcyon smyrnensis');
      await app.tap('common.delete');
    },
  },
  { name: 'queue-empty', user: 'contributor', route: 'SyncQueue' },
  { name: 'queue-failures', user: 'contributor', route: 'SyncQueue', steps: queueFailures },
  {
    name: 'queue-offline',
    user: 'contributor',
    route: 'SyncQueue',
    steps: (app) => queueRecords(app, [{ isNew: true }, {}, { isNew: true }]),
  },
  {
    name: 'queue-unreachable',
    user: 'contributor',
    route: 'SyncQueue',
    async steps(app) {
      await queueRecords(app, [{ isNew: true }]);
      await app.setApiFault({ mode: 'unreachable' });
      await app.setOnline(true);
    },
  },
  {
    name: 'queue-sending',
    user: 'contributor',
    route: 'SyncQueue',
    async steps(app) {
      await queueRecords(app, [{ isNew: true }, {}]);
      await app.setApiFault({ mode: 'stalled', path: '/observations' });
      await app.setOnline(true);
    },
  },
  {
    name: 'queue-photos',
    user: 'contributor',
    async steps(app) {
      await app.setOnline(false);
      await saveSighting(app, 2);
      await app.navigate('SyncQueue');
    },
  },
  {
    name: 'queue-wifi',
    user: 'contributor',
    settings: { uploadPhotosOnWifiOnly: true },
    async steps(app) {
      await app.switchToMobileData();
      await saveSighting(app, 1);
      await app.navigate('SyncQueue');
    },
  },
  {
    name: 'queue-expired',
    user: 'contributor',
    async steps(app) {
      await app.expireSession();
      await saveSighting(app, 0);
      await app.navigate('SyncQueue');
    },
  },
  {
    name: 'queue-signed-out',
    async steps(app) {
      await saveSighting(app, 0);
      await app.navigate('SyncQueue');
    },
  },
];
