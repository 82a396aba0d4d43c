import type { Billing } from './billing';

export interface AccountServices {
  /** Null in a build that cannot sell Plus. */
  billing: Billing | null;
}
