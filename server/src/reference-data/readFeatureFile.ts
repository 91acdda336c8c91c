import { readFile } from 'node:fs/promises';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import type { Queryable } from '../db/pool.js';
import { queryRows } from '../db/queries.js';
import { findGeometryDefect } from '../geometry/findGeometryDefect.js';
import { GeoJsonError, parseFeatures, type Feature } from '../geometry/parseFeatures.js';
import type { AreaGeometry } from '../geometry/schemas.js';
import { OperatorError } from '../lib/OperatorError.js';

export interface FeatureFileOptions<Properties> {
  filePath: string;
  propertiesSchema: z.ZodType<Properties>;
  /** Two features with one key are an error. */
  getKey?: (properties: Properties) => string | undefined;
  /** The keys of earlier files. This file's keys are added to it. */
  usedKeys?: Set<string>;
  allowsPoints?: boolean;
  /** Repairs invalid polygons instead of rejecting the file. */
  shouldRepair?: boolean;
}

export interface ParsedFeature<Properties> {
  properties: Properties;
  geometry: AreaGeometry;
}

async function repairGeometries(database: Queryable, features: Feature[]): Promise<Feature[]> {
  const texts = features.map((feature) => JSON.stringify(feature.geometry));
  const repairs = await queryRows<{ index: number; geometry: AreaGeometry }>(
    database,
    sql`
      SELECT ordinality::int - 1 AS index, ST_AsGeoJSON(repaired, 15)::json AS geometry
      FROM unnest(${texts}::text[]) WITH ORDINALITY AS geojson,
        ST_GeomFromGeoJSON(geojson) AS geometry,
        ST_CollectionExtract(ST_MakeValid(geometry), 3) AS repaired
      WHERE NOT ST_IsValid(geometry, 0) AND NOT ST_IsEmpty(repaired)`,
  );
  const geometriesByIndex = new Map(repairs.map(({ index, geometry }) => [index, geometry]));
  return features.map((feature, index) => ({
    ...feature,
    geometry: geometriesByIndex.get(index) ?? feature.geometry,
  }));
}

function parseProperties<Properties>(
  features: Feature[],
  { propertiesSchema, getKey, usedKeys = new Set(), allowsPoints }: FeatureFileOptions<Properties>,
): ParsedFeature<Properties>[] {
  return features.map(({ properties, geometry }, index) => {
    if (geometry.type === 'Point' && !allowsPoints) {
      throw new GeoJsonError('geometry must be a Polygon or MultiPolygon, received Point', index);
    }
    const result = propertiesSchema.safeParse(properties);
    if (!result.success) {
      const [issue] = result.error.issues;
      const available = `its properties are: ${Object.keys(properties).join(', ')}`;
      const message = `property ${issue?.path.join('.')}: ${issue?.message}; ${available}`;
      throw new GeoJsonError(message, index);
    }
    const key = getKey?.(result.data);
    if (key !== undefined) {
      if (usedKeys.has(key)) throw new GeoJsonError(`${key} occurs more than once`, index);
      usedKeys.add(key);
    }
    return { properties: result.data, geometry };
  });
}

/** Reads and validates a GeoJSON file. A defect is an OperatorError naming the file and feature. */
export async function readFeatureFile<Properties>(
  database: Queryable,
  options: FeatureFileOptions<Properties>,
): Promise<ParsedFeature<Properties>[]> {
  const { filePath, shouldRepair } = options;
  const text = await readFile(filePath, 'utf8').catch((cause: Error) => {
    throw new OperatorError(`${filePath}: cannot read the file (${cause.message})`);
  });
  try {
    const publishedFeatures = parseFeatures(text);
    const features = parseProperties(
      shouldRepair ? await repairGeometries(database, publishedFeatures) : publishedFeatures,
      options,
    );
    const geometries = features.map((feature) => feature.geometry);
    const defect = await findGeometryDefect(database, geometries);
    if (defect) throw new GeoJsonError(`invalid geometry: ${defect.reason}`, defect.index);
    return features;
  } catch (error) {
    if (error instanceof GeoJsonError) throw new OperatorError(`${filePath}: ${error.message}`);
    throw error;
  }
}
