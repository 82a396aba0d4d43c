import { CallError } from '@dayfern/core/ports/callable';
import type { Runtime } from '../runtime';

/** Rejects with `offline` unless the server answers a ping, which carries no user data. */
export async function requireConnection({ services }: Runtime): Promise<void> {
  const { backend } = await services.loadServer();
  if (!(await backend.checkConnection()))
    throw new CallError('offline', 'The server did not answer the ping');
}
