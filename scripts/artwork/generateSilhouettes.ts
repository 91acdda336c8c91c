import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons as gameIcons } from '@iconify-json/game-icons';
import svgpath from 'svgpath';

import { DRAWN_SILHOUETTES } from './drawnSilhouettes';

const OUTPUT_FILE = path.join(__dirname, '../../assets/silhouettes/silhouettes.json');
const GAME_ICON_SCALE = 64 / 512;

const GAME_ICON_NAMES = {
  algae: 'algae',
  amphibians: 'frog',
  arachnids: 'spider-alt',
  cnidarians: 'jellyfish',
  crustaceans: 'shrimp',
  echinoderms: 'sea-star',
  fishes: 'salmon',
  fungi: 'mushroom-gills',
  insects: 'scarab-beetle',
  molluscs: 'snail',
  odonates: 'dragonfly',
  other: 'earth-worm',
  plants: 'linden-leaf',
  reptiles: 'gecko',
  unknown: 'binoculars',
};

function getGameIconPath(iconName: string): string {
  const pathData = gameIcons.icons[iconName]?.body.match(/ d="([^"]+)"/)?.[1];
  if (!pathData) {
    throw new Error(`game-icons has no path for iconName "${iconName}"`);
  }
  return svgpath(pathData).scale(GAME_ICON_SCALE).round(2).toString();
}

const gameIconSilhouettes = Object.fromEntries(
  Object.entries(GAME_ICON_NAMES).map(([group, iconName]) => [group, getGameIconPath(iconName)]),
);
const silhouettes = { ...DRAWN_SILHOUETTES, ...gameIconSilhouettes };
writeFileSync(OUTPUT_FILE, `${JSON.stringify(silhouettes, null, 2)}\n`);
