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

import bundledLabels from '../../../../assets/map/place-labels.json';

export interface ScreenBox extends ScreenPoint, Size {}

export interface MapLabel {
  id: string;
  /** `city`, `state` or `sea` for a bundled name; `district`, `zone` or `annotation` for a feature. */
  kind: string;
  text: string;
  position: LngLat;
}

export interface PlacedLabel extends MapLabel {
  anchor: MapMarker['anchor'];
}

interface PlacementOptions {
  camera: MapCamera;
  size: Size;
  fontSize: number;
  /** Parts of the screen that labels keep clear of. */
  obstacles: ScreenBox[];
  maxCount: number;
}

/** Half of the dot that marks a city. */
export const CITY_DOT_RADIUS = 3;
const MAX_REGION_LABEL_ZOOM = 6.5;
/** The vertical offsets to try, in points. */
const DEFAULT_LABEL_OFFSETS = [0, -14, 14, -30, 30];
const LABEL_OFFSETS: Partial<Record<string, number[]>> = {
  // At the scale of the country a larger offset would put the name outside its state.
  state: [0, 6, -6],
  // A title stays clear of its point.
  annotation: [18, -18],
};
const LABEL_GAP = 3;
/** Longer text ends in an ellipsis. */
export const MAX_LABEL_WIDTH = 180;
const WIDE_SCRIPT_PATTERN =
  /[\p{Script=Tamil}\p{Script=Telugu}\p{Script=Kannada}\p{Script=Malayalam}]/u;

/** Native text cannot be measured before it is drawn. Signs above or below a letter add no width. */
function estimateTextWidth(text: string, fontSize: number): number {
  const letterCount = text.replace(/[\p{Mn}\p{Cf}]/gu, '').length;
  const letterWidth = fontSize * (WIDE_SCRIPT_PATTERN.test(text) ? 0.9 : 0.57);
  return Math.min(MAX_LABEL_WIDTH, letterCount * letterWidth);
}

function intersectsBox(first: ScreenBox, second: ScreenBox): boolean {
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
  return (LABEL_OFFSETS[kind] ?? DEFAULT_LABEL_OFFSETS).map((offset) => ({
    anchor: 'center',
    point: { x, y: y + offset },
    box: {
      x: x - text.width / 2 - LABEL_GAP,
      y: y + offset - text.height / 2,
      ...text,
      width: text.width + 2 * LABEL_GAP,
    },
  }));
}

/** The bundled names of seas, states and cities that belong at `zoom`, most important first. */
export function listBundledLabels(language: Language, zoom: number): MapLabel[] {
  return bundledLabels.labels
    .filter(
      ({ kind, minZoom }) => zoom >= minZoom && (kind === 'city' || zoom <= MAX_REGION_LABEL_ZOOM),
    )
    .map(({ kind, lng, lat, names }) => ({
      id: `place-${names.en}`,
      kind,
      text: names[language],
      position: [lng, lat],
    }));
}

/** Keeps the labels that fit on screen without touching an obstacle or an earlier label. */
export function placeLabels(labels: MapLabel[], options: PlacementOptions): PlacedLabel[] {
  const { camera, size, fontSize, maxCount } = options;
  const occupiedBoxes = [...options.obstacles];
  const placedLabels: PlacedLabel[] = [];

  for (const label of labels) {
    if (placedLabels.length >= maxCount) break;
    const textSize = { width: estimateTextWidth(label.text, fontSize), height: fontSize * 1.4 };
    const candidate = listCandidates(
      label.kind,
      projectToScreen(label.position, camera, size),
      textSize,
    ).find(
      ({ box }) =>
        isOnScreen(box, size) && !occupiedBoxes.some((other) => intersectsBox(box, other)),
    );
    if (!candidate) continue;

    occupiedBoxes.push(candidate.box);
    const position = unprojectFromScreen(candidate.point, camera, size);
    placedLabels.push({ ...label, position, anchor: candidate.anchor });
  }
  return placedLabels;
}
