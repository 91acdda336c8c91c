import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '~/theme/colors';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const MARK_SIZE = 100;

interface Icon {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of the icon's. */
  markScale: number;
  color: string;
  background?: string;
}

/** Android masks an adaptive icon to a circle whose diameter can be 61% of the image. */
const ADAPTIVE_MARK_SCALE = 0.5;

const { light, dark } = COLORS;
const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.76,
    color: light.brand,
    background: light.warm,
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    color: light.brand,
  },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, color: 'black' },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.8, color: light.brand },
  { fileName: 'splash-icon-dark.png', sizePx: 1024, markScale: 0.8, color: dark.brand },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1, color: 'white' },
];

function renderIcon(markSvg: string, { sizePx, markScale, color, background }: Icon): Buffer {
  const canvasSize = MARK_SIZE / markScale;
  const origin = (MARK_SIZE - canvasSize) / 2;
  const svg = markSvg
    .replace(/viewBox="[^"]+"/, `viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}"`)
    .replace(light.brand, color);
  return new Resvg(svg, { background, fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
for (const icon of ICONS) {
  writeFileSync(path.join(IMAGE_DIRECTORY, icon.fileName), renderIcon(markSvg, icon));
}
