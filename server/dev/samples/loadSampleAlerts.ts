import sql from 'sql-template-tag';
import type { Queryable } from '../../src/db/pool.js';
import { queryOptionalRow, queryRows } from '../../src/db/queries.js';
import { selectRuleMatches } from '../../src/features/alerts/matchQueries.js';
import { DAY_MS } from '../../src/lib/dates.js';
import type { DataContext } from '../loadDataSets.js';
import { ensureAccount, testLogins } from '../testLogins.js';

const NOTIFICATIONS_PER_RULE = 3;
const CANDIDATE_RECORD_COUNT = 3000;

/** Gives a test login some rules, and an inbox of the latest records that match them. */
export async function loadSampleAlerts({ dependencies, transaction }: DataContext): Promise<void> {
  const now = dependencies.clock.now();
  const userId = await ensureAccount(transaction, testLogins.contributor);
  await insertRules(transaction, userId, now);

  const candidates = await queryRows<{ id: string }>(
    transaction,
    sql`SELECT id FROM observations WHERE is_public
        ORDER BY observed_on DESC, id DESC LIMIT ${CANDIDATE_RECORD_COUNT}`,
  );
  await transaction.query(sql`
    INSERT INTO notifications (kind, user_id, rule_id, area_id, observation_id, listed_at, is_read)
    SELECT 'observation', user_id, rule_id, area_id, observation_id,
           ${now}::timestamptz - (recency - 1) * ${DAY_MS} * interval '1 millisecond', recency > 1
    FROM (
      SELECT match.*, row_number() OVER (PARTITION BY rule_id ORDER BY observed_on DESC) AS recency
      FROM (${selectRuleMatches(candidates.map(({ id }) => id))}) AS match
      JOIN observations ON observations.id = observation_id
      WHERE match.user_id = ${userId}
    ) AS ranked
    WHERE recency <= ${NOTIFICATIONS_PER_RULE}
    ON CONFLICT DO NOTHING`);
}

async function insertRules(transaction: Queryable, userId: string, now: Date): Promise<void> {
  const findAreaId = async (kind: string, name: string) => {
    const area = await queryOptionalRow<{ id: string }>(
      transaction,
      sql`SELECT id FROM areas WHERE kind = ${kind} AND name LIKE ${`${name}%`} ORDER BY id`,
    );
    return area?.id;
  };
  const wayanadId = await findAreaId('district', 'Wayanad');
  const kazirangaId = await findAreaId('zone', 'Kaziranga');
  const rules = [
    { kind: 'species', species_id: 'panthera-tigris' },
    { kind: 'species', species_id: 'elephas-maximus', area_id: wayanadId },
    ...(kazirangaId ? [{ kind: 'area', area_id: kazirangaId }] : []),
    { kind: 'news', topic: 'wetlands' },
    { kind: 'species', species_id: 'pavo-cristatus', is_paused: true },
  ];
  for (const [index, rule] of rules.entries()) {
    await transaction.query(sql`
      INSERT INTO alert_rules (id, user_id, kind, species_key, area_id, topic, is_active, created_at)
      SELECT gen_random_uuid(), ${userId}, kind, species_key, area_id, topic,
             is_paused IS NOT TRUE, ${new Date(now.getTime() - index * DAY_MS)}
      FROM json_to_record(${JSON.stringify(rule)})
        AS rule (kind text, species_id text, area_id text, topic text, is_paused boolean)
      LEFT JOIN species ON species.id = species_id`);
  }
}
