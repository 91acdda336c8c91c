import { VISITOR_ACCOUNT_ID } from '~/db/accounts';
import { purgeRecord, revertToServerCopy } from '~/db/recordWrites';

import type { OutboxHandler } from '../types';

/** The payload is the record's kind. The record is hidden for as long as the item exists. */
export const deletionHandler: OutboxHandler = {
  isAllowedForVisitors: true,

  async send({ api, accountId }, { targetId, payload }) {
    // A visitor's record has never left the phone.
    if (accountId !== VISITOR_ACCOUNT_ID) {
      const path = payload === 'annotation' ? '/annotations/{id}' : '/observations/{id}';
      await api.request((client) => client.DELETE(path, { params: { path: { id: targetId } } }));
    }
    return { isComplete: true, commit: (transaction) => purgeRecord(transaction, targetId) };
  },

  discard: ({ transaction }, { targetId }) => revertToServerCopy(transaction, targetId),
};
