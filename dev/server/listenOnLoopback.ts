import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { LOOPBACK_HOST } from '../addresses';
import type { StopService } from './backendOptions';

export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<StopService> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  };
}
