import darkStyle from '../../assets/map/mapbox-style-dark.json';
import lightStyle from '../../assets/map/mapbox-style-light.json';
import { buildMapboxStyle } from './buildMapboxStyle';

const WORLDVIEW_SOURCE_LAYERS = ['admin', 'place_label', 'natural_label'];

test('the committed styles are up to date', () => {
  expect([lightStyle, darkStyle]).toEqual([buildMapboxStyle('light'), buildMapboxStyle('dark')]);
});

test('both styles read the same sources, so they share offline tiles', () => {
  expect(darkStyle.sources).toEqual(lightStyle.sources);
});

test.each([lightStyle, darkStyle])(
  'every border and label of $name has the India worldview',
  ({ layers }) => {
    const politicalLayers = layers.filter((layer) =>
      WORLDVIEW_SOURCE_LAYERS.includes(layer['source-layer'] ?? ''),
    );
    expect(politicalLayers).not.toHaveLength(0);
    for (const { filter } of politicalLayers) {
      expect(filter?.slice(0, 2)).toEqual([
        'all',
        ['match', ['get', 'worldview'], ['all', 'IN'], true, false],
      ]);
    }
  },
);
