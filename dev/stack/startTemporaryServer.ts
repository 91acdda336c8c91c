import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { escapeIdentifier } from 'pg';

import { findFreePort } from './findFreePort';
import { readDatabaseUrl } from './readDatabaseUrl';
import { runSql } from './runSql';
import { startServer } from './startServer';

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  /** Also removes the database and the media directory. */
  stop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Starts the server on a free port, with a new database on the cluster at DATABASE_URL. */
export async function startTemporaryServer(options: {
  hasSampleData: boolean;
}): Promise<TemporaryServer> {
  const clusterUrl = replaceDatabaseName(readDatabaseUrl(), 'postgres');
  const databaseName = `vanika_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(clusterUrl, databaseName);
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'vanika-media-'));

  async function removeData() {
    await rm(mediaDirectory, { recursive: true, force: true });
    await runSql(clusterUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} (FORCE)`);
  }

  try {
    const server = await startServer({
      databaseUrl,
      port: await findFreePort(),
      outputMode: 'captured',
      environment: {
        MEDIA_DIRECTORY: mediaDirectory,
        ...(!options.hasSampleData && { SAMPLE_DATA: 'none', REFERENCE_DATA_DIRECTORY: '' }),
      },
    });
    return { url: server.url, databaseUrl, stop: () => server.stop().then(removeData) };
  } catch (startError) {
    // When PostgreSQL is unreachable the clean-up fails too, and `startError` is the clearer one.
    await Promise.allSettled([removeData()]);
    throw startError;
  }
}
