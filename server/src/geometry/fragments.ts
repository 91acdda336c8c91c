import sql, { type Sql } from 'sql-template-tag';
import type { BoundingBox } from '../lib/coordinates.js';

/** ST_Envelope turns a box without area, which is an invalid polygon, into a point or a line. */
export function makeEnvelope([west, south, east, north]: BoundingBox): Sql {
  return sql`ST_Envelope(ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326))`;
}

/** The geometry's bounding box as an array of west, south, east and north. */
export function selectBounds(geometry: Sql): Sql {
  return sql`ARRAY[
    ST_XMin(${geometry}), ST_YMin(${geometry}), ST_XMax(${geometry}), ST_YMax(${geometry})]`;
}
