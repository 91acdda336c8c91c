import type { AppDriver } from '../../browser/AppDriver';
import type { Scene } from '../scene';

const WESTERN_GHATS = { bounds: [75.2, 9.4, 77.8, 12.8] };

async function openTool(app: AppDriver, labelKey: Parameters<AppDriver['tap']>[0]) {
  await app.tap('map.tools');
  await app.tap(labelKey);
}

export const scenes: Scene[] = [
  { name: 'country' },
  { name: 'offline', isOffline: true },
  { name: 'region', route: 'Map', params: WESTERN_GHATS },
  { name: 'tools', steps: (app) => app.tap('map.tools') },
  { name: 'layers', steps: (app) => app.tap('map.layers.title') },
  {
    name: 'list',
    route: 'Map',
    params: WESTERN_GHATS,
    steps: (app) => openTool(app, 'map.showList'),
  },
];
