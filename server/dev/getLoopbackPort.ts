import type { Server } from 'node:net';

export function getLoopbackPort(server: Server): number {
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('server must listen on a TCP port');
  return address.port;
}
