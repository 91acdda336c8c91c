import { setImmediate } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { createObisClient } from './obis.js';

afterEach(() => vi.unstubAllGlobals());

it('sends a request only after the previous one has settled, even if it failed', async () => {
  const responders: ((response: Response) => void)[] = [];
  vi.stubGlobal('fetch', () => new Promise<Response>((resolve) => responders.push(resolve)));
  const client = createObisClient({ baseUrl: 'http://obis.invalid/v3' });

  const results = Promise.allSettled([
    client.fetchOccurrences([70, 10, 71, 11]),
    client.fetchOccurrences([80, 10, 81, 11]),
  ]);
  await setImmediate();
  expect(responders).toHaveLength(1);

  responders[0]?.(new Response('', { status: 500 }));
  await vi.waitUntil(() => responders.length === 2);
  responders[1]?.(Response.json({ total: 0, results: [] }));
  expect((await results).map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
