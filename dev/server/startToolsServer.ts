import cors from 'cors';
import express from 'express';
import { LOOPBACK_HOST } from '../addresses';
import type { BackendOptions, StopService } from './backendOptions';
import { listenOnLoopback } from './listenOnLoopback';
import { startAccountTools } from './startAccountTools';
import { startAssistantTools } from './startAssistantTools';

/** Serves the mailbox, the test store and the status that the side panel shows. */
export async function startToolsServer(
  options: BackendOptions,
  getEmulatorStatus: () => string,
): Promise<StopService> {
  const { ports } = options;
  const services = [await startAccountTools(options), await startAssistantTools(options)];

  const app = express();
  app.use(
    cors({ origin: ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${ports.app}`) }),
  );
  app.use(express.json());
  app.get('/status', (_request, response) => response.json({ emulators: getEmulatorStatus() }));
  for (const { router } of services) app.use(router);

  const stopServer = await listenOnLoopback(app, ports.tools);
  return async () => {
    await Promise.all([stopServer(), ...services.map((service) => service.stop?.())]);
  };
}
