import type { Queryable } from '../../db/pool.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import { getIndiaDayStart } from '../../lib/dates.js';
import { limits } from '../../limits.js';
import { reserveChangeVersions } from '../../records/changeVersions.js';
import type { Account } from '../../visibility/viewer.js';
import { enqueueImportAlerts } from '../alerts/triggers.js';
import { deleteUnattachedMedia } from '../media/removal.js';
import { insertObservations } from '../observations/bulkInsert.js';
import { listOwnProjects } from '../projects/queries.js';
import { buildObservations } from './buildObservations.js';
import type { ImportTerms } from './licences.js';
import {
  deleteObservations,
  findImportSummary,
  insertImport,
  markImportUndone,
} from './queries.js';
import type { ImportInput, ImportRow, ImportSummary } from './schemas.js';

type WriteDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Stores every row or none. A repeated id returns the stored import and adds nothing. */
export function commitImport(
  { database, clock }: WriteDependencies,
  owner: Account,
  input: ImportInput,
): Promise<ImportSummary> {
  const now = clock.now();
  return withTransaction(database, async (transaction) => {
    // Reserving no versions still takes the account's lock, which serialises concurrent retries.
    await reserveChangeVersions(transaction, owner.id, 0);
    const stored = await findImportSummary(transaction, owner.id, input.id);
    if (stored) return stored;

    assertNoFutureRow(input.rows, now);
    const terms = await resolveTerms(transaction, owner, input);
    const observations = await buildObservations(transaction, input, terms);
    const summary: ImportSummary = {
      id: input.id,
      state: 'done',
      createdAt: now.toISOString(),
      projectId: terms.projectId,
      fileName: input.fileName,
      fileFingerprint: input.fileFingerprint,
      rowsTotal: input.rows.length + input.errors.length,
      rowsAccepted: input.rows.length,
    };
    const observationIds = observations.map(({ id }) => id);
    await insertImport(transaction, owner.id, { ...input, ...summary }, observationIds);
    await insertObservations(transaction, owner.id, observations, now);
    await enqueueImportAlerts(transaction, input.id, observationIds);
    return summary;
  });
}

/** An id that was never stored is marked undone too, because its POST may still be in transit. */
export function undoImport({ database, clock }: WriteDependencies, owner: Account, id: string) {
  return withTransaction(database, async (transaction) => {
    await reserveChangeVersions(transaction, owner.id, 0);
    const ids = await markImportUndone(transaction, owner.id, id, clock.now());
    const firstVersion = await reserveChangeVersions(transaction, owner.id, ids.length);
    const photoKeys = await deleteObservations(transaction, owner.id, ids, firstVersion);
    await deleteUnattachedMedia(transaction, photoKeys);
  });
}

/** An import that was queued for a project that its owner has left since becomes private. */
async function resolveTerms(
  database: Queryable,
  owner: Account,
  { projectId, sharing }: ImportInput,
): Promise<ImportTerms> {
  if (projectId === null) return { projectId, sharing };
  const projects = await listOwnProjects(database, owner);
  const project = projects.find(({ id }) => id === projectId);
  return project
    ? { projectId, sharing: project.defaultSharing }
    : { projectId: null, sharing: 'private' };
}

function assertNoFutureRow(rows: ImportRow[], now: Date): void {
  const latestTime = now.getTime() + limits.clockSkewMs;
  const futureRow = rows.find(
    ({ observedAt, date }) => Date.parse(observedAt ?? getIndiaDayStart(date)) > latestTime,
  );
  if (!futureRow) return;
  const { rowNumber, observedAt, date } = futureRow;
  throw new ApiError(
    'date_in_future',
    `Row ${rowNumber} must not be dated in the future, received ${observedAt ?? date}`,
  );
}
