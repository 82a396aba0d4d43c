// TODO: scaffold, replaced by the feature's implementation.
import type { ServerServices } from '../serverServices';
import { createServerServices } from './firebaseAdmin';

export function createCompanionServices(): ServerServices {
  return createServerServices();
}
