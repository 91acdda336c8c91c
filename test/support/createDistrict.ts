import { randomUUID } from 'node:crypto';

import { putServerObservation } from './putServerObservation';
import type { TestAccount, TestServer } from './testServer';

export async function createDistrict(
  server: TestServer,
  owner: TestAccount,
  { name, lng, recordCount }: { name: string; lng: number; recordCount: number },
): Promise<string> {
  const id = randomUUID();
  await server.runSql(
    `INSERT INTO areas (id, kind, name, search_text, geometry, source, licence)
     VALUES ($1, 'district', $2::text, '| ' || lower($2::text) || '|',
             ST_Expand(ST_Point($3, 12.97, 4326), 0.2), 'Survey office', 'CC0 1.0')`,
    [id, name, lng],
  );
  for (let index = 0; index < recordCount; index++) {
    await putServerObservation(owner, { lng, lat: 12.97, sharing: 'open' });
  }
  return id;
}
