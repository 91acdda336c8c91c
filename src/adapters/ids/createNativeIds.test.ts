import { createNativeIds } from './createNativeIds';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

test('each id is a new version 4 UUID', () => {
  const { createUuid } = createNativeIds();

  expect(createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4/);
  expect(createUuid()).not.toBe(createUuid());
});
