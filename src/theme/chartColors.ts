import type { Season } from '~/lib/dates';

import type { ColorScheme } from './colors';

type SchemeColors = Record<ColorScheme, string>;

/** Backgrounds, pale enough for text and bars to stand on. */
export const SEASON_TINTS: Record<Season, SchemeColors> = {
  winter: { light: '#EEF2FF', dark: '#1A2140' },
  summer: { light: '#FEF7E0', dark: '#2C2619' },
  monsoon: { light: '#E4F6F3', dark: '#102C30' },
  post_monsoon: { light: '#FDF0EA', dark: '#2D1F21' },
};

/** `none` is for records without a stage, beside those that have one. */
export const LIFE_STAGE_COLORS = {
  new_leaves: { light: '#15803D', dark: '#4ADE80' },
  flowering: { light: '#DB2777', dark: '#F472B6' },
  fruiting: { light: '#D4620A', dark: '#FB923C' },
  leaf_fall: { light: '#713F12', dark: '#FDE68A' },
  nesting: { light: '#D4620A', dark: '#FB923C' },
  young: { light: '#15803D', dark: '#4ADE80' },
  arrival: { light: '#2563EB', dark: '#60A5FA' },
  departure: { light: '#86198F', dark: '#E879F9' },
  none: { light: '#7C8798', dark: '#7C8798' },
} satisfies Record<string, SchemeColors>;
