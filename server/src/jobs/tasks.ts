import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { matchImport, matchNews, matchObservation } from '../features/alerts/matching.js';
import { deleteExpiredCredentials } from '../features/auth/queries.js';
import { removeMediaFiles, removeOrphanedMedia } from '../features/media/removal.js';
import { sendInvitation } from '../features/projects/sendInvitation.js';
import { checkPushReceipts } from '../features/push/receipts.js';
import { sendPushes } from '../features/push/sendPushes.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker's way to type payloads
  namespace GraphileWorker {
    interface Tasks {
      removeMediaFiles: { keys: string[] };
      sendInvitation: { id: string };
      matchObservation: { observationId: string };
      matchImport: { importId: string; observationIds: string[] };
      matchNews: { articleId: string };
      sendPushes: { notificationIds: string[] };
      checkPushReceipts: Record<string, never>;
      removeOrphanedMedia: Record<string, never>;
      deleteExpiredCredentials: Record<string, never>;
      unlockAbandonedJobs: Record<string, never>;
    }
  }
}

/** Times are UTC. Each entry runs once, however many server processes there are. */
export const CRONTAB = `
30 21 * * * removeOrphanedMedia
10 * * * * deleteExpiredCredentials
*/15 * * * * checkPushReceipts ?max=1
* * * * * unlockAbandonedJobs
`;

/** A task that rejects is retried with backoff, so every task is idempotent. */
export function createTasks(dependencies: Dependencies): TaskList {
  const { database, clock, mediaStorage } = dependencies;
  return {
    removeMediaFiles: ({ keys }) => removeMediaFiles(mediaStorage, keys),
    sendInvitation: ({ id }) => sendInvitation(dependencies, id),
    matchObservation: ({ observationId }) => matchObservation(dependencies, observationId),
    matchImport: (payload) => matchImport(dependencies, payload),
    matchNews: ({ articleId }) => matchNews(dependencies, articleId),
    sendPushes: ({ notificationIds }) => sendPushes(dependencies, notificationIds),
    checkPushReceipts: () => checkPushReceipts(dependencies),
    removeOrphanedMedia: () => removeOrphanedMedia(database, clock.now()),
    deleteExpiredCredentials: () => deleteExpiredCredentials(database, clock.now()),
    unlockAbandonedJobs: () => unlockAbandonedJobs(database),
  };
}
