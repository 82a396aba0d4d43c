import type { AccountServices } from '@dayfern/core/ports/accountServices';
import { browserBilling } from './browserBilling';

export function createBrowserAccountServices(): AccountServices {
  return { billing: browserBilling };
}
