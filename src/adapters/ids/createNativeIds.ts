import { randomUUID } from 'expo-crypto';

import type { Ids } from './types';

export function createNativeIds(): Ids {
  return { createUuid: randomUUID };
}
