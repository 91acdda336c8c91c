import type { OutboxKind } from '~/db/outbox';

import type { OutboxHandler } from '../types';
import { annotationHandler } from './annotationHandler';
import { deletionHandler } from './deletionHandler';
import { importHandler, importUndoHandler } from './importHandlers';
import { observationHandler } from './observationHandler';

export const outboxHandlers: Record<OutboxKind, OutboxHandler> = {
  observation: observationHandler,
  annotation: annotationHandler,
  deletion: deletionHandler,
  import: importHandler,
  importUndo: importUndoHandler,
};
