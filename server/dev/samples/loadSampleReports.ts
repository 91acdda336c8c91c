import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { queryRows } from '../../src/db/queries.js';
import { insertReport, updateReport } from '../../src/features/reports/queries.js';
import { computeSnapshot } from '../../src/features/reports/service.js';
import { getIndiaDay } from '../../src/lib/dates.js';
import type { DataContext } from '../loadDataSets.js';
import { ensureAccount, testLogins } from '../testLogins.js';

/** Publishes last year's figures of the three areas with the most records, as the analyst. */
export async function loadSampleReports({ dependencies, transaction }: DataContext): Promise<void> {
  const now = dependencies.clock.now();
  const year = Number(getIndiaDay(now).slice(0, 4)) - 1;
  const period = { from: `${year}-01-01`, to: `${year}-12-31` };
  const analyst = {
    id: await ensureAccount(transaction, testLogins.analyst),
    roles: [],
    projectIds: [],
  };
  const areas = await queryRows<{ id: string; name: string }>(
    transaction,
    sql`SELECT areas.id, name FROM areas JOIN observations ON ST_Intersects(geometry, public_location)
        WHERE kind IN ('district', 'zone') AND area_km2 IS NOT NULL AND is_public
        GROUP BY areas.id ORDER BY count(*) DESC, areas.id LIMIT 3`,
  );

  for (const area of areas) {
    const input = {
      title: `Sample report: ${area.name}, ${year}`,
      notes: 'This sample shows what a report holds.',
      selection: { areaId: area.id, ...period },
      includesProjectRecords: false,
    };
    const id = randomUUID();
    const snapshot = await computeSnapshot(transaction, analyst, input, now);
    await insertReport(transaction, analyst.id, {
      id,
      title: input.title,
      notes: input.notes,
      ...snapshot,
    });
    await updateReport(transaction, id, { isPublished: true });
  }
}
