import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { deleteExpiredCredentials } from '../features/auth/queries.js';
import { removeMediaFiles, removeOrphanedMedia } from '../features/media/removal.js';
import { sendInvitation } from '../features/projects/sendInvitation.js';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker's way to type payloads
  namespace GraphileWorker {
    interface Tasks {
      removeMediaFiles: { keys: string[] };
      sendInvitation: { id: string };
      removeOrphanedMedia: Record<string, never>;
      deleteExpiredCredentials: Record<string, never>;
    }
  }
}

/** Times are UTC. Each entry runs once, however many server processes there are. */
export const CRONTAB = `
30 21 * * * removeOrphanedMedia
10 * * * * deleteExpiredCredentials
`;

/** A task that rejects is retried with backoff, so every task is idempotent. */
export function createTasks(dependencies: Dependencies): TaskList {
  const { database, clock, mediaStorage } = dependencies;
  return {
    removeMediaFiles: ({ keys }) => removeMediaFiles(mediaStorage, keys),
    sendInvitation: ({ id }) => sendInvitation(dependencies, id),
    removeOrphanedMedia: () => removeOrphanedMedia(database, clock.now()),
    deleteExpiredCredentials: () => deleteExpiredCredentials(database, clock.now()),
  };
}
