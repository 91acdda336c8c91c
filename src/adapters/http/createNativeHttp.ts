import { File, UploadType } from 'expo-file-system';

import { getCacheFile } from '../files/getCacheFile';
import type { Http } from './types';

/** expo-file-system reports a download's HTTP error status only in its error message. */
const ERROR_STATUS_PATTERN = /response has status:? ([45]\d\d)/;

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
    async downloadFile({ url, fileName, headers, signal, onProgress }) {
      const file = getCacheFile(fileName);
      try {
        await File.downloadFileAsync(url, file, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        return new Response(file.uri);
      } catch (error) {
        // Android leaves the part that has arrived.
        if (file.exists) file.delete();
        const status = ERROR_STATUS_PATTERN.exec(String(error))?.[1];
        if (!status) throw error;
        return new Response(null, { status: Number(status) });
      }
    },
  };
}
