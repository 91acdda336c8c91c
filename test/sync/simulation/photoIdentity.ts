import { createHash } from 'node:crypto';

import type { RecordPhoto } from '~/db/recordTypes';

import type { HeadlessDevice } from '../../support/headlessDevice';
import type { TestAccount, TestServer } from '../../support/testServer';

/** The SHA-256 of a photo's bytes, or its media key on a device that does not have the file. */
export type PhotoIdentity = { hash: string } | { key: string | null };

export function identifyPhotos(
  { adapters: { files } }: HeadlessDevice,
  photos: readonly RecordPhoto[],
): Promise<PhotoIdentity[]> {
  return Promise.all(
    photos.map(async ({ path, key }) => {
      if (path === null) return { key };
      const bytes = await files.readBytes(files.getUri(path));
      return { hash: createHash('sha256').update(bytes).digest('hex') };
    }),
  );
}

/** Returns a function from an identity to the media key under which `account` has that photo. */
export async function createKeyResolver(server: TestServer, account: TestAccount) {
  const rows = await server.runSql(
    "SELECT key, encode(content_hash, 'hex') AS hash FROM media WHERE user_id = $1",
    [account.user.id],
  );
  const keysByHash = new Map<string, string>(rows.map(({ hash, key }) => [hash, key]));
  return (photo: PhotoIdentity) => ('hash' in photo ? keysByHash.get(photo.hash) : photo.key);
}
