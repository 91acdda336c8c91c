// Writes the two styles that an operator publishes to Mapbox (docs/maps.md).
import { writeFileSync } from 'node:fs';

import { buildMapboxStyle } from './buildMapboxStyle';

for (const scheme of ['light', 'dark'] as const) {
  const style = buildMapboxStyle(scheme);
  writeFileSync(`assets/map/mapbox-style-${scheme}.json`, `${JSON.stringify(style, null, 2)}\n`);
}
