import { LANGUAGES } from '~/lib/languages';
import type { MapCamera } from '~/lib/mercator';

import { listBundledLabels, placeLabels, type MapLabel } from './placeLabels';

const CAMERA: MapCamera = { center: [78, 22], zoom: 5 };
const OPTIONS = {
  camera: CAMERA,
  size: { width: 400, height: 600 },
  fontSize: 12,
  obstacles: [],
  maxCount: 100,
};

const buildCity = (id: string): MapLabel => ({
  id,
  kind: 'city',
  text: 'Nagpur',
  position: CAMERA.center,
});

test('a label that overlaps an earlier one is left out', () => {
  expect(placeLabels([buildCity('first'), buildCity('second')], OPTIONS)).toMatchObject([
    { id: 'first' },
  ]);
});

test('a city name moves to the other side of its dot to avoid an obstacle', () => {
  const obstacles = [{ x: 220, y: 290, width: 20, height: 20 }];
  expect(placeLabels([buildCity('city')], { ...OPTIONS, obstacles })).toMatchObject([
    { anchor: 'right' },
  ]);
});

test('a label outside the screen is left out', () => {
  expect(placeLabels([{ ...buildCity('city'), position: [93, 26] }], OPTIONS)).toEqual([]);
});

test('no more than maxCount labels are placed', () => {
  expect(placeLabels(listBundledLabels('en', 5), { ...OPTIONS, maxCount: 3 })).toHaveLength(3);
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every bundled name in %s is in an Indian script',
  (language) => {
    const names = listBundledLabels(language, 6).map(({ text }) => text);
    expect(names.length).toBeGreaterThan(70);
    expect(names.filter((name) => !/^[\u0900-\u0D7F\u200C ]+$/.test(name))).toEqual([]);
  },
);
