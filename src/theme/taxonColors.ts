import type { TaxonGroup } from '~/lib/taxonGroups';

import type { ColorScheme } from './colors';

const green = { light: '#15803D', dark: '#4ADE80' };
const blue = { light: '#0369A1', dark: '#38BDF8' };
const brown = { light: '#B45309', dark: '#FBBF24' };
const pink = { light: '#BE185D', dark: '#F472B6' };
const olive = { light: '#657A0F', dark: '#BEF264' };
const teal = { light: '#0F766E', dark: '#2DD4BF' };
const indigo = { light: '#4338CA', dark: '#A5B4FC' };
const purple = { light: '#7E22CE', dark: '#C084FC' };
const rust = { light: '#C2410C', dark: '#FB923C' };
const grey = { light: '#64748B', dark: '#94A3B8' };

/** Related groups share a hue; their silhouettes and names tell them apart. */
export const TAXON_COLORS: Record<TaxonGroup | 'unknown', Record<ColorScheme, string>> = {
  birds: blue,
  plants: green,
  mammals: brown,
  butterflies: pink,
  reptiles: olive,
  amphibians: teal,
  fishes: indigo,
  insects: purple,
  moths: pink,
  odonates: purple,
  arachnids: rust,
  fungi: rust,
  molluscs: indigo,
  crustaceans: indigo,
  cnidarians: indigo,
  echinoderms: indigo,
  algae: green,
  other: grey,
  unknown: grey,
};
