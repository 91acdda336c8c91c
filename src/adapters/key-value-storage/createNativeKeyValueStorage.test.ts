import { createNativeKeyValueStorage } from './createNativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('an item is readable until it is removed', async () => {
  const storage = createNativeKeyValueStorage();

  await storage.setItem('language', 'hi');
  expect(await storage.getItem('language')).toBe('hi');

  await storage.removeItem('language');
  expect(await storage.getItem('language')).toBeNull();
});
