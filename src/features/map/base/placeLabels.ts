import type { MapMarker } from '~/adapters/map/types';
import type { Language } from '~/lib/languages';
import {
  projectToScreen,
  unprojectFromScreen,
  type LngLat,
  type MapCamera,
  type ScreenPoint,
  type Size,
} from '~/lib/mercator';

import placeLabels from '../../../../assets/map/place-labels.json';

export interface ScreenBox extends ScreenPoint, Size {}

export interface PlacedLabel {
  id: string;
  kind: string;
  text: string;
  position: LngLat;
  anchor: MapMarker['anchor'];
}

interface PlacementOptions {
  camera: MapCamera;
  size: Size;
  language: Language;
  fontSize: number;
  /** Parts of the screen that labels keep clear of. */
  obstacles: ScreenBox[];
  maxCount: number;
}

/** Half of the dot that marks a city. */
export const CITY_DOT_RADIUS = 3;
const MAX_REGION_LABEL_ZOOM = 7.5;
const REGION_LABEL_OFFSETS = [0, -14, 14, -28, 28];
/** The width of an average letter, in font sizes. Vowel signs above or below a letter take none. */
const LETTER_WIDTHS: Partial<Record<Language, number>> = {
  en: 0.56,
  ta: 0.85,
  ml: 0.75,
  te: 0.8,
  kn: 0.7,
};
const DEFAULT_LETTER_WIDTH = 0.58;

function estimateTextWidth(text: string, language: Language, fontSize: number): number {
  const letterCount = text.replace(/[\p{Mn}\p{Cf}]/gu, '').length;
  return letterCount * fontSize * (LETTER_WIDTHS[language] ?? DEFAULT_LETTER_WIDTH);
}

function overlaps(first: ScreenBox, second: ScreenBox): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isOnScreen({ x, y, width, height }: ScreenBox, size: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= size.width && y + height <= size.height;
}

interface Candidate {
  anchor: PlacedLabel['anchor'];
  point: ScreenPoint;
  box: ScreenBox;
}

/** A city's name goes to either side of its dot; a region's name may move up or down a little. */
function listCandidates(kind: string, { x, y }: ScreenPoint, text: Size): Candidate[] {
  if (kind === 'city') {
    const box = { y: y - text.height / 2, width: text.width + 14, height: text.height };
    return [
      { anchor: 'left', point: { x, y }, box: { ...box, x: x - CITY_DOT_RADIUS } },
      { anchor: 'right', point: { x, y }, box: { ...box, x: x + CITY_DOT_RADIUS - box.width } },
    ];
  }
  return REGION_LABEL_OFFSETS.map((offset) => ({
    anchor: 'center',
    point: { x, y: y + offset },
    box: {
      x: x - text.width / 2 - 3,
      y: y + offset - text.height / 2,
      ...text,
      width: text.width + 6,
    },
  }));
}

/** Chooses the bundled place names that fit on screen without touching each other or an obstacle. */
export function choosePlaceLabels(options: PlacementOptions): PlacedLabel[] {
  const { camera, size, language, fontSize, maxCount } = options;
  const occupiedBoxes = [...options.obstacles];
  const placedLabels: PlacedLabel[] = [];

  for (const { kind, minZoom, lng, lat, names } of placeLabels.labels) {
    if (placedLabels.length >= maxCount) break;
    if (camera.zoom < minZoom || (kind !== 'city' && camera.zoom > MAX_REGION_LABEL_ZOOM)) continue;

    const text = names[language];
    const textSize = { width: estimateTextWidth(text, language, fontSize), height: fontSize * 1.4 };
    const candidate = listCandidates(
      kind,
      projectToScreen([lng, lat], camera, size),
      textSize,
    ).find(
      ({ box }) => isOnScreen(box, size) && !occupiedBoxes.some((other) => overlaps(box, other)),
    );
    if (!candidate) continue;

    occupiedBoxes.push(candidate.box);
    const position = unprojectFromScreen(candidate.point, camera, size);
    placedLabels.push({ id: `place-${names.en}`, kind, text, position, anchor: candidate.anchor });
  }
  return placedLabels;
}
