import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { DAY_MS, HOUR_MS } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import { createTestRuntime, TEST_NOW } from '@dayfern/test/support/testRuntime';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { buyPlus, restorePlus, startReceiptChecks } from './purchases';

const RECEIPT = { store: 'appStore', token: 'token' };
const PLUS_ACCOUNT = {
  ...GUEST_ACCOUNT_STATUS,
  plusActive: true,
  plusExpiresAt: TEST_NOW + 30 * DAY_MS,
};

async function createCustomer() {
  const callFunction = vi.fn(async () => ({
    reply: null,
    account: PLUS_ACCOUNT,
    serverTime: TEST_NOW,
  }));
  const billing = {
    buy: vi.fn(async () => 'purchased'),
    restore: vi.fn(),
    getReceipt: vi.fn(async () => RECEIPT),
    subscribeToReceiptChanges: vi.fn(),
  };
  const runtime = await createTestRuntime({
    loadServer: async () => ({ backend: { callFunction } }),
  });

  /** Resolves with the requests that the app sends when it restarts `elapsedMs` later. */
  async function restartAfter(elapsedMs) {
    await runtime.database.flush();
    callFunction.mockClear();
    runtime.services.device.now += elapsedMs;
    startReceiptChecks(await createTestRuntime(runtime.services), billing);
    await setImmediate();
    return callFunction.mock.calls.map(([, request]) => request);
  }
  return { runtime, billing, callFunction, restartAfter };
}

test('a user who never bought presents no receipt', async () => {
  const { restartAfter } = await createCustomer();
  expect(await restartAfter(DAY_MS)).toEqual([]);
});

test('the receipt is not presented again on the same day', async () => {
  const { runtime, billing, restartAfter } = await createCustomer();
  expect(await buyPlus(runtime, billing)).toBe('active');
  expect(await restartAfter(HOUR_MS)).toEqual([]);
});

test('the daily check presents the receipt without claiming the purchase', async () => {
  const { runtime, billing, restartAfter } = await createCustomer();
  await buyPlus(runtime, billing);
  expect(await restartAfter(DAY_MS)).toEqual([{ receipt: RECEIPT, transfersOwnership: false }]);
});

test('a purchase that the server did not receive is claimed after a restart', async () => {
  const { runtime, billing, callFunction, restartAfter } = await createCustomer();
  callFunction.mockRejectedValueOnce(new CallError('offline', 'No connection'));
  expect(await buyPlus(runtime, billing)).toBe('unconfirmed');
  expect(await restartAfter(0)).toEqual([{ receipt: RECEIPT, transfersOwnership: true }]);
});

test('a pending payment is claimed once the store has its receipt', async () => {
  const { runtime, billing, restartAfter } = await createCustomer();
  billing.buy.mockResolvedValue('pending');
  billing.getReceipt.mockResolvedValueOnce(null);
  await buyPlus(runtime, billing);
  expect(await restartAfter(HOUR_MS)).toEqual([]);
  expect(await restartAfter(HOUR_MS)).toEqual([{ receipt: RECEIPT, transfersOwnership: true }]);
});

test('a cancelled payment leaves nothing to present', async () => {
  const { runtime, billing, restartAfter } = await createCustomer();
  billing.buy.mockResolvedValue('cancelled');
  expect(await buyPlus(runtime, billing)).toBe('cancelled');
  expect(await restartAfter(0)).toEqual([]);
});

test('a cancelled second payment leaves the first one to be claimed', async () => {
  const { runtime, billing, callFunction, restartAfter } = await createCustomer();
  callFunction.mockRejectedValueOnce(new CallError('offline', 'No connection'));
  await buyPlus(runtime, billing);
  billing.buy.mockResolvedValue('cancelled');
  await buyPlus(runtime, billing);
  expect(await restartAfter(0)).toEqual([{ receipt: RECEIPT, transfersOwnership: true }]);
});

test('an invalid receipt is not presented again', async () => {
  const { runtime, billing, callFunction, restartAfter } = await createCustomer();
  callFunction.mockRejectedValueOnce(new CallError('invalidReceipt', 'Refused'));
  await expect(buyPlus(runtime, billing)).rejects.toMatchObject({ code: 'invalidReceipt' });
  expect(await restartAfter(0)).toEqual([]);
});

test('Restore without a receipt does not call the server', async () => {
  const { runtime, billing, callFunction } = await createCustomer();
  billing.getReceipt.mockResolvedValue(null);
  expect(await restorePlus(runtime, billing)).toBe('inactive');
  expect(callFunction).not.toHaveBeenCalled();
});
