import type { ExpoPushMessage } from 'expo-server-sdk';
import sql from 'sql-template-tag';
import { MAX_MESSAGES_PER_REQUEST } from '../../adapters/push.js';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../i18n/languages.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { DAY_MS, getIndiaDay } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import type { NotificationTarget } from '../alerts/schemas.js';
import { hasTarget, targetJson } from '../alerts/targets.js';
import { reserveDailyPushes } from './dailyLimit.js';
import { getPushText } from './pushText.js';
import { handlePushError, insertTicket } from './receipts.js';

/** The Android channel that the app creates. */
const CHANNEL_ID = 'alerts';
/** One job is one request, so a retry repeats no message that Expo has acknowledged. */
const NOTIFICATIONS_PER_JOB = Math.floor(MAX_MESSAGES_PER_REQUEST / limits.devicesPerUser);
/** After the default of 0, so that pushes that time out do not delay the matching jobs. */
const PUSH_JOB_PRIORITY = 1;

interface Delivery {
  notificationId: string;
  pushToken: string;
  language: Language;
  target: NotificationTarget;
}

export async function enqueuePushes(transaction: Queryable, allIds: string[]): Promise<void> {
  for (let index = 0; index < allIds.length; index += NOTIFICATIONS_PER_JOB) {
    const notificationIds = allIds.slice(index, index + NOTIFICATIONS_PER_JOB);
    await enqueueJob(transaction, 'sendPushes', { notificationIds }, PUSH_JOB_PRIORITY);
  }
}

/** Rejects when Expo fails, which makes the job runner try again with backoff. */
export async function sendPushes(dependencies: Dependencies, notificationIds: string[]) {
  const { database, clock, push } = dependencies;
  const now = clock.now();
  await reserveDailyPushes(database, notificationIds, now);
  const deliveries = await listDeliveries(database, notificationIds, now);
  if (deliveries.length === 0) return;

  const tickets = await push.sendMessages(deliveries.map(buildMessage));
  const pushedIds = deliveries.map(({ notificationId }) => notificationId);
  await database.query(
    sql`UPDATE notifications SET is_pushed = true WHERE id = ANY (${pushedIds})`,
  );
  for (const [index, { pushToken }] of deliveries.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') await insertTicket(database, ticket.id, pushToken, now);
    if (ticket?.status === 'error') await handlePushError(dependencies, pushToken, ticket);
  }
}

function listDeliveries(database: Queryable, notificationIds: string[], now: Date) {
  return queryRows<Delivery>(
    database,
    sql`SELECT n.id AS "notificationId", devices.push_token AS "pushToken", users.language,
               ${targetJson} AS target
        FROM notifications AS n
        JOIN users ON users.id = n.user_id
        JOIN devices ON devices.user_id = n.user_id
        WHERE n.id = ANY (${notificationIds}) AND n.push_day = ${getIndiaDay(now)}
          AND NOT n.is_pushed AND ${hasTarget}`,
  );
}

function buildMessage({ notificationId, pushToken, language, target }: Delivery): ExpoPushMessage {
  const targetId = target.kind === 'import' ? undefined : target.id;
  return {
    to: pushToken,
    ...getPushText(target, language),
    data: { notificationId, kind: target.kind, targetId },
    channelId: CHANNEL_ID,
    sound: 'default',
    ttl: DAY_MS / 1000,
    // A message that is sent again after a timeout replaces the first on the phone.
    collapseId: notificationId,
    tag: notificationId,
  };
}
