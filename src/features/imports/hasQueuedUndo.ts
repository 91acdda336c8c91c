import type { OwnImport } from '~/db/imports';

/** The only outbox item that a stored import can have is its undo. */
export function hasQueuedUndo({ state, status }: OwnImport): boolean {
  return state === 'done' && status !== 'synced';
}
