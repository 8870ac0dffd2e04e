import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const HOST = '127.0.0.1';

/** Returns the port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Rejects when `port` is in use. For 0 it returns an unused port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await listenOnPort(server, port);
  await once(server.close(), 'close');
  return freePort;
}
