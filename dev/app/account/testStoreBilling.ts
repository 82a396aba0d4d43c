import type { Billing } from '@dayfern/core/ports/billing';
import type { StoreAction } from '../../testStore/subscription';
import { toolsUrl } from '../devAddresses';

/** Billing with the controls of the side panel. */
export interface TestStoreBilling extends Billing {
  changeSubscription(action: StoreAction): Promise<void>;
  /** While set, `buy` behaves as if the user closed the payment dialog. */
  setPaymentCancelled(isCancelled: boolean): void;
}

export function createTestStoreBilling(
  getCustomerId: () => Promise<string> | string,
): TestStoreBilling {
  const receiptListeners = new Set<() => void>();
  let isPaymentCancelled = false;

  async function requestStore<Reply>(method: 'GET' | 'POST', resource: string): Promise<Reply> {
    const url = `${toolsUrl}/test-store/${await getCustomerId()}/${resource}`;
    const response = await fetch(url, { method });
    if (!response.ok) throw new Error(`The test store answered with status ${response.status}`);
    return response.json();
  }

  return {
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
    async changeSubscription(action) {
      await requestStore('POST', action);
      receiptListeners.forEach((listener) => listener());
    },
    setPaymentCancelled(isCancelled) {
      isPaymentCancelled = isCancelled;
    },
  };
}
