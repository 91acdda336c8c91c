import type { Random } from '../random.js';

export const SCENE_WIDTH = 960;
export const SCENE_HEIGHT = 720;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Rolling terrain that fills the scene below `y`. */
export function drawHills(random: Random, y: number, amplitude: number, color: string): string {
  const phase = random.getNumber(0, 2 * Math.PI);
  const wavelength = random.getNumber(110, 190);
  const outline = repeatShape(SCENE_WIDTH / 8 + 1, (index) => {
    const angle = phase + (index * 8) / wavelength;
    return `L${index * 8} ${y + amplitude * (Math.sin(angle) + 0.35 * Math.sin(2.3 * angle))}`;
  });
  return `<path d="M0 ${SCENE_HEIGHT}${outline}V${SCENE_HEIGHT}Z" fill="${color}"/>`;
}

export function drawPeaks(random: Random, y: number, color: string): string {
  return repeatShape(5, (index) => {
    const x = index * 240 + random.getNumber(-60, 60);
    const height = random.getNumber(190, 320);
    return `<g transform="translate(${x} ${y - height}) scale(${height / 100})">
      <path d="M0 0L-180 200H180Z" fill="${color}"/>
      <path d="M0 0L-27 30L-13 26L-5 37L6 25L16 32L25 28Z" fill="#FFFFFF" opacity="0.75"/>
      <path d="M0 0L180 200H40L4 60L10 40Z" opacity="0.07"/></g>`;
  });
}

const plantPaths = {
  broadleaf:
    'M-2.5 30V-38H2.5V30ZM-26-36a15 15 0 0 1-6-28a19 19 0 0 1 20-22a20 20 0 0 1 34 6a16 16 0 0 1 12 22a12 12 0 0 1-8 22Z',
  conifer: 'M0-100L13-68H7L20-40H12L27-10H3V30H-3V-10H-27L-12-40H-20L-7-68H-13Z',
  acacia:
    'M-2 30V-30L-20-58H-15L0-37L14-58H19L3-29V30ZM-50-56Q-44-70-24-70Q-10-82 10-76Q40-76 52-56Z',
  coral:
    'M-5 30V-14Q-30-18-30-52a4 4 0 0 1 8 0Q-21-30-5-26V-48Q-15-54-15-72a4 4 0 0 1 8 0Q-6-60-1-58V-84a4 4 0 0 1 8 0V-40Q20-44 20-64a4 4 0 0 1 8 0Q28-34 6-29V30Z',
};

export function drawPlants(
  random: Random,
  row: { plant: keyof typeof plantPaths; count: number; y: number; height: number; color: string },
): string {
  return repeatShape(row.count, (index) => {
    const x = ((index + random.getFraction()) * SCENE_WIDTH) / row.count;
    const scale = (row.height / 100) * random.getNumber(0.65, 1.2);
    return `<path d="${plantPaths[row.plant]}" fill="${row.color}"
      transform="translate(${x} ${row.y}) scale(${scale})"/>`;
  });
}

/** Blades along the bottom edge, tallest at the sides so that they frame the subject. */
export function drawGrass(random: Random, maximumHeight: number, color: string): string {
  return repeatShape(120, () => {
    const x = random.getNumber(0, SCENE_WIDTH);
    const distanceFromCentre = Math.abs((2 * x) / SCENE_WIDTH - 1);
    const height = 70 + maximumHeight * distanceFromCentre ** 2.5 * random.getNumber(0.3, 1);
    const lean = random.getNumber(-0.25, 0.25) * height;
    return `<path d="M${x} ${SCENE_HEIGHT}q0 ${-0.6 * height} ${lean} ${-height}
      q${6 - lean} ${0.4 * height} ${9 - lean} ${height}Z" fill="${color}"/>`;
  });
}

/** Horizontal strokes between two heights: clouds in the sky, ripples on water. */
export function drawStreaks(
  random: Random,
  band: { count: number; top: number; bottom: number; thickness: number; color: string },
): string {
  return repeatShape(
    band.count,
    () => `<rect x="${random.getNumber(-80, SCENE_WIDTH)}"
      y="${random.getNumber(band.top, band.bottom)}" width="${random.getNumber(90, 260)}"
      height="${band.thickness}" rx="${band.thickness / 2}" fill="${band.color}" opacity="0.35"/>`,
  );
}

export function drawSun(x: number, y: number, color: string): string {
  return repeatShape(
    3,
    (index) =>
      `<circle cx="${x}" cy="${y}" r="${70 + index * 46}" fill="${color}" opacity="${0.9 / (1 + index * 3)}"/>`,
  );
}

export function drawLightRays(random: Random, color: string): string {
  return repeatShape(6, (index) => {
    const x = index * 170 + random.getNumber(0, 80);
    const width = random.getNumber(24, 70);
    return `<path d="M${x} 0h${width}l${width - 170} ${SCENE_HEIGHT}h${-3 * width}Z" fill="${color}" opacity="0.1"/>`;
  });
}

export function drawBubbles(random: Random, color: string): string {
  return repeatShape(
    22,
    () => `<circle cx="${random.getNumber(0, SCENE_WIDTH)}" cy="${random.getNumber(20, 480)}"
      r="${random.getNumber(3, 11)}" fill="none" stroke="${color}" stroke-width="2" opacity="0.4"/>`,
  );
}
