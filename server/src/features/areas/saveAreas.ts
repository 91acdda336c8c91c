import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import type { AreaGeometry } from '../../geometry/schemas.js';
import { normalizeSearchText } from '../../lib/searchText.js';
import type { AreaKind, ZoneType } from './schemas.js';

export interface AreaRow {
  id: string;
  kind: AreaKind;
  name: string;
  /** A former or variant name, for search only. */
  alternateName?: string;
  localNames: Record<string, string>;
  zoneType?: ZoneType;
  designation?: string;
  stateName?: string;
  color?: string;
  geometry: AreaGeometry;
  source: string;
  licence: string;
  isSample?: boolean;
}

export function buildSearchText({
  name,
  alternateName,
  localNames,
}: Pick<AreaRow, 'name' | 'alternateName' | 'localNames'>): string {
  const names = [name, alternateName ?? name, ...Object.values(localNames)];
  return `|${[...new Set(names.map(normalizeSearchText))].join('|')}|`;
}

/**
 * Inserts or updates areas by id and returns how many it wrote. It leaves alone every area that a
 * curator has edited or deleted.
 */
export async function saveAreas(database: Queryable, areas: AreaRow[]): Promise<number> {
  const rows = areas.map((area) => ({ ...area, searchText: buildSearchText(area) }));
  const { rowCount } = await database.query(sql`
    INSERT INTO areas (id, kind, name, local_names, search_text, zone_type, designation,
      state_name, color, geometry, source, licence, is_sample)
    SELECT id, kind, name, "localNames", "searchText", "zoneType", designation, "stateName", color,
      ST_GeomFromGeoJSON(geometry), source, licence, coalesce("isSample", false)
    FROM json_to_recordset(${JSON.stringify(rows)}) AS area (
      id text, kind text, name text, "localNames" jsonb, "searchText" text, "zoneType" text,
      designation text, "stateName" text, color text, geometry text, source text, licence text,
      "isSample" boolean)
    ON CONFLICT (id) DO UPDATE SET
      kind = excluded.kind, name = excluded.name, local_names = excluded.local_names,
      search_text = excluded.search_text, zone_type = excluded.zone_type,
      designation = excluded.designation, state_name = excluded.state_name, color = excluded.color,
      geometry = excluded.geometry, source = excluded.source, licence = excluded.licence,
      is_sample = excluded.is_sample
    WHERE NOT areas.is_curator_edited AND NOT areas.is_deleted`);
  return rowCount ?? 0;
}
