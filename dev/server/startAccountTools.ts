import { Router } from 'express';
import { createTestStoreRouter } from '../testStore/createTestStoreRouter';
import type { BackendOptions, ToolService } from './backendOptions';

export async function startAccountTools({ dataDirectory }: BackendOptions): Promise<ToolService> {
  return { router: Router().use('/test-store', await createTestStoreRouter(dataDirectory)) };
}
