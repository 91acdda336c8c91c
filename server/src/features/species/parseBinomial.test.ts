import { expect, test } from 'vitest';
import { parseBinomial } from './parseBinomial.js';

test.each([
  ['Macaca silenus (Linnaeus, 1758)', 'Macaca silenus'],
  ['Orsotriaena medus Fabricius 1775', 'Orsotriaena medus'],
  ['Azadirachta indica A.Juss.', 'Azadirachta indica'],
  ['Panthera tigris tigris', 'Panthera tigris'],
  ['Vachellia nilotica subsp. indica (Benth.) Kyal. & Boatwr.', 'Vachellia nilotica'],
  ['Holothuria (Metriatyla) scabra Jaeger, 1833', 'Holothuria scabra'],
  ['Nyctanthes arbor-tristis L.', 'Nyctanthes arbor-tristis'],
  ['Columba livia (Feral Pigeon)', 'Columba livia'],
  ['Motacilla alba alba/dukhunensis', 'Motacilla alba'],
  ['Magnolia cathcartii Y.X.Lu', 'Magnolia cathcartii'],
  ['  PAVO\u00A0 CRISTATUS ', 'Pavo cristatus'],
  ['pavo_cristatus', 'Pavo cristatus'],
])('"%s" is the binomial %s', (name, expectedBinomial) => {
  expect(parseBinomial(name)).toBe(expectedBinomial);
});

test.each([
  'Corvus',
  'Corvus sp.',
  'Panthera cf. tigris',
  'Panthera tigris?',
  'Anthus richardi/rufulus',
  'Corvus splendens / Corvus macrorhynchos',
  'Anas acuta x poecilorhyncha',
  'बाघ',
  '',
])('"%s" does not name one species', (name) => {
  expect(parseBinomial(name)).toBeNull();
});
