import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createQueryStorage } from '~/db/cachedQueries';

import { startHeadlessDevice } from '../support/headlessDevice';
import { getReferenceDataDirectory } from '../support/realDataDirectories';

// GET /state-borders returns these outlines unsimplified.
test('the state borders are small enough to be saved for offline use', async () => {
  const statesFile = path.join(getReferenceDataDirectory(), 'geo/states.geojson');
  const statesJson = JSON.stringify(JSON.parse(await readFile(statesFile, 'utf8')));
  const device = await startHeadlessDevice({ isOnline: false });
  const storage = createQueryStorage(device.services.database, device.getAccountId());

  await storage.setItem('state-borders', statesJson);

  expect(await storage.getItem('state-borders')).toHaveLength(statesJson.length);
});
