import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import sql from 'sql-template-tag';
import { afterEach, expect, it, vi } from 'vitest';
import { getLoopbackPort } from '../../dev/getLoopbackPort.js';
import { withTransaction } from '../../src/db/transaction.js';
import { EXPORT_PAGE_SIZE, readOccurrenceBatches } from '../../src/features/exports/queries.js';
import { resolveDataset } from '../../src/features/exports/selection.js';
import { insertObservations } from '../../src/features/observations/bulkInsert.js';
import { COMMON_SPECIES_ID, EXACT_POSITION } from '../factories/observations.js';
import { createTestContext } from '../support/testContext.js';
import { downloadCsvRows, downloadExport } from './downloadExport.js';

const POOL_SIZE = 3;
const RECORD_COUNT = EXPORT_PAGE_SIZE + 1;

const context = await createTestContext({ environment: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });
const owner = await context.createUser();
// Random notes make every format larger than the socket buffers, so a paused client stalls it.
const observations = Array.from({ length: RECORD_COUNT }, () => ({
  id: randomUUID(),
  speciesId: COMMON_SPECIES_ID,
  observedAt: '2024-07-15T07:02:00+05:30',
  sharing: 'open' as const,
  notes: randomBytes(1500).toString('base64'),
  ...EXACT_POSITION,
}));
await withTransaction(context.database, (transaction) =>
  insertObservations(transaction, owner.id, observations, context.clock.now()),
);
const expectedIds = observations.map(({ id }) => `urn:uuid:${id}`).sort();

afterEach(() => vi.restoreAllMocks());

/** Resolves when the headers arrive, and reads nothing. */
async function startDownload(format: string): Promise<IncomingMessage> {
  const port = getLoopbackPort(context.server);
  const path = `/exports/observations?scope=open&format=${format}`;
  const [response] = await once(get({ host: '127.0.0.1', port, path, agent: false }), 'response');
  return response as IncomingMessage;
}

it('exports each record once across batches', async () => {
  const rows = await downloadCsvRows(context.visitor, 'scope=open');

  expect(rows.map((row) => row.occurrenceID)).toEqual(expectedIds);
});

it('exports each record once when dates are edited during the download', async () => {
  const dataset = await resolveDataset(context.database, null, { scope: 'open' });
  const exportedIds: unknown[] = [];

  for await (const batch of readOccurrenceBatches(context.database, dataset)) {
    if (exportedIds.length === 0) {
      await context.database.query(sql`
        UPDATE observations SET observed_at = observed_at - interval '1 day'`);
    }
    exportedIds.push(...batch.map((occurrence) => occurrence.occurrenceID));
  }

  expect(exportedIds).toEqual(expectedIds);
});

it('joins the batches into one GeoJSON collection', async () => {
  const file = await downloadExport(context.visitor, 'scope=open&format=geojson');

  expect(JSON.parse(file.toString()).features).toHaveLength(RECORD_COUNT);
});

it('answers other requests while more clients stall than the pool has connections', async () => {
  const downloads = await Promise.all(['csv', 'geojson', 'dwca', 'csv'].map(startDownload));

  await context.visitor.get('/exports/summary?scope=open').expect(200);

  for (const download of downloads) download.destroy();
  await vi.waitUntil(() => context.database.idleCount === context.database.totalCount, 20_000);
});

it.each(['csv', 'dwca'])(
  'breaks the connection when the database fails during %s',
  async (format) => {
    const download = await startDownload(format);
    vi.spyOn(context.database, 'query').mockRejectedValue(new Error('Connection terminated'));

    await expect(download.toArray()).rejects.toThrow('aborted');
  },
);
