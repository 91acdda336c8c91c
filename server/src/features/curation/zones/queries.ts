import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../../db/pool.js';
import { queryRows } from '../../../db/queries.js';
import { createPage } from '../../../http/paging.js';
import { buildSearchCondition } from '../../../lib/buildSearchCondition.js';
import { UNSTATED_LICENCE } from '../../../reference-data/geoSources.js';
import { areaSummaryColumns } from '../../areas/queries.js';
import { buildSearchText } from '../../areas/saveAreas.js';
import type { AreaSummary } from '../../areas/schemas.js';
import type { ZoneInput, ZoneListQuery } from './schemas.js';

export async function listZones(database: Queryable, { q, cursor, limit }: ZoneListQuery) {
  const items = await queryRows<AreaSummary>(
    database,
    sql`SELECT ${areaSummaryColumns} FROM areas
        WHERE kind = 'zone' AND NOT is_deleted AND ${buildSearchCondition(q)}
          ${cursor ? sql`AND (name, id) > (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY name, id LIMIT ${limit + 1}`,
  );
  return createPage(items, limit, ({ name, id }) => [name, id]);
}

/** Does nothing when the id is taken, by a deleted zone or an area of another kind too. */
export async function insertZoneIfMissing(database: Queryable, id: string, zone: ZoneInput) {
  await database.query(sql`
    INSERT INTO areas (id, kind, name, local_names, search_text, zone_type, state_name, geometry,
      source, licence, is_curator_edited)
    VALUES (${id}, 'zone', ${zone.name}, ${zone.localNames}, ${buildSearchText(zone)},
      ${zone.zoneType}, ${zone.stateName}, ST_GeomFromGeoJSON(${JSON.stringify(zone.geometry)}::text),
      ${zone.source}, ${zone.licence ?? UNSTATED_LICENCE}, true)
    ON CONFLICT (id) DO NOTHING`);
}

/**
 * Resolves to whether the zone exists. Its loaded search text and designation stay for as long as
 * its names and its type do.
 */
export async function updateZone(database: Queryable, id: string, zone: ZoneInput) {
  const geometryText = JSON.stringify(zone.geometry);
  const { rowCount } = await database.query(sql`
    UPDATE areas SET
      search_text = CASE WHEN (name, local_names) = (${zone.name}, ${zone.localNames}::jsonb)
                    THEN search_text ELSE ${buildSearchText(zone)} END,
      designation = CASE WHEN zone_type = ${zone.zoneType} THEN designation END,
      name = ${zone.name}, local_names = ${zone.localNames}, zone_type = ${zone.zoneType},
      state_name = ${zone.stateName}, source = ${zone.source},
      licence = ${zone.licence ?? UNSTATED_LICENCE},
      ${zone.geometry ? sql`geometry = ST_GeomFromGeoJSON(${geometryText}::text), is_sample = false,` : empty}
      is_curator_edited = true
    WHERE id = ${id} AND kind = 'zone' AND NOT is_deleted`);
  return rowCount === 1;
}

/** The row stays, so that a reference load does not bring the zone back. */
export async function deleteZone(database: Queryable, id: string): Promise<void> {
  await database.query(sql`UPDATE areas SET is_deleted = true WHERE id = ${id} AND kind = 'zone'`);
}
