import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import sql from 'sql-template-tag';
import { MAX_RECEIPTS_PER_REQUEST } from '../../adapters/push.js';
import type { Queryable } from '../../db/pool.js';
import { queryRows } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { DAY_MS, MINUTE_MS } from '../../lib/dates.js';
import { deleteDevices } from '../devices/queries.js';

/** Expo advises this wait before asking for a receipt, and keeps a receipt for a day. */
export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

/** Stores nothing if the device was unregistered during the request. */
export async function insertTicket(database: Queryable, id: string, pushToken: string, now: Date) {
  await database.query(sql`
    INSERT INTO push_tickets (id, push_token, sent_at)
    SELECT ${id}, push_token, ${now} FROM devices WHERE push_token = ${pushToken} FOR KEY SHARE`);
}

/** For an error in a ticket or a receipt. Expo's message quotes the token, so it is not logged. */
export async function handlePushError(
  { database, logger }: Dependencies,
  pushToken: string,
  { details }: ExpoPushErrorReceipt,
): Promise<void> {
  if (details?.error === 'DeviceNotRegistered') await deleteDevices(database, [pushToken]);
  else logger.warn({ pushError: details?.error }, 'Expo did not deliver a push message');
}

/** A ticket whose receipt is not ready stays for the next run. */
export async function checkPushReceipts(dependencies: Dependencies): Promise<void> {
  const { database, clock, push } = dependencies;
  const nowMs = clock.now().getTime();
  await database.query(
    sql`DELETE FROM push_tickets WHERE sent_at < ${new Date(nowMs - RECEIPT_LIFETIME_MS)}`,
  );
  const dueTickets = await queryRows<{ id: string; pushToken: string }>(
    database,
    sql`SELECT id, push_token AS "pushToken" FROM push_tickets
        WHERE sent_at <= ${new Date(nowMs - RECEIPT_DELAY_MS)}`,
  );

  for (let index = 0; index < dueTickets.length; index += MAX_RECEIPTS_PER_REQUEST) {
    const tickets = dueTickets.slice(index, index + MAX_RECEIPTS_PER_REQUEST);
    const receipts = await push.getReceipts(tickets.map(({ id }) => id));
    for (const { id, pushToken } of tickets) {
      const receipt = receipts[id];
      if (receipt?.status === 'error') await handlePushError(dependencies, pushToken, receipt);
    }
    await database.query(sql`DELETE FROM push_tickets WHERE id = ANY (${Object.keys(receipts)})`);
  }
}
