import { once } from 'node:events';
import { createServer } from 'node:http';

import memoize from 'lodash/memoize';

import { findFreePort } from '../stack/findFreePort';
import { DEVICE_PAGE_PATH } from '../device/devicePage';

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

async function downloadResponse(url: string): Promise<CachedResponse> {
  const response = await fetch(url);
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * Serves the preview from memory. Metro serialises the bundle once, and an edit during a run does
 * not change what the run sees.
 */
export async function startPreviewCache(bundlerUrl: string) {
  const getResponse = memoize((path: string) => downloadResponse(bundlerUrl + path));

  // A cold bundle can take minutes, and a build error is clearer here than as a blank page.
  const page = await getResponse(DEVICE_PAGE_PATH);
  const bundlePath = /<script src="([^"]+)"/.exec(page.body.toString())?.[1];
  const bundle = bundlePath ? await getResponse(bundlePath) : page;
  if (!bundlePath || bundle.status !== 200) {
    throw new Error(`The preview did not build: ${bundle.body.toString().slice(0, 1500)}`);
  }

  const server = createServer((request, response) => {
    getResponse(request.url ?? '/').then(
      ({ status, contentType, body }) => {
        response.writeHead(status, {
          'Content-Type': contentType,
          'Cache-Control': 'max-age=3600',
        });
        response.end(body);
      },
      () => response.writeHead(502).end(),
    );
  });
  const port = await findFreePort();
  await once(server.listen(port, 'localhost'), 'listening');

  return {
    url: `http://localhost:${port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
