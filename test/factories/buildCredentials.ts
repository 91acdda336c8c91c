import { randomUUID } from 'node:crypto';

import type { Schemas } from '~/api/schemas';

/** A session that no server knows, for tests that make no real request. */
export function buildCredentials(): Schemas['Session'] {
  const id = randomUUID();
  return {
    token: randomUUID(),
    user: {
      id,
      email: `${id}@example.org`,
      displayName: null,
      language: 'en',
      roles: ['contributor'],
      createdAt: '2025-01-01T00:00:00.000Z',
    },
  };
}
