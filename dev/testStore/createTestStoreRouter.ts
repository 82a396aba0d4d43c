import type { Receipt } from '@dayfern/core/ports/billing';
import { Router } from 'express';
import { createSigningIdentity, signTransaction } from './signingIdentity';
import { readStoreFile, writeStoreFile } from './storeFile';
import {
  applyRenewals,
  createSubscription,
  STORE_ACTIONS,
  toTransaction,
  type Subscription,
} from './subscription';

const MONTHLY_PRICE = '$3.99';

/** Sells Plus without payment. Its root certificate is created on the first run. */
export async function createTestStoreRouter(dataDirectory: string): Promise<Router> {
  const storeData = readStoreFile(dataDirectory) ?? {
    identity: await createSigningIdentity(),
    subscriptions: {},
  };
  writeStoreFile(dataDirectory, storeData);

  function findSubscription(customerId: string): Subscription | null {
    const subscription = storeData.subscriptions[customerId];
    return subscription ? applyRenewals(subscription, Date.now()) : null;
  }

  async function createReceipt(subscription: Subscription): Promise<Receipt> {
    const transaction = toTransaction(subscription, Date.now());
    return { store: 'appStore', token: await signTransaction(storeData.identity, transaction) };
  }

  const router = Router();
  router.get('/:customerId/price', (_request, response) => response.json(MONTHLY_PRICE));
  router.get('/:customerId/subscription', ({ params }, response) =>
    response.json(findSubscription(params.customerId)),
  );
  router.get('/:customerId/receipt', async ({ params }, response) => {
    const subscription = findSubscription(params.customerId);
    response.json(subscription && (await createReceipt(subscription)));
  });
  for (const [actionName, applyAction] of Object.entries(STORE_ACTIONS)) {
    router.post(`/:customerId/${actionName}`, ({ params: { customerId } }, response) => {
      const subscription = findSubscription(customerId) ?? createSubscription(Date.now());
      storeData.subscriptions[customerId] = applyAction(subscription, Date.now());
      writeStoreFile(dataDirectory, storeData);
      response.json(null);
    });
  }
  return router;
}
