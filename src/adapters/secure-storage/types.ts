import type { KeyValueStorage } from '../key-value-storage/types';

/**
 * The keychain or keystore. Keys match `[A-Za-z0-9._-]+` and values stay under 2 KB. On iOS,
 * values survive reinstallation.
 */
export type SecureStorage = KeyValueStorage;
