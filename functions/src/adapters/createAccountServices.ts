// TODO: scaffold, replaced by the feature's implementation.
import type { ServerServices } from '../serverServices';
import { createServerServices } from './firebaseAdmin';

export function createAccountServices(): ServerServices {
  return createServerServices();
}
