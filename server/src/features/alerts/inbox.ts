import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '../../db/pool.js';
import { queryRow, queryRows } from '../../db/queries.js';
import { createPage } from '../../http/paging.js';
import { getIndiaDay } from '../../lib/dates.js';
import type { InboxQuery, Notification } from './schemas.js';
import { hasTarget, targetJson } from './targets.js';

type NotificationRow = Omit<Notification, 'receivedOn'> & { listedAt: Date };

export async function listNotifications(
  database: Queryable,
  userId: string,
  { limit, cursor }: InboxQuery,
) {
  const afterCursor = cursor
    ? sql`AND (n.listed_at, n.id) < (${cursor.listedAt}, ${cursor.id})`
    : empty;
  const rows = await queryRows<NotificationRow>(
    database,
    sql`SELECT n.id, n.rule_id AS "ruleId", n.listed_at AS "listedAt", n.is_read AS read,
               ${targetJson} AS target
        FROM notifications AS n WHERE n.user_id = ${userId} ${afterCursor}
        ORDER BY n.listed_at DESC, n.id DESC LIMIT ${limit + 1}`,
  );
  const page = createPage(rows, limit, ({ listedAt, id }) => ({ listedAt, id }));
  return { ...page, items: page.items.map(toNotification) };
}

/** Without its target a row withholds its rule too, which would name the species or the area. */
function toNotification({ id, ruleId, listedAt, read, target }: NotificationRow): Notification {
  const receivedOn = getIndiaDay(listedAt);
  return target
    ? { id, receivedOn, target, ruleId, read }
    : { id, receivedOn, target, ruleId: null, read: true };
}

export function countUnreadNotifications(database: Queryable, userId: string) {
  return queryRow<{ unreadCount: number }>(
    database,
    sql`SELECT count(*) AS "unreadCount" FROM notifications AS n
        WHERE n.user_id = ${userId} AND NOT n.is_read AND ${hasTarget}`,
  );
}

/** Marks all of the user's notifications when `ids` is omitted. */
export async function markNotificationsRead(database: Queryable, userId: string, ids?: string[]) {
  await database.query(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND NOT is_read ${ids ? sql`AND id = ANY (${ids})` : empty}`);
}
