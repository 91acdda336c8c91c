import type pg from 'pg';
import sql from 'sql-template-tag';
import { withTransaction } from '../../db/transaction.js';
import { DAY_MS, getIndiaDay } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import { hasTarget } from '../alerts/targets.js';

/**
 * Sets `push_day` to today on those of `notificationIds` that are unread, unsent and recent, and fit
 * their user's daily limit. A retry on the same day keeps its reservation; on the next it needs a new one.
 */
export function reserveDailyPushes(database: pg.Pool, notificationIds: string[], now: Date) {
  const today = getIndiaDay(now);
  return withTransaction(database, async (transaction) => {
    // Serialises the reservations of all server processes. No network call happens under this lock.
    await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('daily_push_limit'))`);
    await transaction.query(sql`
      WITH candidates AS (
        SELECT n.id, row_number() OVER (PARTITION BY n.user_id ORDER BY n.id)
          + (SELECT count(*) FROM notifications WHERE user_id = n.user_id AND push_day = ${today})
          AS push_number
        FROM notifications AS n
        WHERE n.id = ANY (${notificationIds}) AND n.push_day IS DISTINCT FROM ${today}
          AND NOT n.is_pushed AND NOT n.is_read AND ${hasTarget}
          AND n.listed_at > ${new Date(now.getTime() - DAY_MS)}
      )
      UPDATE notifications SET push_day = ${today}
      WHERE id IN (SELECT id FROM candidates WHERE push_number <= ${limits.pushesPerDay})`);
  });
}
