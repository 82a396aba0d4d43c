import type { AccountServices } from '@dayfern/core/ports/accountServices';

/** To sell Plus, set `billing` to an implementation of Billing over the platform's store. */
export function createAccountServices(): AccountServices {
  return { billing: null };
}
