import { type HeadlessDevice, startHeadlessDevice } from '../../../../test/support/headlessDevice';
import { buildListItems } from './buildListItems';
import { loadRecordList, type RecordListQuery } from './loadRecordList';
import { countSelected } from './recordSelection';

let device: HeadlessDevice;

function loadList(query: Partial<RecordListQuery> = {}) {
  const { database } = device.services;
  return loadRecordList(database, device.getAccountId(), { searchText: '', limit: 10, ...query });
}

beforeEach(async () => {
  device = await startHeadlessDevice();
});

test.each(['peaf', 'Pavo crist', 'मोर', 'TEMPLE 100%'])(
  'searching for "%s" finds the peafowl',
  async (searchText) => {
    const { id } = await device.saveObservation({
      speciesId: 'pavo-cristatus',
      notes: 'Temple 100%',
    });
    await device.saveObservation();

    expect((await loadList({ searchText })).records).toMatchObject([{ id }]);
  },
);

test('the counts cover every record and draft, whatever is chosen or loaded', async () => {
  await device.saveObservation();
  await device.saveObservation();
  await device.services.drafts.save('observation:new', {});

  const { counts, records, drafts } = await loadList({ status: 'queued', limit: 1 });

  expect([records.length, drafts.length]).toEqual([1, 0]);
  expect(countSelected(counts, { status: 'queued' })).toBe(2);
  expect(countSelected(counts, {})).toBe(3);
});

test('records are grouped by their day in India, newest first', async () => {
  await device.saveObservation({ observedAt: '2025-07-13T18:00:00Z' });
  await device.saveObservation({ observedAt: '2025-07-13T19:00:00Z' });
  const { records } = await loadList();

  expect(buildListItems([], records, 'rows')).toMatchObject([
    { day: '2025-07-14' },
    { type: 'row' },
    { day: '2025-07-13' },
    { type: 'row' },
  ]);
});
