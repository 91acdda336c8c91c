import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

export function createNativeSecureStorage(): SecureStorage {
  // Readable while the screen is locked, and never restored to another phone from a backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
