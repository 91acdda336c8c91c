import type { OfflineArea } from '~/db/offlineAreas';
import type { Bounds } from '~/lib/mercator';

import { estimateDownload } from './downloadLimits';

const ONE_TILE: Bounds = [76.12, 11.7, 76.13, 11.71];
const TWO_TILES: Bounds = [76.12, 11.7, 76.3, 11.71];
/** More than 750 tiles at zoom 11. */
const FIVE_DEGREES: Bounds = [75, 10, 80, 15];

function buildArea(overrides: Partial<OfflineArea>): OfflineArea {
  return {
    id: 'area',
    name: 'Area',
    bounds: ONE_TILE,
    maxZoom: 14,
    state: 'complete',
    errorCode: null,
    progress: 1,
    sizeBytes: 1000,
    downloadedAt: 0,
    ...overrides,
  };
}

test('an estimate scales the size of the areas already downloaded', () => {
  expect(estimateDownload(TWO_TILES, [buildArea({ sizeBytes: 4000 })])).toEqual({
    sizeBytes: 8000,
    status: 'fits',
  });
});

test('an area over 500 MB is too large', () => {
  expect(estimateDownload(TWO_TILES, [buildArea({ sizeBytes: 251_000_000 })]).status).toBe(
    'tooLarge',
  );
});

test('an area over 750 packs is too large, however few bytes it has', () => {
  expect(estimateDownload(FIVE_DEGREES, [buildArea({ sizeBytes: 1 })]).status).toBe('tooLarge');
});

test('the status is noRoom when the total would exceed 500 MB', () => {
  expect(estimateDownload(ONE_TILE, [buildArea({ sizeBytes: 251_000_000 })]).status).toBe('noRoom');
});

test('an unfinished area reserves its whole estimate', () => {
  const bounds: Bounds = [75, 10, 77.5, 12.5];
  expect(estimateDownload(bounds, []).status).toBe('fits');
  expect(estimateDownload(bounds, [buildArea({ bounds, state: 'downloading' })]).status).toBe(
    'noRoom',
  );
});
