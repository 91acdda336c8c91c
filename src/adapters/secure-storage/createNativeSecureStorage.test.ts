import { setItemAsync } from 'expo-secure-store';

import { createNativeSecureStorage } from './createNativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  setItemAsync: jest.fn(),
}));

test('a value stays on this device and is readable while the screen is locked', async () => {
  await createNativeSecureStorage().setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
