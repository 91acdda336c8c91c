import type { FileDownloadRequest } from '~/adapters/http/types';

import { createHeadlessFakeAdapters } from '../../test/fakes/createHeadlessFakeAdapters';
import { createApi, DEFAULT_TIMEOUT_MS } from './createApi';

/** Starts a download that ends only when it is aborted. */
async function startDownload() {
  const adapters = await createHeadlessFakeAdapters();
  const requests: FileDownloadRequest[] = [];
  const downloadFile = (request: FileDownloadRequest) =>
    new Promise<Response>((_resolve, reject) => {
      requests.push(request);
      request.signal.addEventListener('abort', () => reject(request.signal.reason));
    });
  const api = createApi(
    { ...adapters, http: { ...adapters.http, downloadFile } },
    { getToken: () => null, onTokenRejected: jest.fn() },
  );
  const { signal } = new AbortController();
  const failure = api
    .downloadFile('/exports/observations', { fileName: 'a.csv', signal, onProgress: jest.fn() })
    .catch((error: unknown) => error);
  return { clock: adapters.clock, request: requests[0], failure };
}

test('a download outlasts the timeout while bytes keep arriving', async () => {
  const { clock, request } = await startDownload();

  await clock.advance(DEFAULT_TIMEOUT_MS - 1);
  request?.onProgress(1000);
  await clock.advance(DEFAULT_TIMEOUT_MS - 1);

  expect(request?.signal.aborted).toBe(false);
});

test('a download times out when bytes stop arriving', async () => {
  const { clock, request, failure } = await startDownload();

  request?.onProgress(1000);
  await clock.advance(DEFAULT_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'timeout' });
});
