import type { AreaRow } from '../../src/features/areas/saveAreas.js';
import { buildRectangle } from './geojson.js';

export function buildArea(id: string, overrides: Partial<AreaRow> = {}): AreaRow {
  const kind = overrides.kind ?? 'zone';
  return {
    id,
    kind,
    name: id,
    localNames: {},
    zoneType: kind === 'zone' ? 'protected_area' : undefined,
    geometry: buildRectangle([76, 11, 77, 12]),
    source: 'Forest department',
    licence: 'CC0 1.0',
    ...overrides,
  };
}
