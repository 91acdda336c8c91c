import { shareAsync } from 'expo-sharing';

import type { SharedMimeType, Sharing } from './types';

/** iOS identifies a file's type by its Uniform Type Identifier. */
const TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'application/geo+json': 'public.geojson',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/csv': 'public.comma-separated-values-text',
};

export function createNativeSharing(): Sharing {
  return {
    shareFile: ({ uri, mimeType, dialogTitle }) =>
      shareAsync(uri, { mimeType, dialogTitle, UTI: TYPE_IDENTIFIERS[mimeType] }),
  };
}
