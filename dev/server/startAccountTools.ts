import { Router } from 'express';
import { createMailboxRouter } from '../mailbox/createMailboxRouter';
import { startSmtpServer } from '../mailbox/startSmtpServer';
import { createTestStoreRouter } from '../testStore/createTestStoreRouter';
import type { BackendOptions, ToolService } from './backendOptions';

export async function startAccountTools({
  ports,
  dataDirectory,
}: BackendOptions): Promise<ToolService> {
  const testStoreRouter = await createTestStoreRouter(dataDirectory);
  const { mails, stop } = await startSmtpServer(ports.smtp);
  const router = Router()
    .use('/mailbox', createMailboxRouter(mails))
    .use('/test-store', testStoreRouter);
  return { router, stop };
}
