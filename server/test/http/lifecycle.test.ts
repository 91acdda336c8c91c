import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { describe, expect, it } from 'vitest';
import { readConfig, readDatabaseUrl } from '../../src/config.js';
import { createPool } from '../../src/db/pool.js';
import { startServer } from '../../src/startServer.js';
import { createTestContext } from '../support/testContext.js';

const { dependencies } = await createTestContext({
  environment: { PORT: '0', LISTEN_ADDRESS: '127.0.0.1' },
});

describe('configuration', () => {
  it('names a missing DATABASE_URL in one line', () => {
    expect(() => readDatabaseUrl({ DATABASE_URL: '' })).toThrow(/^DATABASE_URL: must be set.*$/);
  });

  it('names every invalid variable at once', () => {
    expect(() => readConfig({ PORT: 'http' })).toThrow(/SMTP_URL.*MEDIA_DIRECTORY.*PORT/);
  });
});

it('finishes a request that is in progress when the server stops', async () => {
  const database = createPool(dependencies.config.DATABASE_URL);
  const requests = new EventEmitter<{ request: [ServerResponse] }>();
  const server = await startServer((_request, response) => requests.emit('request', response), {
    ...dependencies,
    database,
  });
  const clientResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [serverResponse] = (await once(requests, 'request')) as [ServerResponse];

  const stopping = server.stop();
  serverResponse.end('finished');

  expect(await (await clientResponse).text()).toBe('finished');
  await stopping;
});
