import path from 'node:path';
import { z } from 'zod';
import type { Queryable } from '../db/pool.js';
import { saveAreas, type AreaRow } from '../features/areas/saveAreas.js';
import type { AreaKind, ZoneType } from '../features/areas/schemas.js';
import { computeSha256 } from '../lib/hashes.js';
import { getLocalNames, optionalTextSchema, requiredTextSchema } from './featureProperties.js';
import { UNSTATED_LICENCE } from './geoSources.js';
import { readFeatureFile } from './readFeatureFile.js';

export interface PublishedAreaOptions {
  filePath: string;
  kind: AreaKind;
  nameProperty: string;
  idProperty?: string;
  stateProperty?: string;
  zoneType?: ZoneType;
  source?: string;
  licence?: string;
  shouldRepair?: boolean;
}

function createPropertiesSchema({ nameProperty, idProperty, stateProperty }: PublishedAreaOptions) {
  return z
    .looseObject({
      ...(stateProperty && { [stateProperty]: optionalTextSchema }),
      ...(idProperty && { [idProperty]: requiredTextSchema }),
      [nameProperty]: requiredTextSchema,
    })
    .transform((properties) => {
      const getText = (name?: string) => optionalTextSchema.parse(name && properties[name]);
      return {
        publishedId: getText(idProperty),
        name: requiredTextSchema.parse(properties[nameProperty]),
        stateName: getText(stateProperty),
        localNames: getLocalNames(properties),
      };
    });
}

/** Ids derive from the source and the feature's key, so that a second load updates the first. */
function createAreaId(kind: AreaKind, source: string, key: string): string {
  const hash = computeSha256(`${source}\n${key}`).toString('hex');
  return `${kind}-${hash.slice(0, 16)}`;
}

/** Loads one GeoJSON file in its publisher's own layout, in one statement. */
export async function loadPublishedAreas(database: Queryable, options: PublishedAreaOptions) {
  const { filePath, kind, zoneType = 'protected_area', shouldRepair } = options;
  const { source = path.basename(filePath), licence = UNSTATED_LICENCE } = options;
  const features = await readFeatureFile(database, {
    filePath,
    propertiesSchema: createPropertiesSchema(options),
    getKey: (properties) => properties.publishedId,
    allowsPoints: kind === 'zone',
    shouldRepair,
  });

  // Distinct areas share names: Bilaspur is a district of two states.
  const countsByName = new Map<string, number>();
  const areas = features.map(({ properties, geometry }): AreaRow => {
    const { publishedId, ...names } = properties;
    const nameOrdinal = (countsByName.get(names.name) ?? 0) + 1;
    countsByName.set(names.name, nameOrdinal);
    return {
      id: createAreaId(kind, source, publishedId ?? `${names.name}\n${nameOrdinal}`),
      kind,
      ...names,
      zoneType: kind === 'zone' ? zoneType : undefined,
      geometry,
      source,
      licence,
    };
  });
  return { rowCount: areas.length, savedCount: await saveAreas(database, areas) };
}
