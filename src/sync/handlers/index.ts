import type { OutboxKind } from '~/db/outbox';

import type { OutboxHandler } from '../types';
import { annotationHandler } from './annotationHandler';
import { deletionHandler } from './deletionHandler';
import { flagHandler } from './flagHandler';
import { importHandler, importUndoHandler } from './importHandlers';
import { observationHandler } from './observationHandler';

export const outboxHandlers: Record<OutboxKind, OutboxHandler> = {
  observation: observationHandler,
  annotation: annotationHandler,
  deletion: deletionHandler,
  flag: flagHandler,
  import: importHandler,
  importUndo: importUndoHandler,
};
