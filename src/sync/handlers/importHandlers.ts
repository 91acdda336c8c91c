import { getUploadTimeoutMs } from '~/api/createApi';
import {
  deleteUndoneImport,
  markImportUndone,
  startImportAttempt,
  storeServerImport,
} from '~/db/imports';

import { enqueueImportUndo } from '../importQueue';
import type { OutboxHandler } from '../types';

export const importHandler: OutboxHandler = {
  isAllowedForVisitors: false,
  discard: (context, { targetId }) => enqueueImportUndo(context, targetId),

  async send({ api, database, accountId }, { targetId }) {
    const json = await database.transaction((transaction) =>
      startImportAttempt(transaction, targetId),
    );
    if (json === null) return { isComplete: true };
    const summary = await api.request(
      (client) => client.POST('/imports', { body: JSON.parse(json) }),
      { timeoutMs: getUploadTimeoutMs(json.length) },
    );
    return {
      isComplete: true,
      needsPull: true,
      commit: (transaction) => storeServerImport(transaction, accountId, summary),
    };
  },
};

export const importUndoHandler: OutboxHandler = {
  isAllowedForVisitors: false,
  discard: ({ transaction }, { targetId }) => deleteUndoneImport(transaction, targetId),

  async send({ api }, { targetId: id }) {
    await api.request((client) => client.DELETE('/imports/{id}', { params: { path: { id } } }));
    return {
      isComplete: true,
      needsPull: true,
      commit: (transaction) => markImportUndone(transaction, id),
    };
  },
};
