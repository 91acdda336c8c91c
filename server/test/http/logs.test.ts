import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { redactMessage } from '../../src/logger.js';
import { buildObservation, EXACT_POSITION } from '../factories/observations.js';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const { database, dependencies, logLines } = context;

beforeEach(() => void logLines.splice(0));

describe('redactMessage', () => {
  it.each([
    ['550 <asha@example.org> is unknown', '550 [redacted] is unknown'],
    ['Self-intersection at 76.9701 10.3397.', 'Self-intersection at [redacted] [redacted].'],
    ['invalid input syntax for type uuid: "a b"', 'invalid input syntax for type uuid: [redacted]'],
    ['ExponentPushToken[abc] is not registered', '[redacted] is not registered'],
    ['Your code is 123456', 'Your code is [redacted]'],
  ])('removes the personal value from %s', (message, expected) => {
    expect(redactMessage(message)).toBe(expected);
  });

  it.each(['connect ECONNREFUSED 127.0.0.1:5432', 'relation "users" does not exist'])(
    'keeps %s',
    (message) => {
      expect(redactMessage(message)).toBe(message);
    },
  );
});

it('logs a failed statement without the row that PostgreSQL quotes', async () => {
  const user = await context.createUser();
  await database.query('ALTER TABLE observations ADD CONSTRAINT refuses_rows CHECK (false)');

  await user.put(`/observations/${randomUUID()}`).send(buildObservation()).expect(500);

  expect(logLines.join('')).toContain('refuses_rows');
  expect(logLines.join('')).not.toContain(String(EXACT_POSITION.lng));
});

it('logs a failed job without the address and position in its error', async () => {
  const error = new Error('Failed for asha@example.org at 76.9701');
  vi.spyOn(dependencies.mediaStorage, 'remove').mockRejectedValueOnce(error);
  await enqueueJob(database, 'removeMediaFiles', { keys: [randomUUID()] });

  await context.runJobs();

  expect(logLines.join('')).toContain('removeMediaFiles');
  expect(logLines.join('')).not.toMatch(/asha@|76\.9701/);
});
