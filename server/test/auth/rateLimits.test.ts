import { beforeEach, expect, it } from 'vitest';
import { createTestContext } from '../support/testContext.js';

const { visitor, database } = await createTestContext({
  environment: {
    SIGN_IN_CODES_PER_EMAIL_PER_HOUR: '2',
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '3',
    TRUSTED_PROXY_COUNT: '1',
  },
});

function requestCode(name: string, forwardedFor: string) {
  return visitor
    .post('/auth/request-code')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: `${name}@example.org` });
}

beforeEach(() => database.query('DELETE FROM rate_limits'));

it('limits the codes for one email across addresses, and says when to retry', async () => {
  await requestCode('asha', '192.0.2.1').expect(204);
  await requestCode('asha', '192.0.2.2').expect(204);
  const response = await requestCode('asha', '192.0.2.3').expect(429);

  expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
});

it('limits the codes from one address without affecting another address', async () => {
  for (const name of ['a', 'b', 'c']) await requestCode(name, '192.0.2.1').expect(204);

  await requestCode('d', '192.0.2.1').expect(429);
  await requestCode('d', '192.0.2.2').expect(204);
});

it('ignores addresses that the client puts before the one from the proxy', async () => {
  for (const name of ['a', 'b', 'c']) await requestCode(name, '192.0.2.1').expect(204);

  await requestCode('d', '192.0.2.9, 192.0.2.1').expect(429);
});
