/**
 * Returns a function that runs `task`, never twice at once. All calls made during a run share one
 * further run, so every call resolves after a run that started after it.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return () => {
    if (!nextRun) {
      nextRun = currentRun.then(() => {
        nextRun = null;
        return task();
      });
      currentRun = nextRun.catch(() => undefined);
    }
    return nextRun;
  };
}
