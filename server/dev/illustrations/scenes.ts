import type { Random } from '../random.js';
import type { Landscape, Palette } from './palettes.js';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  drawBubbles,
  drawGrass,
  drawHills,
  drawLightRays,
  drawPeaks,
  drawPlants,
  drawStreaks,
  drawSun,
} from './shapes.js';

/** The height at which a standing subject meets the foreground. */
export const GROUND_Y = 640;

function drawSky(random: Random, { sun }: Palette): string {
  const sunX = random.pickItem([170, 250, 710, 790]);
  return (
    drawSun(sunX, random.getNumber(140, 240), sun) +
    drawStreaks(random, { count: 5, top: 50, bottom: 260, thickness: 18, color: sun })
  );
}

const drawLayersByLandscape: Record<Landscape, (random: Random, palette: Palette) => string[]> = {
  forest: (random, palette) => [
    drawSky(random, palette),
    drawHills(random, 370, 42, palette.far),
    drawPlants(random, {
      plant: 'broadleaf',
      count: 14,
      y: 510,
      height: 110,
      color: palette.middle,
    }),
    drawHills(random, 500, 14, palette.middle),
    drawHills(random, 590, 14, palette.near),
    drawGrass(random, 230, palette.ink),
  ],
  mountains: (random, palette) => [
    drawSky(random, palette),
    drawPeaks(random, 470, palette.far),
    drawPlants(random, { plant: 'conifer', count: 22, y: 530, height: 90, color: palette.middle }),
    drawHills(random, 520, 16, palette.middle),
    drawHills(random, 595, 18, palette.near),
    drawGrass(random, 70, palette.ink),
  ],
  wetland: (random, palette) => [
    drawSky(random, palette),
    drawHills(random, 400, 24, palette.far),
    drawPlants(random, {
      plant: 'broadleaf',
      count: 16,
      y: 465,
      height: 60,
      color: palette.middle,
    }),
    `<rect y="455" width="${SCENE_WIDTH}" height="300" fill="url(#water)"/>`,
    drawStreaks(random, { count: 18, top: 470, bottom: 630, thickness: 4, color: palette.sun }),
    drawGrass(random, 360, palette.ink),
  ],
  grassland: (random, palette) => [
    drawSky(random, palette),
    drawHills(random, 430, 26, palette.far),
    drawPlants(random, { plant: 'acacia', count: 4, y: 520, height: 150, color: palette.middle }),
    drawHills(random, 520, 8, palette.middle),
    drawHills(random, 595, 8, palette.near),
    drawGrass(random, 200, palette.ink),
  ],
  desert: (random, palette) => [
    drawSky(random, palette),
    drawHills(random, 430, 34, palette.far),
    drawPlants(random, { plant: 'acacia', count: 2, y: 530, height: 120, color: palette.middle }),
    drawHills(random, 510, 28, palette.middle),
    drawHills(random, 590, 24, palette.near),
  ],
  reef: (random, palette) => [
    drawLightRays(random, palette.sun),
    drawBubbles(random, palette.sun),
    drawHills(random, 520, 36, palette.middle),
    drawPlants(random, { plant: 'coral', count: 9, y: 620, height: 130, color: palette.near }),
    drawHills(random, 610, 14, palette.near),
    drawPlants(random, { plant: 'coral', count: 6, y: 680, height: 110, color: palette.ink }),
  ],
};

/** An SVG landscape with `subject`, an SVG element, in front of it. */
export function drawScene(
  random: Random,
  landscape: Landscape,
  palette: Palette,
  subject: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.65">
      <stop stop-color="${palette.skyTop}"/><stop offset="1" stop-color="${palette.skyBottom}"/>
    </linearGradient>
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="${palette.skyBottom}"/><stop offset="1" stop-color="${palette.middle}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    ${drawLayersByLandscape[landscape](random, palette).join('')}
    ${drawHills(random, GROUND_Y, 3, palette.ink)}
    ${subject}
  </svg>`;
}
