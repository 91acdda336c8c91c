import type { SecureStorage } from '~/adapters/secure-storage/types';

const KEY_PREFIX = 'secure:';

export function createPreviewSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
