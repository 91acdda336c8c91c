import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { createFakeAdapters } from './createFakeAdapters';

async function createAdaptersWithServer() {
  const send = jest.fn(async () => new Response('{}'));
  const adapters = await createFakeAdapters({ send });
  const getHealth = (signal?: AbortSignal) =>
    adapters.http.fetch(new Request(`${adapters.http.apiBaseUrl}/health`, { signal }));
  return { ...adapters, send, getHealth };
}

test('ending the process keeps committed rows and rolls back an open transaction', async () => {
  const { database, endProcess } = await createFakeAdapters();
  await database.exec("CREATE TABLE notes (text); INSERT INTO notes VALUES ('मोर'); BEGIN");
  await database.run('INSERT INTO notes VALUES (?)', ['uncommitted']);

  endProcess();

  expect(await database.getAll('SELECT text FROM notes')).toEqual([{ text: 'मोर' }]);
});

test('advancing the clock also runs a timer that an earlier timer starts', async () => {
  const { clock } = await createFakeAdapters({ startTime: new Date(0) });
  const firedAtMs: number[] = [];
  clock.startTimer(() => clock.startTimer(() => firedAtMs.push(clock.now().getTime()), 20), 10);

  await clock.advance(100);

  expect(firedAtMs).toEqual([30]);
});

test('purging the cache keeps stored files', async () => {
  const { files, photos } = await createFakeAdapters();
  const cachedPhoto = await photos.createPhoto();
  await files.storeFile((await photos.createPhoto()).uri, 'photos/stored.jpg');

  files.purgeCache();

  await expect(files.readBytes(cachedPhoto.uri)).rejects.toThrow('ENOENT');
  expect(await files.listFiles('photos')).toMatchObject([{ path: 'photos/stored.jpg' }]);
});

test('an offline request does not reach the server', async () => {
  const { connectivity, getHealth, send } = await createAdaptersWithServer();
  connectivity.setOnline(false);

  await expect(getHealth()).rejects.toThrow('Network request failed');
  expect(send).not.toHaveBeenCalled();
});

test('a dropped response fails one request that the server received', async () => {
  const { http, getHealth, send } = await createAdaptersWithServer();
  http.dropResponse('GET /health');

  await expect(getHealth()).rejects.toThrow('Network request failed');
  await expect(getHealth()).resolves.toMatchObject({ status: 200 });
  expect(send).toHaveBeenCalledTimes(2);
});

test('aborting a request rejects while its response is held', async () => {
  const { http, getHealth } = await createAdaptersWithServer();
  const controller = new AbortController();
  const { held } = http.holdResponse('GET /health');
  const response = getHealth(controller.signal);
  await held;

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});

test('a photo upload reaches a server as the multipart field "file"', async () => {
  const server = createServer(async (request, response) => response.end(await buffer(request)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { http, photos } = await createFakeAdapters({ apiBaseUrl });

  const echoedBody = await http
    .uploadPhoto({
      url: `${apiBaseUrl}/media`,
      fileUri: (await photos.createPhoto()).uri,
      headers: { Connection: 'close' },
      signal: new AbortController().signal,
    })
    .then((response) => response.text())
    .finally(() => server.close());

  expect(echoedBody).toMatch(/name="file".*image\/jpeg.*JFIF/s);
});
