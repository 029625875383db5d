import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { loopbackOrigin } from './origins';

/** Takes a loopback port first, since what is served there depends on which port it is. */
export async function listen(wantedPort: number) {
  const server = createServer().listen(wantedPort, '127.0.0.1');
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${wantedPort} is in use. Stop what is using it, or choose another port.`);
  });
  return {
    origin: loopbackOrigin((server.address() as AddressInfo).port),
    answerWith(handler: (request: Request) => Response | Promise<Response>) {
      server.on('request', getRequestListener(handler, { overrideGlobalObjects: false }));
    },
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}

export type Listener = Awaited<ReturnType<typeof listen>>;
