import { saveAreas, type AreaRow } from '../../src/features/areas/saveAreas.js';
import type { ZoneType } from '../../src/features/areas/schemas.js';
import { saveRanges } from '../../src/features/ranges/saveRanges.js';
import type { AreaGeometry } from '../../src/geometry/schemas.js';
import type { DataContext } from '../loadDataSets.js';
import { districtOutlines } from './outlines/districts.js';
import { habitatOutlines } from './outlines/habitats.js';
import { rangeOutlines } from './outlines/ranges.js';
import { zoneOutlines } from './outlines/zones.js';
import { parseRing } from './parsePositions.js';

const SAMPLE_MARK = { source: 'Sample outlines', licence: 'CC0 1.0', isSample: true };

const zoneTypesByDesignation: Partial<Record<string, ZoneType>> = {
  'Ramsar Site': 'wetland',
  'Community Reserve': 'community_reserve',
};

function buildArea(kind: AreaRow['kind'], outline: { name: string; hi: string; ring: string }) {
  const { name, hi, ring } = outline;
  const geometry: AreaGeometry = ring.includes(',')
    ? { type: 'Polygon', coordinates: [parseRing(ring)] }
    : { type: 'Point', coordinates: ring.split(' ').map(Number) };
  const id = `sample-${name.toLowerCase().replaceAll(' ', '-')}`;
  return { id, kind, name, localNames: { hi }, geometry, ...SAMPLE_MARK };
}

/** Fills every map layer. It has no states, because a border must follow the official depiction. */
export async function loadSampleAreas({ transaction }: DataContext): Promise<void> {
  await saveAreas(transaction, [
    ...districtOutlines.map((outline) => ({
      ...buildArea('district', outline),
      stateName: outline.state,
    })),
    ...zoneOutlines.map((outline) => ({
      ...buildArea('zone', outline),
      stateName: outline.state,
      designation: outline.designation,
      zoneType: zoneTypesByDesignation[outline.designation] ?? 'protected_area',
    })),
    ...habitatOutlines.map((outline) => ({
      ...buildArea('habitat', outline),
      designation: outline.biome,
      color: outline.color,
    })),
  ]);
  await saveRanges(
    transaction,
    rangeOutlines.map(({ scientificName, rings }) => ({
      scientificName,
      geometry: { type: 'MultiPolygon', coordinates: rings.map((ring) => [parseRing(ring)]) },
      ...SAMPLE_MARK,
    })),
  );
}

export async function removeSampleAreas({ transaction }: DataContext): Promise<void> {
  await transaction.query('DELETE FROM areas WHERE is_sample');
  await transaction.query('DELETE FROM species_ranges WHERE is_sample');
}
