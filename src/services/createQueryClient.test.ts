import { QueryObserver, type QueryObserverResult } from '@tanstack/react-query';

import { ApiError, NetworkError } from '~/api/errors';
import { createQueryStorage, MAX_CACHE_BYTES, MAX_CACHE_ENTRY_BYTES } from '~/db/cachedQueries';

import { buildCredentials } from '../../test/factories/buildCredentials';
import { type HeadlessDevice, startHeadlessDevice } from '../../test/support/headlessDevice';
import { listCachedQueryKeys } from '../../test/support/listCachedQueryKeys';

const QUERY_KEY = ['insights'];

let device: HeadlessDevice;

const listSavedKeys = () => listCachedQueryKeys(device.services.database, device.getAccountId());

/** Fetches a response and resolves once it has been saved. */
async function saveResponse(data: string) {
  const { database, queryClient } = device.services;
  const cacheWrite = new Promise((resolve) =>
    database.subscribe((tables) => tables.has('cached_queries') && resolve(tables)),
  );
  await queryClient.fetchQuery({ queryKey: QUERY_KEY, queryFn: async () => data });
  await cacheWrite;
}

/** Observes the query as a screen does, and resolves to what it shows once fetching has failed. */
function observeFailure(error: Error): Promise<QueryObserverResult> {
  const queryFn = () => Promise.reject(error);
  const observer = new QueryObserver(device.services.queryClient, { queryKey: QUERY_KEY, queryFn });
  return new Promise((resolve) =>
    observer.subscribe((result) => result.isError && resolve(result)),
  ).then(() => observer.getCurrentResult());
}

beforeEach(async () => {
  device = await startHeadlessDevice({ account: buildCredentials(), isOnline: false });
});

afterEach(() => device.services.dispose());

test('after a restart offline, a query shows its last value with its date', async () => {
  await saveResponse('42 species');
  const savedAt = device.services.queryClient.getQueryState(QUERY_KEY)?.dataUpdatedAt;
  await device.restart();

  const result = await observeFailure(new NetworkError('offline'));

  expect(result).toMatchObject({ data: '42 species', dataUpdatedAt: savedAt });
});

test('another account does not see the saved value', async () => {
  await saveResponse('42 species');
  await device.signIn(buildCredentials());

  const result = await observeFailure(new NetworkError('offline'));

  expect(result.data).toBeUndefined();
});

test('a 404 drops the saved value', async () => {
  await saveResponse('42 species');
  await device.restart();

  const result = await observeFailure(new ApiError(404, 'not_found', ''));

  expect(result.data).toBeUndefined();
  expect(await listSavedKeys()).toEqual([]);
});

test('a query that opts out is not saved', async () => {
  await device.services.queryClient.fetchQuery({
    queryKey: ['viewport'],
    queryFn: async () => 'points',
    meta: { isPersisted: false },
  });
  await saveResponse('42 species');

  expect(await listSavedKeys()).toEqual([expect.stringContaining('insights')]);
});

test('the oldest entry is evicted when the cache exceeds its size limit', async () => {
  const storage = createQueryStorage(device.services.database, device.getAccountId());
  const capacity = MAX_CACHE_BYTES / MAX_CACHE_ENTRY_BYTES;

  for (let index = 0; index <= capacity; index++) {
    await storage.setItem(`entry-${index}`, 'x'.repeat(MAX_CACHE_ENTRY_BYTES / 2));
  }

  expect(await listSavedKeys()).toHaveLength(capacity);
  expect(await storage.getItem('entry-0')).toBeNull();
});
