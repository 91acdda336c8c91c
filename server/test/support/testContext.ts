import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { afterAll } from 'vitest';
import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { createSession } from '../../src/features/auth/sessions.js';
import { findOrCreateUser, grantRole, updateProfile } from '../../src/features/users/queries.js';
import type { Role } from '../../src/features/users/schemas.js';
import { getJobRunnerOptions } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient, type ApiClient } from './apiClient.js';
import { createFakeClock, createFakeMailer } from './fakes.js';
import { createTestDatabase } from './testDatabase.js';

export interface TestUser extends ApiClient {
  id: string;
  email: string;
  token: string;
}

interface TestContextOptions {
  environment?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
}

/**
 * Serves the real app on a fresh database with the seed species, a fake clock and a fake mailer.
 * Await it at the top level of a test file; it is closed after the file's last test.
 */
export async function createTestContext(options: TestContextOptions = {}) {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'vanika-media-'));
  const clock = createFakeClock();
  const mailer = createFakeMailer();
  const logLines: string[] = [];
  const config = readConfig({
    DATABASE_URL: testDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory,
    MAIL_FROM: 'no-reply@example.org',
    SMTP_URL: 'smtp://smtp.invalid',
    OBIS_URL: 'http://obis.invalid',
    EXPO_BASE_URL: 'http://push.invalid',
    ...options.environment,
  });
  const dependencies: Dependencies = {
    ...createDependencies(config),
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    clock,
    mailer,
    ...options.dependencies,
  };
  const { database } = dependencies;
  const server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');

  afterAll(async () => {
    await once(server.close(), 'close');
    await database.end();
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true });
  });

  return {
    dependencies,
    database,
    clock,
    mailer,
    logLines,
    server,
    visitor: createApiClient(server),
    async createUser(profile: { role?: Role; displayName?: string } = {}): Promise<TestUser> {
      const { id, email } = await findOrCreateUser(database, `${randomUUID()}@example.org`);
      await updateProfile(database, id, { displayName: profile.displayName });
      if (profile.role) await grantRole(database, email, profile.role);
      const token = await createSession(database, id, clock.now());
      return { id, email, token, ...createApiClient(server, token) };
    },
    /** Runs every job that is due. No job runs otherwise. */
    runJobs: () => runOnce(getJobRunnerOptions(dependencies)),
  };
}
