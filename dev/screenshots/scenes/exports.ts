import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

const ownRecords = { user: 'contributor', route: 'Export', params: { scope: 'own' } };

const openSheet = (app: AppDriver) => app.tap('common.continue');

async function startDownload(app: AppDriver) {
  await openSheet(app);
  // The button's label holds the record count in every language.
  await app.page.getByRole('button', { name: /\d/ }).last().click();
}

export const scenes: Scene[] = [
  { name: 'filters', user: 'contributor', route: 'Export' },
  { name: 'open-records', route: 'Export', steps: openSheet },
  { name: 'own-records', ...ownRecords, steps: openSheet },
  { name: 'no-records', ...ownRecords, user: 'newcomer', steps: openSheet },
  { name: 'offline', route: 'Export', isOffline: true, steps: openSheet },
  {
    name: 'progress',
    ...ownRecords,
    apiFault: { mode: 'stalled', path: '/exports/observations' },
    steps: startDownload,
  },
  {
    name: 'failed',
    ...ownRecords,
    apiFault: { mode: 'failing', path: '/exports/observations' },
    steps: startDownload,
  },
];
