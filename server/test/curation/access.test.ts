import { describe, test } from 'vitest';
import { createTestContext } from '../support/testContext.js';

const context = await createTestContext();
const contributor = await context.createUser();
const id = '7b0f6c1e-52d4-4c1a-9d0e-3f8a2b6c4e10';

describe.each([
  ['get', '/editable-articles'],
  ['get', `/editable-articles/${id}`],
  ['put', `/articles/${id}`],
  ['delete', `/articles/${id}`],
  ['get', '/zones'],
  ['post', '/zone-previews'],
  ['put', `/zones/${id}`],
  ['delete', `/zones/${id}`],
  ['post', '/species'],
  ['patch', '/species/panthera-tigris'],
] as const)('%s %s', (method, path) => {
  test('refuses a visitor', () => context.visitor[method](path).expect(401));

  test('refuses a contributor', () => contributor[method](path).expect(403));
});
