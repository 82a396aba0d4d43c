import type { Billing } from '@dayfern/core/ports/billing';
import type { StoreAction } from '../../testStore/subscription';
import { toolsUrl } from '../devAddresses';

const CUSTOMER_ID_KEY = 'testStore.customerId';

const receiptListeners = new Set<() => void>();
let isPaymentCancelled = false;

/** Each browser profile is one store customer, as each phone has one store account. */
export function getCustomerPath(): string {
  const customerId = localStorage.getItem(CUSTOMER_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(CUSTOMER_ID_KEY, customerId);
  return `/test-store/${customerId}`;
}

async function requestStore<Reply>(method: 'GET' | 'POST', resource: string): Promise<Reply> {
  const response = await fetch(`${toolsUrl}${getCustomerPath()}/${resource}`, { method });
  if (!response.ok) throw new Error(`The test store answered with status ${response.status}`);
  return response.json();
}

/** While set, `buy` behaves as if the user closed the payment dialog. */
export function setPaymentCancelled(isCancelled: boolean): void {
  isPaymentCancelled = isCancelled;
}

export async function changeSubscription(action: StoreAction): Promise<void> {
  await requestStore('POST', action);
  receiptListeners.forEach((listener) => listener());
}

export const testStoreBilling: Billing = {
  getPrice: () => requestStore('GET', 'price'),
  async buy() {
    if (isPaymentCancelled) return 'cancelled';
    await requestStore('POST', 'buy');
    return 'purchased';
  },
  restore: () => requestStore('GET', 'subscription'),
  getReceipt: () => requestStore('GET', 'receipt'),
  subscribeToReceiptChanges(listener) {
    receiptListeners.add(listener);
    return () => receiptListeners.delete(listener);
  },
};
