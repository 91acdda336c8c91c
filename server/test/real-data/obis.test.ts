import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { obisSampleSchema } from '../../src/features/obis/schemas.js';
import { startFakeObisServer } from '../support/obisServer.js';
import { getReferenceDataDirectory } from '../support/realData.js';
import { createTestContext } from '../support/testContext.js';

const obis = await startFakeObisServer();
const { visitor, database } = await createTestContext({ environment: { OBIS_URL: obis.baseUrl } });
const OBIS_PATH = '/obis/occurrences?bbox=68,6,98,24';

const recordingSchema = z.object({
  total: z.number(),
  results: z.array(z.object({ eventDate: z.string().nullable().default(null) })),
});

async function serveRecording(fileName: string) {
  const body = await readFile(path.join(getReferenceDataDirectory(), 'obis', fileName), 'utf8');
  obis.setResponse(200, body);
  return recordingSchema.parse(JSON.parse(body));
}

beforeEach(() => database.query('DELETE FROM obis_cache'));

it.each(['occurrence_all_taxa.json', 'occurrence_date_formats.json'])(
  'returns every record of %s with its date as written',
  async (fileName) => {
    const recording = await serveRecording(fileName);

    const sample = obisSampleSchema.parse((await visitor.get(OBIS_PATH).expect(200)).body);

    expect(sample).toMatchObject({ total: recording.total, items: recording.results });
  },
);

it('treats a recorded error inside a 200 as a refusal, and caches nothing', async () => {
  await serveRecording('occurrence_with_error_key.json');

  const response = await visitor.get(OBIS_PATH).expect(502);

  expect(response.body).toMatchObject({ code: 'obis_unavailable' });
  expect((await database.query('SELECT FROM obis_cache')).rowCount).toBe(0);
});
