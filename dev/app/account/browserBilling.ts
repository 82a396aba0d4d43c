import { createTestStoreBilling } from './testStoreBilling';

const CUSTOMER_ID_KEY = 'testStore.customerId';

/** Each browser profile is one store customer, as each phone has one store account. */
export function getBrowserCustomerId(): string {
  const customerId = localStorage.getItem(CUSTOMER_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(CUSTOMER_ID_KEY, customerId);
  return customerId;
}

export const browserBilling = createTestStoreBilling(getBrowserCustomerId);
