import cors from 'cors';
import express from 'express';
import { LOOPBACK_HOST } from '../addresses';
import { getAssistantStatus } from '../assistant/assistantStatus';
import { createMailboxRouter } from '../mailbox/createMailboxRouter';
import { startSmtpServer } from '../mailbox/startSmtpServer';
import { createTestStoreRouter } from '../testStore/createTestStoreRouter';
import type { BackendOptions, StopService } from './backendOptions';
import { listenOnLoopback } from './listenOnLoopback';

/** Serves the mailbox, the test store and the status that the side panel shows. */
export async function startToolsServer(
  { ports, dataDirectory }: BackendOptions,
  getEmulatorStatus: () => string,
): Promise<StopService> {
  const appOrigins = ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${ports.app}`);
  const testStoreRouter = await createTestStoreRouter(dataDirectory);
  const smtpServer = await startSmtpServer(ports.smtp);

  const app = express()
    .use(cors({ origin: appOrigins }))
    .get('/status', (_request, response) => response.json({ emulators: getEmulatorStatus() }))
    .get('/assistant', (_request, response) => response.json(getAssistantStatus(process.env)))
    .use('/mailbox', createMailboxRouter(smtpServer.mails))
    .use('/test-store', testStoreRouter);

  const stopHttpServer = await listenOnLoopback(app, ports.tools);
  return async () => {
    await Promise.all([stopHttpServer(), smtpServer.stop()]);
  };
}
