import type { Schemas } from '~/api/schemas';
import { getVisibleBounds, projectToScreen } from '~/lib/mercator';

import { projectOutline } from '../document/projectOutline';
import { markup, type Markup } from './markup';
import { PRINT_COLORS } from './printStyles';

const SIZE = { width: 260, height: 220 };
const PADDING = 24;
const KM_PER_DEGREE = 111.32;

/** Grid lines nearer to an edge than this would clip their label or collide with another. */
const LABEL_CLEARANCE = 30;

const { brand, control, muted, outline: gridColor, page } = PRINT_COLORS;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const multiple = [5, 2].find((candidate) => candidate * magnitude <= value) ?? 1;
  return Number((multiple * magnitude).toPrecision(1));
}

function listGridValues(start: number, end: number): number[] {
  const step = roundDownToStep((end - start) / 2);
  const firstIndex = Math.ceil(start / step);
  return Array.from({ length: Math.floor(end / step) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(6)),
  );
}

/** The outline on a grid of degrees, with a scale bar. North is up. */
export function renderOutlineMap(outline: Schemas['MultiPolygon']): Markup {
  const { width, height } = SIZE;
  const { path, camera } = projectOutline(outline, SIZE, PADDING);
  const [west, south, east, north] = getVisibleBounds(camera, SIZE);

  const meridians = listGridValues(west, east).map((lng) => {
    const { x } = projectToScreen([lng, south], camera, SIZE);
    const hasLabel = x > LABEL_CLEARANCE && x < width - LABEL_CLEARANCE;
    return markup`<path d="M${x} 0V${height}" stroke="${gridColor}"/>
      ${hasLabel && markup`<text x="${x}" y="12" text-anchor="middle">${Math.abs(lng)}°${lng < 0 ? 'W' : 'E'}</text>`}`;
  });
  const parallels = listGridValues(south, north).map((lat) => {
    const { y } = projectToScreen([west, lat], camera, SIZE);
    const hasLabel = y > LABEL_CLEARANCE && y < height - LABEL_CLEARANCE;
    return markup`<path d="M0 ${y}H${width}" stroke="${gridColor}"/>
      ${hasLabel && markup`<text x="4" y="${y - 3}">${Math.abs(lat)}°${lat < 0 ? 'S' : 'N'}</text>`}`;
  });

  const widthKm = (east - west) * KM_PER_DEGREE * Math.cos((camera.center[1] * Math.PI) / 180);
  const scaleKm = roundDownToStep(widthKm / 3);
  const scaleLength = (width * scaleKm) / widthKm;

  return markup`<svg viewBox="0 0 ${width} ${height}" font-size="9" fill="${muted}">
    <rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" fill="${page}" stroke="${control}"/>
    ${meridians}${parallels}
    <path d="${path}" fill="${brand}" fill-opacity="0.16" fill-rule="evenodd" stroke="${brand}" stroke-width="1.3" stroke-linejoin="round"/>
    <path d="M8 ${height - 13}v4h${scaleLength}v-4" fill="none" stroke="${muted}"/>
    <text x="${scaleLength + 12}" y="${height - 8}">${scaleKm} km</text>
  </svg>`;
}
