import type { AccountServices } from '@dayfern/core/ports/accountServices';
import { testStoreBilling } from './testStoreBilling';

export function createBrowserAccountServices(): AccountServices {
  return { billing: testStoreBilling };
}
