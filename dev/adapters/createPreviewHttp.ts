import type { Http } from '~/adapters/http/types';

import { createFileUri, readBlob } from './createPreviewFiles';

export function createPreviewHttp(apiBaseUrl: string): Http {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    async uploadPhoto({ url, fileUri, headers, signal }) {
      const body = new FormData();
      body.append('file', await readBlob(fileUri), 'photo.jpg');
      return fetch(url, { method: 'POST', headers, body, signal });
    },
    async downloadFile({ url, fileName, headers, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) return response;
      let downloadedBytes = 0;
      const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          downloadedBytes += chunk.length;
          onProgress(downloadedBytes);
          controller.enqueue(chunk);
        },
      });
      const blob = await new Response(response.body?.pipeThrough(byteCounter)).blob();
      return new Response(createFileUri(blob, fileName));
    },
  };
}
