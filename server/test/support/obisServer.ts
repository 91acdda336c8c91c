import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { afterAll } from 'vitest';
import { getLoopbackPort } from '../../dev/getLoopbackPort.js';

type Responder = (response: ServerResponse) => void;

/** A loopback server whose responses a test sets. It is closed after the file's last test. */
export async function startFakeObisServer() {
  const requestUrls: URL[] = [];
  let respond: Responder = (response) => response.writeHead(500).end();

  const server = createServer((request, response) => {
    requestUrls.push(new URL(request.url ?? '', 'http://127.0.0.1'));
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close().closeAllConnections());

  return {
    baseUrl: `http://127.0.0.1:${getLoopbackPort(server)}/v3`,
    requestUrls,
    setResponder: (responder: Responder) => void (respond = responder),
    setResponse(status: number, body: string) {
      respond = (response) => response.writeHead(status).end(body);
    },
  };
}
