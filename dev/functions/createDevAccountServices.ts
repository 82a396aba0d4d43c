// TODO: scaffold, replaced by the feature's implementation.
import type { ServerServices } from '@dayfern/functions/src/serverServices';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';

export function createDevAccountServices(): ServerServices {
  return createServerServices();
}
