import type { Size } from '~/lib/mercator';

import type { ScreenBox } from '../base/placeLabels';

const TOP_BAR_HEIGHT = 108;
const NOTE_ROW_HEIGHT = 80;
const BUTTON_COLUMN = { width: 64, height: 136 };

/** The parts of the map that the search field, the chips, the notes and the round buttons cover. */
export function listControlBoxes({ width, height }: Size): ScreenBox[] {
  return [
    { x: 0, y: 0, width, height: TOP_BAR_HEIGHT },
    { x: 0, y: height - NOTE_ROW_HEIGHT, width, height: NOTE_ROW_HEIGHT },
    { x: width - BUTTON_COLUMN.width, y: height - BUTTON_COLUMN.height, ...BUTTON_COLUMN },
  ];
}
