import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

const WAYANAD_BOUNDS = [75.9, 11.4, 76.6, 12];
const KAZIRANGA_BOUNDS = [93.05, 26.5, 93.65, 26.8];

async function startDownload(app: AppDriver, bounds: number[]) {
  await app.navigate('Map', { bounds, isChoosingOfflineArea: true });
  await app.tap('offlineAreas.start');
}

async function downloadArea(app: AppDriver, bounds: number[]) {
  await startDownload(app, bounds);
  await app.navigate('OfflineAreas');
  await (await app.locate('offlineAreas.showOnMap')).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', route: 'OfflineAreas' },
  { name: 'choose', route: 'Map', params: { bounds: WAYANAD_BOUNDS, isChoosingOfflineArea: true } },
  { name: 'too-large', route: 'Map', params: { isChoosingOfflineArea: true } },
  {
    name: 'downloading',
    apiFault: { mode: 'stalled', path: '/observations' },
    async steps(app) {
      await startDownload(app, WAYANAD_BOUNDS);
      await app.navigate('OfflineAreas');
    },
  },
  {
    name: 'list',
    async steps(app) {
      await downloadArea(app, WAYANAD_BOUNDS);
      await app.setApiFault({ mode: 'failing', path: '/observations' });
      await startDownload(app, KAZIRANGA_BOUNDS);
      await app.navigate('OfflineAreas');
    },
  },
  {
    name: 'map',
    async steps(app) {
      await downloadArea(app, WAYANAD_BOUNDS);
      await app.setOnline(false);
      await app.tap('offlineAreas.showOnMap');
    },
  },
];
