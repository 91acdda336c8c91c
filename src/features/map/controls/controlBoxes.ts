import type { Size } from '~/lib/mercator';

import type { ScreenBox } from '../base/placeLabels';

const TOP_BAR_HEIGHT = 108;
const BUTTON_COLUMN = { width: 64, height: 136 };

/** The parts of the map that the search field, the chips and the round buttons cover. */
export function listControlBoxes({ width, height }: Size): ScreenBox[] {
  return [
    { x: 0, y: 0, width, height: TOP_BAR_HEIGHT },
    { x: width - BUTTON_COLUMN.width, y: height - BUTTON_COLUMN.height, ...BUTTON_COLUMN },
  ];
}
