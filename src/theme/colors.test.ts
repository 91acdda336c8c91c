import { hex as getContrastRatio } from 'wcag-contrast';

import { COLORS, type ColorName } from './colors';
import { RED_LIST_COLORS } from './redListColors';
import { TAXON_COLORS } from './taxonColors';

const AA_TEXT_RATIO = 4.5;
const AA_GRAPHIC_RATIO = 3;

const TEXT_ON_FILL: [ColorName, ColorName[]][] = [
  ['primary', ['page', 'surface', 'inset', 'warm', 'brand-soft', 'warning-soft', 'danger-soft']],
  ['secondary', ['page', 'surface', 'inset', 'warm', 'brand-soft', 'link-soft', 'warning-soft']],
  ['muted', ['page', 'surface', 'inset', 'warm', 'warm-surface', 'brand-soft']],
  ['brand', ['page', 'surface', 'warm', 'brand-soft']],
  ['link', ['page', 'surface', 'link-soft']],
  ['warning', ['page', 'surface', 'warning-soft']],
  ['danger', ['page', 'surface', 'danger-soft']],
  ['on-brand', ['brand', 'brand-pressed']],
  ['on-link', ['link']],
  ['on-danger', ['danger']],
  ['on-inverse', ['inverse']],
  ['inverse-link', ['inverse']],
];

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors = COLORS[scheme];

  test.each(TEXT_ON_FILL.flatMap(([text, fills]) => fills.map((fill) => [text, fill] as const)))(
    '%s text on %s meets WCAG AA',
    (text, fill) => {
      expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
    },
  );

  test('the border of an input meets WCAG AA for graphics', () => {
    expect(getContrastRatio(colors.control, colors.surface)).toBeGreaterThan(AA_GRAPHIC_RATIO);
  });

  test.each(Object.entries(TAXON_COLORS))(
    'the colour of %s meets WCAG AA for graphics',
    (_, color) => {
      expect(getContrastRatio(color[scheme], colors.surface)).toBeGreaterThan(AA_GRAPHIC_RATIO);
    },
  );
});

test.each(Object.entries(RED_LIST_COLORS))('the %s badge meets WCAG AA', (_, { text, fill }) => {
  expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(AA_TEXT_RATIO);
});
