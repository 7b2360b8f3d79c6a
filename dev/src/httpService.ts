import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpService {
  url: string;
  stop(): Promise<void>;
}

/** Serves `listener` on loopback. A `port` of 0 takes any free port. */
export async function startHttpService(listener: RequestListener, port = 0): Promise<HttpService> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function findFreePort(): Promise<number> {
  const service = await startHttpService(() => {});
  await service.stop();
  return Number(new URL(service.url).port);
}
