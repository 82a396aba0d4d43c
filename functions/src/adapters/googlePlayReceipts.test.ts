import { DAY_MS } from '@dayfern/core/domain/time';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { listVoidedGooglePlayTokens, verifyGooglePlayReceipt } from './googlePlayReceipts';

const NOW = Date.UTC(2027, 0, 7);
const EXPIRY = NOW + 30 * DAY_MS;
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.dayfern/purchases';
const SUBSCRIPTION = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  lineItems: [{ productId: 'plus', expiryTime: new Date(EXPIRY).toISOString() }],
};

async function startPlayServer(fields = {}, status = 200) {
  const requests = [];
  const server = createServer(({ method, url, headers }, response) => {
    requests.push({ method, url, authorization: headers.authorization });
    response.writeHead(status).end(JSON.stringify({ ...SUBSCRIPTION, ...fields }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const settings = {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    getAuthorizationHeaders: async () => new Headers({ authorization: 'Bearer access' }),
    applicationId: 'app.dayfern',
    productId: 'plus',
    acceptsSandbox: false,
  };
  const verifyToken = (token = 'token') => verifyGooglePlayReceipt(token, NOW, settings);
  return { server, settings, requests, verifyToken };
}

test('the request names the package and the escaped token, with authorization', async () => {
  const { requests, verifyToken } = await startPlayServer();
  await verifyToken('a/b?c');
  expect(requests).toEqual([
    {
      method: 'GET',
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2Fb%3Fc`,
      authorization: 'Bearer access',
    },
  ]);
});

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'state %s lasts until expiryTime',
  async (state) => {
    const { verifyToken } = await startPlayServer({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });
    expect(await verifyToken()).toEqual({
      storeId: 'token',
      expiresAt: EXPIRY,
      effectiveAt: NOW,
      attestedAt: NOW,
    });
  },
);

test.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED'])(
  'state %s has already ended',
  async (state) => {
    const { verifyToken } = await startPlayServer({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });
    expect((await verifyToken()).expiresAt).toBe(NOW);
  },
);

test('a new purchase is acknowledged', async () => {
  const { requests, verifyToken } = await startPlayServer({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  });
  await verifyToken();
  expect(requests[1]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/plus/tokens/token:acknowledge`,
  });
});

test('linkedPurchaseToken names the replaced purchase', async () => {
  const { verifyToken } = await startPlayServer({ linkedPurchaseToken: 'earlier' });
  expect((await verifyToken()).replacedStoreId).toBe('earlier');
});

test.each([
  ['another product', { lineItems: [{ ...SUBSCRIPTION.lineItems[0], productId: 'other' }] }],
  ['a test purchase', { testPurchase: {} }],
])('%s is refused', async (_name, fields) => {
  const { verifyToken } = await startPlayServer(fields);
  await expect(verifyToken()).rejects.toMatchObject({ code: 'invalidReceipt' });
});

test.each([
  [400, 'invalidReceipt'],
  [410, 'invalidReceipt'],
  [403, 'notConfigured'],
  [503, 'storeUnavailable'],
])('status %i rejects with %s', async (status, code) => {
  const { verifyToken } = await startPlayServer({}, status);
  await expect(verifyToken()).rejects.toMatchObject({ code });
});

test('a dropped connection rejects with storeUnavailable', async () => {
  const { server, verifyToken } = await startPlayServer();
  server.prependListener('request', (request) => request.socket.destroy());
  await expect(verifyToken()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

test('voided tokens are read from every page', async () => {
  const page = {
    voidedPurchases: [{ purchaseToken: 'first' }],
    tokenPagination: { nextPageToken: 'next' },
  };
  const { server, settings, requests } = await startPlayServer(page);
  server.once('request', () =>
    Object.assign(page, {
      voidedPurchases: [{ purchaseToken: 'second' }],
      tokenPagination: undefined,
    }),
  );

  expect(await listVoidedGooglePlayTokens(NOW, settings)).toEqual(['first', 'second']);
  expect(requests[1].url).toBe(
    `${PURCHASES_PATH}/voidedpurchases?type=1&startTime=${NOW}&token=next`,
  );
});

test('a page without voidedPurchases has no tokens', async () => {
  const { settings } = await startPlayServer();
  expect(await listVoidedGooglePlayTokens(NOW, settings)).toEqual([]);
});
