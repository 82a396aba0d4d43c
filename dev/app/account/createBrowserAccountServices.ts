// TODO: scaffold, replaced by the feature's implementation.
import type { AccountServices } from '@dayfern/core/ports/accountServices';

export function createBrowserAccountServices(): AccountServices {
  return {};
}
