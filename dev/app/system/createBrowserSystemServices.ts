// TODO: scaffold, replaced by the feature's implementation.
import type { SystemServices } from '@dayfern/core/ports/systemServices';

export function createBrowserSystemServices(): SystemServices {
  return {};
}
