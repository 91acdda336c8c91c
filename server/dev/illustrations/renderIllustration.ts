import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { z } from 'zod';
import { createRandom } from '../random.js';
import { DEER_PATH } from './deerPath.js';
import { type Landscape, palettesByLandscape } from './palettes.js';
import { GROUND_Y, drawScene } from './scenes.js';
import { SCENE_WIDTH } from './shapes.js';

const SILHOUETTES_FILE = new URL('../../../assets/silhouettes/silhouettes.json', import.meta.url);
const SILHOUETTE_VIEW_BOX_SIZE = 64;
const STANDING_SUBJECTS = new Set(['birds', 'deer', 'amphibians', 'fungi', 'molluscs']);

const pathsBySubject: Record<string, string> = {
  ...z.record(z.string(), z.string()).parse(JSON.parse(readFileSync(SILHOUETTES_FILE, 'utf8'))),
  deer: DEER_PATH,
  none: '',
};

export interface Illustration {
  /** A taxon group, `deer`, or `none` for the landscape alone. */
  subject: string;
  landscape: Landscape;
  /** An index into the landscape's palettes. */
  variant: number;
}

/** A JPEG of the subject's silhouette in a landscape. Equal arguments give equal images. */
export function renderIllustration({ subject, landscape, variant }: Illustration): Promise<Buffer> {
  const path = pathsBySubject[subject];
  const palette = palettesByLandscape[landscape][variant];
  if (path === undefined || !palette) {
    throw new Error(`no illustration for ${subject} in ${landscape}, variant ${variant}`);
  }

  const random = createRandom(`${subject}:${landscape}:${variant}`);
  const isStanding = STANDING_SUBJECTS.has(subject) && landscape !== 'reef';
  const size = isStanding ? 420 : 340;
  const direction = random.pickItem([-1, 1]);
  const x = (SCENE_WIDTH - direction * size) / 2;
  const y = isStanding ? GROUND_Y - size * 0.87 : 170;
  const scale = size / SILHOUETTE_VIEW_BOX_SIZE;
  const silhouette = `<path d="${path}" fill="${palette.ink}" fill-rule="evenodd"
    transform="translate(${x} ${y}) scale(${direction * scale} ${scale})"/>`;

  const svg = drawScene(random, landscape, palette, silhouette);
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
