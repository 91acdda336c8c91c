import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach } from 'vitest';
import type { z } from 'zod';
import { startPushServer } from '../../dev/startPushServer.js';
import {
  notificationSchema,
  type alertRuleInputSchema,
} from '../../src/features/alerts/schemas.js';
import { createPageSchema } from '../../src/http/paging.js';
import { COMMON_SPECIES_ID, EXACT_POSITION } from '../factories/observations.js';
import type { ApiClient } from '../support/apiClient.js';
import { TEST_START_TIME } from '../support/fakes.js';
import { createTestContext } from '../support/testContext.js';

export type RuleBody = z.input<typeof alertRuleInputSchema>;

export const COMMON_SPECIES_RULE: RuleBody = { kind: 'species', speciesId: COMMON_SPECIES_ID };

/** A test context with a push server on loopback. Every test starts without rules and jobs. */
export async function createAlertContext() {
  const pushServer = await startPushServer();
  const context = await createTestContext({ environment: { EXPO_BASE_URL: pushServer.url } });
  afterAll(() => pushServer.stop());
  beforeEach(async () => {
    context.clock.set(TEST_START_TIME);
    pushServer.setAvailability('available');
    await context.database.query(
      'DELETE FROM alert_rules; DELETE FROM devices; DELETE FROM graphile_worker._private_jobs',
    );
  });

  return {
    ...context,
    pushServer,
    /** A user with the given rules and one registered phone. */
    createSubscriber: async (...rules: RuleBody[]) => {
      const user = await context.createUser();
      const pushToken = await registerPushToken(user);
      for (const rule of rules) await putRule(user, rule);
      return { ...user, pushToken, listPushes: () => pushServer.listMessages(pushToken) };
    },
    /** Runs the due jobs, then returns the first page of the user's inbox. */
    deliverInbox: async (user: ApiClient) => {
      await context.runJobs();
      return (await getInboxPage(user)).items;
    },
    /** Runs every job, including those whose backoff has not elapsed. */
    retryJobs: async () => {
      await context.database.query('UPDATE graphile_worker._private_jobs SET run_at = now()');
      await context.runJobs();
    },
  };
}

export async function getInboxPage(user: ApiClient, query: object = {}) {
  const response = await user.get('/notifications').query(query).expect(200);
  return createPageSchema(notificationSchema).parse(response.body);
}

/** Returns the rule's id. */
export async function putRule(user: ApiClient, rule: RuleBody, id: string = randomUUID()) {
  await user.put(`/alerts/${id}`).send(rule).expect(200);
  return id;
}

export async function registerPushToken(
  user: ApiClient,
  token = `ExponentPushToken[${randomUUID()}]`,
): Promise<string> {
  await user.post('/devices').send({ token }).expect(204);
  return token;
}

/** Imports one open record for each species id, and returns the import's id. */
export async function importSpecies(owner: ApiClient, speciesIds: string[]): Promise<string> {
  const rows = speciesIds.map((speciesId, index) => ({
    rowNumber: index + 2,
    name: speciesId,
    date: '2024-07-01',
    count: 1,
    ...EXACT_POSITION,
  }));
  const file = { id: randomUUID(), fileName: 'survey.csv', fileFingerprint: '1', sharing: 'open' };
  const speciesChoices = [...new Set(speciesIds)].map((id) => ({ name: id, speciesId: id }));
  await owner
    .post('/imports')
    .send({ ...file, rows, speciesChoices })
    .expect(200);
  return file.id;
}
