import { File, UploadType } from 'expo-file-system';

import type { Http } from './types';

export function createNativeHttp(apiBaseUrl: string): Http {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    // File.upload streams from disk, where a FormData body would hold the photo in memory.
    async uploadPhoto({ url, fileUri, headers, signal }) {
      const result = await new File(fileUri).upload(url, {
        httpMethod: 'POST',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        headers,
        signal,
        // An iOS background session waits for a network instead of failing. The outbox retries.
        sessionType: 'foreground',
      });
      return new Response(result.body, { status: result.status, headers: result.headers });
    },
  };
}
