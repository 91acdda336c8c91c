import path from 'node:path';
import { z } from 'zod';
import type { Queryable } from '../db/pool.js';
import { saveAreas } from '../features/areas/saveAreas.js';
import { zoneTypeSchema, type AreaKind } from '../features/areas/schemas.js';
import { saveRanges } from '../features/ranges/saveRanges.js';
import { getLocalNames, optionalTextSchema, requiredTextSchema } from './featureProperties.js';
import {
  UNSTATED_LICENCE,
  districtAttribution,
  getAttribution,
  habitatAttribution,
  stateAttribution,
  type Attribution,
} from './geoSources.js';
import { readFeatureFile } from './readFeatureFile.js';

interface AreaFile {
  fileName: string;
  kind: AreaKind;
  attribution?: Attribution;
}

const AREA_FILES: AreaFile[] = [
  { fileName: 'states.geojson', kind: 'state', attribution: stateAttribution },
  { fileName: 'districts.geojson', kind: 'district', attribution: districtAttribution },
  { fileName: 'zones.geojson', kind: 'zone' },
  { fileName: 'zone_points.geojson', kind: 'zone' },
  { fileName: 'habitats.geojson', kind: 'habitat', attribution: habitatAttribution },
];
const RANGE_FILE_NAME = 'species_ranges.geojson';

const attributionFields = { source: optionalTextSchema, licence: optionalTextSchema };

const areaPropertiesSchema = z.looseObject({
  ...attributionFields,
  id: requiredTextSchema,
  name: requiredTextSchema,
  alternate_name: optionalTextSchema,
  state: optionalTextSchema,
  designation: optionalTextSchema,
  biome: optionalTextSchema,
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i, 'must be #rrggbb')
    .optional(),
});
const zonePropertiesSchema = areaPropertiesSchema.extend({ type: zoneTypeSchema });

const rangePropertiesSchema = z.object({
  ...attributionFields,
  scientific_name: requiredTextSchema,
});

async function loadAreaLayer(
  database: Queryable,
  geoDirectory: string,
  file: AreaFile,
  usedIds: Set<string>,
) {
  const { fileName, kind, attribution = { source: fileName, licence: UNSTATED_LICENCE } } = file;
  const features = await readFeatureFile(database, {
    filePath: path.join(geoDirectory, fileName),
    propertiesSchema: kind === 'zone' ? zonePropertiesSchema : areaPropertiesSchema,
    getKey: (properties) => properties.id,
    usedKeys: usedIds,
    allowsPoints: kind === 'zone',
  });
  const areas = features.map(({ properties, geometry }) => ({
    id: properties.id,
    kind,
    name: properties.name,
    alternateName: properties.alternate_name,
    localNames: getLocalNames(properties),
    zoneType: kind === 'zone' ? zoneTypeSchema.parse(properties.type) : undefined,
    designation: properties.designation ?? properties.biome,
    stateName: properties.state,
    color: properties.color,
    geometry,
    ...getAttribution(properties, attribution),
  }));
  return { rowCount: areas.length, savedCount: await saveAreas(database, areas) };
}

async function loadRanges(database: Queryable, geoDirectory: string) {
  const features = await readFeatureFile(database, {
    filePath: path.join(geoDirectory, RANGE_FILE_NAME),
    propertiesSchema: rangePropertiesSchema,
    getKey: (properties) => properties.scientific_name,
  });
  const ranges = features.map(({ properties, geometry }) => ({
    scientificName: properties.scientific_name,
    geometry,
    ...getAttribution(properties, { source: RANGE_FILE_NAME, licence: UNSTATED_LICENCE }),
  }));
  return { rowCount: ranges.length, savedCount: await saveRanges(database, ranges) };
}

export function describeLoad(fileName: string, counts: { rowCount: number; savedCount: number }) {
  const keptCount = counts.rowCount - counts.savedCount;
  const keptNote = keptCount > 0 ? `, ${keptCount} left as curators changed them` : '';
  return `${fileName}: ${counts.savedCount} loaded${keptNote}`;
}

/** Loads the `geo` subdirectory of `directory`. */
export async function loadReferenceGeography(
  database: Queryable,
  directory: string,
  onProgress: (message: string) => void,
): Promise<void> {
  const geoDirectory = path.join(directory, 'geo');
  const usedIds = new Set<string>();
  for (const file of AREA_FILES) {
    const counts = await loadAreaLayer(database, geoDirectory, file, usedIds);
    onProgress(describeLoad(`geo/${file.fileName}`, counts));
  }
  onProgress(describeLoad(`geo/${RANGE_FILE_NAME}`, await loadRanges(database, geoDirectory)));
}
