import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Pool } from 'undici';

const DEFAULT_TIMEOUT_MS = 10_000;

export const MAX_MESSAGES_PER_REQUEST = Expo.pushNotificationChunkSizeLimit;
export const MAX_RECEIPTS_PER_REQUEST = Expo.pushNotificationReceiptChunkSizeLimit;

/** Each call is one request, and rejects when the service fails or times out. */
export interface PushClient {
  /** Returns one ticket for each message, in the same order. */
  sendMessages(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]>;
  /** A receipt that is not ready is absent from the result. */
  getReceipts(ticketIds: string[]): Promise<Record<string, ExpoPushReceipt>>;
}

interface PushClientOptions {
  baseUrl: string;
  accessToken?: string;
  timeoutMs?: number;
}

export function createExpoPushClient({
  baseUrl,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PushClientOptions): PushClient {
  // The SDK has no option for a timeout or a host. A Pool sends every request to its own origin.
  const httpAgent = new Pool(new URL(baseUrl).origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ httpAgent, accessToken });
  return {
    sendMessages: (messages) => expo.sendPushNotificationsAsync(messages),
    getReceipts: (ticketIds) => expo.getPushNotificationReceiptsAsync(ticketIds),
  };
}
