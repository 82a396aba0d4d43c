import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { readWithRateLimits } from '@dayfern/functions/src/usage/rateLimit';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

const { firestore } = createServerServices();
const reference = firestore.doc(`users/${randomUUID()}`);

function createLimit(maxCount) {
  return { key: randomUUID(), maxCount, windowMs: 60_000 };
}

function countEvent(limits, now) {
  return firestore.runTransaction(async (transaction) => {
    const { incrementCounters } = await readWithRateLimits(
      firestore,
      transaction,
      limits,
      reference,
    );
    incrementCounters(now);
  });
}

test('an event over the limit is refused with the time left in the window', async () => {
  const limit = createLimit(2);
  await countEvent([limit], 0);
  await countEvent([limit], 10_000);
  await expect(countEvent([limit], 45_000)).rejects.toMatchObject({
    code: 'rateLimited',
    details: { retryAfterSeconds: 15 },
  });
});

test('the count restarts when the window ends', async () => {
  const limit = createLimit(1);
  await countEvent([limit], 0);
  await expect(countEvent([limit], 60_000)).resolves.toBeUndefined();
});

test('a refused event counts against none of its limits', async () => {
  const [unusedLimit, exhaustedLimit] = [createLimit(1), createLimit(0)];
  await expect(countEvent([unusedLimit, exhaustedLimit], 0)).rejects.toThrow();
  await expect(countEvent([unusedLimit], 0)).resolves.toBeUndefined();
});

test('a large limit is spread over one document per 1,000 events', async () => {
  const limit = createLimit(5000);
  const transaction = { getAll: vi.fn(async () => []) };
  for (let index = 0; index < 500; index += 1) {
    await readWithRateLimits(firestore, transaction, [limit], reference);
  }
  const documentIds = transaction.getAll.mock.calls.map(([, shardReference]) => shardReference.id);
  expect(new Set(documentIds).size).toBe(5);
});
