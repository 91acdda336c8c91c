import sql from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertValidGeometry } from '../../geometry/assertValidGeometry.js';
import { ApiError } from '../../http/problems.js';
import { limits } from '../../limits.js';
import { resolveSpeciesKey } from '../species/speciesKeys.js';
import { selectAreaJson, selectSpeciesJson } from './fragments.js';
import type { AlertRule, AlertRuleInput } from './schemas.js';

const allRules = sql`
  SELECT r.id, r.kind, r.topic, r.is_active AS active,
    ${selectSpeciesJson(sql`r.species_key`)} AS species,
    ${selectAreaJson(sql`r.area_id`)} AS area,
    EXISTS (SELECT FROM areas WHERE id = r.area_id AND is_deleted) AS "isAreaRemoved",
    ST_AsGeoJSON(r.drawn_area)::json AS "areaGeo"
  FROM alert_rules AS r`;

export function listRules(database: Queryable, userId: string): Promise<AlertRule[]> {
  return queryRows<AlertRule>(
    database,
    sql`${allRules} WHERE r.user_id = ${userId} ORDER BY r.created_at DESC, r.id`,
  );
}

export function saveRule(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  id: string,
  { kind, speciesId, areaId, areaGeo, topic, active }: AlertRuleInput,
): Promise<AlertRule> {
  return withTransaction(database, async (transaction) => {
    const speciesKey = await resolveSpeciesKey(transaction, speciesId);
    if (areaId) await assertAreaExists(transaction, areaId);
    if (areaGeo) await assertValidGeometry(transaction, areaGeo, limits.drawnGeometryVertices);
    await assertBelowRuleLimit(transaction, userId, id);

    const { rowCount } = await transaction.query(sql`
      INSERT INTO alert_rules
        (id, user_id, kind, species_key, area_id, drawn_area, topic, is_active, created_at)
      VALUES (${id}, ${userId}, ${kind}, ${speciesKey}, ${areaId},
              ST_GeomFromGeoJSON(${areaGeo}::json), ${topic}, ${active}, ${clock.now()})
      ON CONFLICT (id) DO UPDATE
      SET kind = excluded.kind, species_key = excluded.species_key, area_id = excluded.area_id,
          drawn_area = excluded.drawn_area, topic = excluded.topic, is_active = excluded.is_active
      WHERE alert_rules.user_id = excluded.user_id`);
    if (rowCount === 0) {
      throw new ApiError('not_found', `The account has no alert rule with the id ${id}`);
    }
    return queryRow<AlertRule>(transaction, sql`${allRules} WHERE r.id = ${id}`);
  });
}

export async function deleteRule(database: Queryable, userId: string, id: string): Promise<void> {
  await database.query(sql`DELETE FROM alert_rules WHERE id = ${id} AND user_id = ${userId}`);
}

/** A deleted zone passes, so that a rule that has one can still be paused or restored. */
async function assertAreaExists(database: Queryable, areaId: string): Promise<void> {
  const { rowCount } = await database.query(sql`SELECT FROM areas WHERE id = ${areaId}`);
  if (rowCount === 0) throw new ApiError('not_found', `No area has the id ${areaId}`);
}

async function assertBelowRuleLimit(transaction: Queryable, userId: string, savedRuleId: string) {
  // The lock serialises the concurrent saves of one account.
  await transaction.query(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  const { otherRuleCount } = await queryRow<{ otherRuleCount: number }>(
    transaction,
    sql`SELECT count(*) AS "otherRuleCount" FROM alert_rules
        WHERE user_id = ${userId} AND id <> ${savedRuleId}`,
  );
  if (otherRuleCount >= limits.alertRulesPerUser) {
    throw new ApiError(
      'too_many_alert_rules',
      `An account may have at most ${limits.alertRulesPerUser} alert rules`,
    );
  }
}
