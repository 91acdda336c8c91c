// The jobs that turn a record, an import or a news article into inbox rows and pushes.
import sql, { type Sql } from 'sql-template-tag';
import { queryRows } from '../../db/queries.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getIndiaDayEnd } from '../../lib/dates.js';
import { enqueuePushes } from '../push/sendPushes.js';
import { selectRuleMatches } from './matchQueries.js';

type MatchDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Alerts each user once, also when several rules match or an import's summary held the record. */
export function matchObservation(dependencies: MatchDependencies, observationId: string) {
  const listedAt = selectListedAt(sql`is_obscured`, dependencies.clock.now());
  return insertNotifications(
    dependencies,
    sql`INSERT INTO notifications (kind, user_id, rule_id, area_id, observation_id, listed_at)
        SELECT DISTINCT ON (user_id)
          'observation', user_id, rule_id, area_id, observation_id, ${listedAt}
        FROM (${selectRuleMatches([observationId])}) AS match
        WHERE NOT EXISTS (
          SELECT FROM notifications AS summary
          WHERE summary.user_id = match.user_id AND summary.kind = 'import'
            AND match.observation_id = ANY (summary.imported_ids))
        ORDER BY user_id, area_id NULLS LAST, rule_id`,
  );
}

export function matchImport(
  dependencies: MatchDependencies,
  { importId, observationIds }: { importId: string; observationIds: string[] },
) {
  const listedAt = selectListedAt(sql`bool_or(is_obscured)`, dependencies.clock.now());
  return insertNotifications(
    dependencies,
    sql`INSERT INTO notifications
          (kind, user_id, rule_id, species_key, area_id, import_id, imported_ids, listed_at)
        SELECT 'import', user_id, rule_id, species_key, area_id, ${importId},
               array_agg(observation_id), ${listedAt}
        FROM (${selectRuleMatches(observationIds)}) AS match
        GROUP BY user_id, rule_id, species_key, area_id`,
  );
}

export function matchNews(dependencies: MatchDependencies, articleId: string) {
  return insertNotifications(
    dependencies,
    sql`INSERT INTO notifications (kind, user_id, rule_id, article_id, listed_at)
        SELECT 'news', r.user_id, r.id, articles.id, ${dependencies.clock.now()}
        FROM articles JOIN alert_rules AS r USING (topic)
        WHERE articles.id = ${articleId} AND articles.kind = 'news' AND articles.is_published
          AND r.is_active`,
  );
}

function selectListedAt(isObscured: Sql, now: Date): Sql {
  return sql`CASE WHEN ${isObscured} THEN ${getIndiaDayEnd(now)}::timestamptz ELSE ${now} END`;
}

function insertNotifications({ database }: MatchDependencies, insertStatement: Sql): Promise<void> {
  return withTransaction(database, async (transaction) => {
    const pushable = await queryRows<{ id: string }>(
      transaction,
      sql`WITH inserted AS (${insertStatement} ON CONFLICT DO NOTHING RETURNING id, user_id)
          SELECT id FROM inserted WHERE user_id IN (SELECT user_id FROM devices)`,
    );
    await enqueuePushes(
      transaction,
      pushable.map(({ id }) => id),
    );
  });
}
