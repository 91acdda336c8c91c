import { randomInt } from 'node:crypto';

import getPort from 'get-port';

// Above the ports that `fetch` refuses, and below the range from which systems assign port 0.
const MIN_PORT = 11_000;
const MAX_PORT = 32_000;

/** Avoids the ephemeral range, where another socket could take the port before its process starts. */
export function findFreePort(): Promise<number> {
  return getPort({ port: randomInt(MIN_PORT, MAX_PORT) });
}
