import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../db/pool.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problems.js';
import type { Account, Viewer } from '../../visibility/viewer.js';
import { resolveArea } from '../insights/areas.js';
import { computeInsightDetails } from '../insights/details.js';
import { createSelection } from '../insights/selection.js';
import { computeInsights } from '../insights/summary.js';
import { findVisibleReport, insertReport, updateReport } from './queries.js';
import type { ReportChange, ReportInput } from './schemas.js';

export async function getVisibleReport(database: Queryable, viewer: Viewer, id: string) {
  const report = await findVisibleReport(database, viewer, id);
  if (!report) throw new ApiError('not_found', `No visible report has the id ${id}`);
  return report;
}

async function getOwnReport(database: Queryable, account: Account, id: string) {
  const report = await getVisibleReport(database, account, id);
  if (!report.isOwner) throw new ApiError('forbidden', `Report ${id} belongs to another account`);
  return report;
}

export async function computeSnapshot(
  database: Queryable,
  account: Account,
  input: ReportInput,
  now: Date,
) {
  const area = await resolveArea(database, account, input.selection);
  const includesProjectRecords = input.includesProjectRecords && account.projectIds.length > 0;
  const viewer = includesProjectRecords ? account : null;
  const selection = await createSelection(database, viewer, area, input.selection);
  return {
    insights: await computeInsights(database, selection, now),
    details: await computeInsightDetails(database, selection),
    isOpenData: !includesProjectRecords && area.description.kind !== 'project',
  };
}

export async function createReport(
  { database, clock }: Dependencies,
  account: Account,
  input: ReportInput,
) {
  const snapshot = await withTransaction(database, async (transaction) => {
    // Every figure then counts the same records, whatever is written meanwhile.
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    return computeSnapshot(transaction, account, input, clock.now());
  });
  const { id = randomUUID(), title, notes } = input;
  await insertReport(database, account.id, { id, title, notes, ...snapshot });
  return getOwnReport(database, account, id);
}

export async function changeReport(
  database: Queryable,
  account: Account,
  id: string,
  change: ReportChange,
) {
  const report = await getOwnReport(database, account, id);
  if (change.isPublished && !report.isOpenData) {
    throw new ApiError('report_not_open_data', `Report ${id} holds project data`);
  }
  if (change.isPublished && report.isWithdrawn) {
    throw new ApiError('forbidden', `A curator has withdrawn report ${id}`);
  }
  await updateReport(database, id, change);
  return getOwnReport(database, account, id);
}
