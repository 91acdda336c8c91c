import sql, { type Sql } from 'sql-template-tag';
import { publicFootprint, publicScope } from '../../visibility/scopes.js';

/** A zone without a known boundary is a point. It matches within about 5 km. */
const POINT_ZONE_RADIUS_DEGREES = 0.05;

/**
 * One row for each active rule and public record that match: the rule's `rule_id`, `user_id`,
 * `species_key` and `area_id`, and the record's `observation_id` and `is_obscured`. A user's own
 * records match none of that user's rules.
 */
export function selectRuleMatches(observationIds: string[]): Sql {
  const ruleColumns = sql`r.id AS rule_id, r.user_id, r.species_key, r.area_id`;
  const hasSpecies = sql`(r.species_key IS NULL OR r.species_key = o.species_key)`;
  // One branch for each kind of area, because one OR of them could use no index.
  return sql`
    WITH o AS MATERIALIZED (
      SELECT o.id, o.user_id, o.species_key, o.is_obscured, ${publicFootprint} AS footprint
      FROM observations AS o WHERE o.id = ANY (${observationIds}) AND ${publicScope.condition}
    )
    SELECT rule.*, o.id AS observation_id, o.is_obscured
    FROM o, LATERAL (
      SELECT ${ruleColumns} FROM alert_rules AS r
      WHERE r.is_active AND r.area_id IS NULL AND r.drawn_area IS NULL
        AND r.species_key = o.species_key
      UNION ALL
      SELECT ${ruleColumns} FROM alert_rules AS r
      WHERE r.is_active AND ${hasSpecies} AND r.area_id = ANY (ARRAY(
        SELECT id FROM areas
        WHERE NOT is_deleted AND geometry && ST_Expand(o.footprint, ${POINT_ZONE_RADIUS_DEGREES})
          AND CASE WHEN area_km2 IS NULL
                THEN ST_Distance(geometry, o.footprint) <= ${POINT_ZONE_RADIUS_DEGREES}
                ELSE ST_Intersects(geometry, o.footprint) END))
      UNION ALL
      SELECT ${ruleColumns} FROM alert_rules AS r
      WHERE r.is_active AND ${hasSpecies} AND ST_Intersects(r.drawn_area, o.footprint)
    ) AS rule
    WHERE rule.user_id IS DISTINCT FROM o.user_id`;
}
