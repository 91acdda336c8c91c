export interface Palette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  /** Terrain, from the horizon to the viewer. */
  far: string;
  middle: string;
  near: string;
  /** The foreground and the subject. */
  ink: string;
}

export type Landscape = 'forest' | 'mountains' | 'wetland' | 'grassland' | 'desert' | 'reef';

function createPalette(colors: [string, string, string, string, string, string, string]): Palette {
  const [skyTop, skyBottom, sun, far, middle, near, ink] = colors;
  return { skyTop, skyBottom, sun, far, middle, near, ink };
}

const mist = createPalette([
  '#9CCFC4',
  '#F3F3D2',
  '#FFFDEB',
  '#A9CFB2',
  '#74B090',
  '#3F8767',
  '#12372C',
]);
const monsoon = createPalette([
  '#6F9FB0',
  '#DDEBDD',
  '#F6FAEE',
  '#9DBFB8',
  '#6A9F96',
  '#3C7670',
  '#102F33',
]);
const dawn = createPalette([
  '#F2A58E',
  '#FDE9C0',
  '#FFF8E3',
  '#E9B49A',
  '#C58A84',
  '#8C5E6E',
  '#33202F',
]);
const gold = createPalette([
  '#F0AE4E',
  '#FCEBB6',
  '#FFFBE6',
  '#E8C07A',
  '#CE9A4E',
  '#9A6A30',
  '#382211',
]);
const dusk = createPalette([
  '#6C6AAE',
  '#F9C9A6',
  '#FFF0D2',
  '#C49BB0',
  '#8F7AA6',
  '#5C5488',
  '#1F1C3D',
]);
const noon = createPalette([
  '#6DB6E3',
  '#E6F4F1',
  '#FFFFFF',
  '#AFCFE0',
  '#7FA9C6',
  '#4B7BA0',
  '#142B44',
]);
const lagoon = createPalette([
  '#8FE3D8',
  '#1C8FA8',
  '#E9FFF8',
  '#2AA0B0',
  '#1A839C',
  '#116682',
  '#07293D',
]);
const deepSea = createPalette([
  '#7CC6EE',
  '#2467B0',
  '#E6F7FF',
  '#3079BC',
  '#2260A2',
  '#194A86',
  '#0A1F42',
]);

export const palettesByLandscape: Record<Landscape, Palette[]> = {
  forest: [mist, monsoon, gold],
  mountains: [noon, dusk],
  wetland: [dawn, monsoon, dusk],
  grassland: [gold, mist, dawn],
  desert: [gold, dawn],
  reef: [lagoon, deepSea],
};
