import { randomUUID } from 'node:crypto';

import {
  createApiClient,
  readEmailedCode,
  signInByEmailedCode,
  type ApiClient,
  type Credentials,
} from '../../dev/serverClient';
import { runSql } from '../../dev/stack/runSql';
import { startTemporaryServer, type TemporaryServer } from '../../dev/stack/startTemporaryServer';

export { getResponseBody } from '../../dev/serverClient';

export interface TestAccount extends Credentials {
  email: string;
  api: ApiClient;
}

export type TestServer = ReturnType<typeof setUpTestServer>;

/**
 * Runs the real server, on a new database with the seed species, for the tests of the calling
 * file. They share that database, so each test creates its own accounts.
 */
export function setUpTestServer() {
  let runningServer: TemporaryServer | undefined;

  beforeAll(async () => {
    runningServer = await startTemporaryServer({ hasSampleData: false });
  });
  afterAll(() => runningServer?.stop());

  function getServer(): TemporaryServer {
    if (!runningServer) throw new Error('The test server runs only inside tests and hooks');
    return runningServer;
  }

  async function signIn(email: string): Promise<TestAccount> {
    const { url } = getServer();
    const credentials = await signInByEmailedCode(url, email);
    return { ...credentials, email, api: createApiClient(url, credentials.token) };
  }

  return {
    get url() {
      return getServer().url;
    },
    get visitorApi() {
      return createApiClient(getServer().url);
    },
    /** Each call is a new session, as on another phone. */
    signIn,
    createAccount: () => signIn(`${randomUUID()}@example.org`),
    readEmailedCode: (email: string) => readEmailedCode(getServer().url, email),
    /** For state that the API cannot produce, such as an expired sign-in code. */
    runSql: (sql: string, parameters?: unknown[]) =>
      runSql(getServer().databaseUrl, sql, parameters),
  };
}
