import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './types';

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // Android providers disagree on the MIME type of CSV, so any filter hides valid files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      return asset ? { uri: asset.uri, fileName: asset.name, sizeBytes: asset.size ?? null } : null;
    },
  };
}
