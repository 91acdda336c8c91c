import { randomUUID } from 'node:crypto';

import { listOwnImports } from '~/db/imports';
import { matchNamesOnPhone } from '~/features/imports/names/matchNames';
import { parseImportFile } from '~/features/imports/parser/parseImportFile';
import { enqueueImport, enqueueImportUndo } from '~/sync/importQueue';
import { FIRST_RETRY_DELAY_MS } from '~/sync/retrySchedule';

import { buildSurveyCsv } from '../factories/buildImportFile';
import { type HeadlessDevice, startHeadlessDevice } from '../support/headlessDevice';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const HEADER = 'name,date,lat,lng';

async function startDevice({ isOnline = true } = {}) {
  return startHeadlessDevice({ server, account: await server.createAccount(), isOnline });
}

function parseText(text: string, now = new Date('2025-07-15T10:00:00+05:30')) {
  return parseImportFile(Buffer.from(text), now);
}

async function importText(device: HeadlessDevice, text: string): Promise<string> {
  const id = randomUUID();
  const { rows } = parseText(text);
  const request = { id, fileName: 'a.csv', fileFingerprint: id, sharing: 'open' as const, rows };
  await device.services.runWrite((context) =>
    enqueueImport(context, request, { columns: [], rows: [] }),
  );
  await device.waitUntilIdle();
  await device.services.syncEngine.pullChanges();
  return id;
}

async function undoImport(device: HeadlessDevice, id: string) {
  await device.services.runWrite((context) => enqueueImportUndo(context, id));
  await device.waitUntilIdle();
  await device.services.syncEngine.pullChanges();
}

async function countServerRecords(device: HeadlessDevice) {
  const sql = 'SELECT id FROM observations WHERE user_id = $1';
  return (await server.runSql(sql, [device.getAccountId()])).length;
}

test('at 05:00 in India, today is accepted and tomorrow is not', () => {
  const text = `${HEADER}\nMyna,15/07/2024,12.97,77.59\nMyna,16/07/2024,12.97,77.59`;
  expect(parseText(text, new Date('2024-07-15T05:00:00+05:30'))).toMatchObject({
    rows: [{ date: '2024-07-15' }],
    errors: [{ rowNumber: 3, code: 'date_in_future' }],
  });
});

test.each([
  ['Macaca silenus (Linnaeus, 1758)', 'macaca-silenus'],
  ['Panthera tigris tigris', 'panthera-tigris'],
])('in a tab-separated file, %s resolves and is rounded for others', async (name, speciesId) => {
  const header = 'scientificName\teventDate\tdecimalLatitude\tdecimalLongitude';
  await importText(await startDevice(), `${header}\n${name}\t2019-04-05\t10.339694\t76.97008`);

  const query = { taxon: speciesId, to: '2019-12-31' };
  const { data } = await server.visitorApi.GET('/observations', { params: { query } });
  expect(data?.items).toMatchObject([{ speciesId, lat: 10.3, lng: 77, isObscured: true }]);
});

test('01/09/2021 is 1 September, in the monsoon', async () => {
  const device = await startDevice();
  await importText(device, `${HEADER}\nPavo cristatus,01/09/2021,12.97,77.59`);
  expect(await device.listRecords()).toMatchObject([
    { serverCopy: { observedOn: '2021-09-01', season: 'monsoon', isDateOnly: true } },
  ]);
});

test('a year or a month is a listed error, and never the first of the month', () => {
  const text = `${HEADER}\nFrog,2016,12.97,77.59\nFrog,2016-06,12.97,77.59`;
  const error = { code: 'date_not_one_day' };
  expect(parseText(text)).toMatchObject({ rows: [], errors: [error, error] });
});

test('Indian scripts and digits survive an import', async () => {
  const device = await startDevice();
  await importText(device, `${HEADER},count,notes\nനീർക്കോലി sp,2024-07-01,12.97,77.59,१२,जिला`);
  expect(await device.listRecords()).toMatchObject([
    { freeTextName: 'നീർക്കോലി sp', count: 12, notes: 'जिला' },
  ]);
});

describe('the outbox', () => {
  test('an import prepared offline survives a restart and is sent on reconnecting', async () => {
    const device = await startDevice({ isOnline: false });
    await importText(device, buildSurveyCsv(3));
    await device.restart();

    await device.setOnline(true);

    expect(await countServerRecords(device)).toBe(3);
    expect(await device.listQueue()).toEqual([]);
  });

  test('a retry after a lost response adds nothing', async () => {
    const device = await startDevice();
    device.adapters.http.dropResponse('POST /imports');
    await importText(device, buildSurveyCsv(3));

    await device.advanceClock(FIRST_RETRY_DELAY_MS);

    expect(await countServerRecords(device)).toBe(3);
    expect(await device.listQueue()).toEqual([]);
  });

  test('discarding an import whose response was lost removes it from the server', async () => {
    const device = await startDevice();
    device.adapters.http.dropResponse('POST /imports');
    await importText(device, buildSurveyCsv(3));

    await device.services.queue.discard(await device.getOnlyQueueEntry());
    await device.waitUntilIdle();

    expect(await countServerRecords(device)).toBe(0);
  });

  test('undoing an import that was never sent leaves nothing to send', async () => {
    const device = await startDevice({ isOnline: false });
    await undoImport(device, await importText(device, buildSurveyCsv(3)));
    expect(await device.listQueue()).toEqual([]);
  });

  test('an undo removes the import and its records from the phone', async () => {
    const device = await startDevice();
    await undoImport(device, await importText(device, buildSurveyCsv(3)));
    expect(await device.listRecords()).toEqual([]);
    expect(await listOwnImports(device.services.database, device.getAccountId())).toEqual([]);
  });
});

test.each([
  ['Macaca silenus (Linnaeus, 1758)', ['macaca-silenus']],
  ['Panthera tigris tigris', ['panthera-tigris']],
  ['indian peafowl', ['pavo-cristatus']],
  ['Pavo cristatus/muticus', []],
  ['Pavo', []],
])('offline, the phone matches %s to %j', async (name, expectedIds) => {
  const device = await startHeadlessDevice({ isOnline: false });
  const [match] = await matchNamesOnPhone(device.services.database, [name]);
  expect(match?.candidates.map(({ id }) => id)).toEqual(expectedIds);
});
