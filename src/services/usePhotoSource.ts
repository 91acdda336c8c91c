import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAuthorizationHeaders } from '~/api/createApi';
import type { RecordPhoto } from '~/db/recordTypes';
import { useAdapters } from '~/hooks/useAdapters';

import { useServices } from './useServices';

/** An expo-image `source`. */
export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Prefers the phone's own file. A string is the media key of a photo that is only on the server. */
export function usePhotoSource(
  photo: RecordPhoto | string | null | undefined,
  size: 'thumbnail' | 'full',
): PhotoSource | null {
  const { files, http } = useAdapters();
  const token = useStore(useServices().session.store, (state) => state.token);
  const path = typeof photo === 'string' ? null : photo?.path;
  const key = typeof photo === 'string' ? photo : photo?.key;

  return useMemo(() => {
    if (path) return { uri: files.getUri(path) };
    if (!key) return null;
    return {
      uri: `${http.apiBaseUrl}/media/${encodeURIComponent(key)}?size=${size}`,
      headers: getAuthorizationHeaders(token),
    };
  }, [files, http, key, path, size, token]);
}
