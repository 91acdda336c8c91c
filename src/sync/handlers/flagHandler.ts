import { z } from 'zod';

import { hasStatus } from '~/api/errors';
import { enqueueItem } from '~/db/outbox';

import type { OutboxHandler, WriteContext } from '../types';

export const queuedFlagSchema = z.object({
  targetId: z.string(),
  /** Names the record in the Sync Queue, because the phone stores only its user's own records. */
  targetTitle: z.string(),
  reason: z.string(),
  note: z.string(),
});

/** The item is its own target. Otherwise one account's flag would replace another's unsent one. */
export function enqueueFlag(context: WriteContext, flag: z.infer<typeof queuedFlagSchema>) {
  const id = context.ids.createUuid();
  return enqueueItem(context.transaction, {
    id,
    accountId: context.accountId,
    kind: 'flag',
    targetId: id,
    payload: flag,
    createdAt: context.clock.now().getTime(),
  });
}

export const flagHandler: OutboxHandler = {
  isAllowedForVisitors: true,

  async send({ api }, item) {
    const { targetId, reason, note } = queuedFlagSchema.parse(item.payload);
    const body = { targetId, reason, note, flagId: item.id };
    try {
      await api.request((client) => client.POST('/flags', { body }));
    } catch (error) {
      // A record that has been hidden or deleted since needs no flag.
      if (!hasStatus(error, 404)) throw error;
    }
    return { isComplete: true };
  },
};
