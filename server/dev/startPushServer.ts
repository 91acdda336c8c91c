// A stand-in for Expo's push API, written from expo-server-sdk's types. It delivers nothing.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import express, { type Request } from 'express';
import { getLoopbackPort } from './getLoopbackPort.js';

export type PushMessage = ExpoPushMessage & { to: string };
export type PushServer = Awaited<ReturnType<typeof startPushServer>>;
type JsonRequest<Body> = Request<unknown, unknown, Body>;

const DEVICE_NOT_REGISTERED = {
  status: 'error',
  message: 'The recipient is not a registered push notification recipient',
  details: { error: 'DeviceNotRegistered' },
} as const;

export async function startPushServer() {
  const messagesByTicketId = new Map<string, PushMessage>();
  const unregisteredTokens = new Set<string>();
  let availability: 'available' | 'failing' | 'stalled' = 'available';

  function acceptMessage(message: PushMessage): ExpoPushTicket {
    if (unregisteredTokens.has(message.to)) return DEVICE_NOT_REGISTERED;
    const id = randomUUID();
    messagesByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function getReceipt(ticketId: string): ExpoPushReceipt | undefined {
    const message = messagesByTicketId.get(ticketId);
    if (!message) return undefined;
    return unregisteredTokens.has(message.to) ? DEVICE_NOT_REGISTERED : { status: 'ok' };
  }

  const server = express()
    .use(express.json({ limit: '1mb' }))
    .use((_request, response, next) => {
      if (availability === 'available') next();
      if (availability === 'failing') response.sendStatus(503);
    })
    .post('/--/api/v2/push/send', ({ body }: JsonRequest<PushMessage[]>, response) => {
      response.json({ data: body.map(acceptMessage) });
    })
    .post('/--/api/v2/push/getReceipts', ({ body }: JsonRequest<{ ids: string[] }>, response) => {
      response.json({ data: Object.fromEntries(body.ids.map((id) => [id, getReceipt(id)])) });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${getLoopbackPort(server)}`,
    /** The accepted messages, oldest first: all of them, or those to one push token. */
    listMessages: (to?: string) =>
      [...messagesByTicketId.values()].filter((message) => !to || message.to === to),
    /** From now on the token's tickets and receipts report DeviceNotRegistered. */
    unregisterToken: (pushToken: string) => void unregisteredTokens.add(pushToken),
    /** 'failing' answers 503, and 'stalled' never answers. */
    setAvailability: (value: typeof availability) => void (availability = value),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
