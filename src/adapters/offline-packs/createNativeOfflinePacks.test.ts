import { setImmediate as flushPromises } from 'node:timers/promises';

import Mapbox from '@rnmapbox/maps';

import { createNativeMap } from '../map/createNativeMap';
import { createNativeOfflinePacks } from './createNativeOfflinePacks';
import type { PackRequest } from './types';

const mockManager = {
  getPack: jest.fn(),
  getPacks: jest.fn(),
  createPack: jest.fn(),
  subscribe: jest.fn(),
  unsubscribe: jest.fn(),
  deletePack: jest.fn(),
};

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: {
    setAccessToken: jest.fn(async () => null),
    get offlineManager() {
      return mockManager;
    },
  },
}));

const CONFIG = { accessToken: 'pk.test', lightStyleUrl: 'mapbox://styles/a/light' };
const REQUEST: PackRequest = { id: 'area-1', bounds: [76, 10, 77, 11], maxZoom: 14 };
const COMPLETE = {
  state: 'complete',
  percentage: 100,
  requiredResourceCount: 9,
  completedResourceSize: 900,
};

async function startDownload(config: Parameters<typeof createNativeOfflinePacks>[0] = CONFIG) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = createNativeOfflinePacks(config).downloadPack(REQUEST, {
    signal: controller.signal,
    onProgress,
  });
  await flushPromises();
  return { result, controller, onProgress };
}

function emitStatus(status: object) {
  mockManager.createPack.mock.lastCall[1](null, status);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockManager.getPack.mockResolvedValue(undefined);
});

test('a pack has the style of the map, north-east first bounds and both zooms', async () => {
  await startDownload();
  expect(mockManager.createPack.mock.lastCall[0]).toEqual({
    name: 'area-1',
    styleURL: createNativeMap(CONFIG).styleUrls?.light,
    bounds: [
      [77, 11],
      [76, 10],
    ],
    minZoom: 0,
    maxZoom: 14,
  });
});

test('a download resolves with the size of its resources', async () => {
  const { result } = await startDownload();
  emitStatus(COMPLETE);
  await expect(result).resolves.toBe(900);
});

test('zero of zero resources does not complete a download', async () => {
  const { result } = await startDownload();
  emitStatus({ ...COMPLETE, requiredResourceCount: 0, completedResourceSize: 0 });
  emitStatus(COMPLETE);
  await expect(result).resolves.toBe(900);
});

test('progress is reported once per percent', async () => {
  const { onProgress } = await startDownload();
  for (const percentage of [10, 10.4, 11])
    emitStatus({ state: 'active', percentage, completedResourceSize: 1 });
  expect(onProgress.mock.calls.map(([{ fraction }]) => fraction)).toEqual([0.1, 0.11]);
});

test('a native error rejects with its message', async () => {
  const { result } = await startDownload();
  mockManager.createPack.mock.lastCall[2](null, { name: 'area-1', message: 'tile count exceeded' });
  await expect(result).rejects.toThrow('tile count exceeded');
});

test('an existing pack is subscribed to and then resumed', async () => {
  const resume = jest.fn(() => expect(mockManager.subscribe).toHaveBeenCalled());
  mockManager.getPack.mockResolvedValue({ resume });
  await startDownload();
  expect(resume).toHaveBeenCalledTimes(1);
  expect(mockManager.createPack).not.toHaveBeenCalled();
});

test('an abort pauses the pack', async () => {
  const { result, controller } = await startDownload();
  const pause = jest.fn();
  mockManager.getPack.mockResolvedValue({ pause });
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
  expect(pause).toHaveBeenCalledTimes(1);
});

test('the dark style is stored after the tiles', async () => {
  await startDownload({ ...CONFIG, darkStyleUrl: 'mapbox://styles/a/dark' });
  emitStatus(COMPLETE);
  await flushPromises();
  expect(mockManager.createPack.mock.lastCall[0]).toMatchObject({
    styleURL: 'mapbox://styles/a/dark',
    maxZoom: 0,
  });
});

test('deleting an area removes the packs of both styles', async () => {
  await createNativeOfflinePacks(CONFIG).deletePack('area-1');
  expect(mockManager.deletePack.mock.calls).toEqual([['area-1'], ['area-1-dark']]);
});

test('without a token a download has no tiles and never calls Mapbox', async () => {
  const { result } = await startDownload({});
  await expect(result).resolves.toBe(0);
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});
