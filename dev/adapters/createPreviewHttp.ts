import type { Http } from '~/adapters/http/types';

import { readBlob } from './createPreviewFiles';

export function createPreviewHttp(apiBaseUrl: string): Http {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    async uploadPhoto({ url, fileUri, headers, signal }) {
      const body = new FormData();
      body.append('file', await readBlob(fileUri), 'photo.jpg');
      return fetch(url, { method: 'POST', headers, body, signal });
    },
  };
}
