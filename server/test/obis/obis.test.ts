import { beforeEach, describe, expect, it } from 'vitest';
import { createObisClient } from '../../src/adapters/obis.js';
import { obisSampleSchema } from '../../src/features/obis/schemas.js';
import { DAY_MS } from '../../src/lib/dates.js';
import { TEST_START_TIME } from '../support/fakes.js';
import { startFakeObisServer } from '../support/obisServer.js';
import { createTestContext } from '../support/testContext.js';

const obis = await startFakeObisServer();
const { visitor, database, clock } = await createTestContext({
  environment: { OBIS_URL: obis.baseUrl },
});
const shortTimeoutClient = createObisClient({ baseUrl: obis.baseUrl, timeoutMs: 1 });
const shortTimeoutContext = await createTestContext({ dependencies: { obis: shortTimeoutClient } });

const OBIS_PATH = '/obis/occurrences?bbox=92,11,94,13';
const turtle = {
  id: 'a1',
  scientificName: 'Chelonia mydas',
  decimalLatitude: 11.6,
  decimalLongitude: 92.7,
  eventDate: '2019-03-14',
  dataset_id: 'd1',
};
const TURTLE_PAGE = JSON.stringify({ total: 4200, results: [turtle] });

async function getSample(url = OBIS_PATH) {
  return obisSampleSchema.parse((await visitor.get(url).expect(200)).body);
}

beforeEach(async () => {
  await database.query('DELETE FROM obis_cache');
  clock.set(TEST_START_TIME);
  obis.requestUrls.length = 0;
  obis.setResponse(200, TURTLE_PAGE);
});

describe('GET /obis/occurrences', () => {
  it('returns the sample with the total, the credit and the access date', async () => {
    const sample = await getSample();

    expect(sample).toMatchObject({
      items: [{ scientificName: 'Chelonia mydas', lat: 11.6, lng: 92.7, datasetId: 'd1' }],
      total: 4200,
      accessedAt: TEST_START_TIME,
    });
    expect(sample.credit).toContain('Ocean Biodiversity Information System');
  });

  it('asks for 100 records in a longitude-first polygon', async () => {
    await getSample();

    const [url] = obis.requestUrls;
    expect(url?.pathname).toBe('/v3/occurrence');
    expect(url?.searchParams.get('geometry')).toBe('POLYGON((92 11,94 11,94 13,92 13,92 11))');
    expect(url?.searchParams.get('size')).toBe('100');
  });

  it('serves a nearby viewport from the cache, with the original access date', async () => {
    await getSample();
    clock.advance(6 * DAY_MS);

    const sample = await getSample('/obis/occurrences?bbox=92.2,11,94,13');

    expect(sample.accessedAt).toBe(TEST_START_TIME);
    expect(obis.requestUrls).toHaveLength(1);
  });

  it('asks again after seven days', async () => {
    await getSample();
    clock.advance(7 * DAY_MS);

    expect((await getSample()).accessedAt).toBe(clock.now().toISOString());
  });

  it('skips a record without a position', async () => {
    const results = [turtle, { id: 'a2', scientificName: 'Mola mola' }];
    obis.setResponse(200, JSON.stringify({ total: 2, results }));

    expect((await getSample()).items.map((item) => item.id)).toEqual(['a1']);
  });

  it.each([
    ['a plain-text 400', 400, 'Bad request'],
    ['a 500', 500, '{"error":"timeout"}'],
    ['HTML in a 200', 200, '<html></html>'],
    ['an error inside a 200', 200, '{"total":0,"results":[],"error":"Invalid date"}'],
  ])('reports %s as unavailable and does not cache it', async (_description, status, body) => {
    obis.setResponse(status, body);
    const response = await visitor.get(OBIS_PATH).expect(502);
    obis.setResponse(200, TURTLE_PAGE);

    expect(response.body).toMatchObject({ code: 'obis_unavailable' });
    expect((await getSample()).total).toBe(4200);
  });

  it('reports a dropped connection as unavailable', async () => {
    obis.setResponder((response) => response.destroy());

    await visitor.get(OBIS_PATH).expect(502);
  });

  it('reports a timeout when OBIS never answers', async () => {
    obis.setResponder(() => undefined);

    const response = await shortTimeoutContext.visitor.get(OBIS_PATH).expect(504);

    expect(response.body).toMatchObject({ code: 'obis_timeout' });
  });
});
