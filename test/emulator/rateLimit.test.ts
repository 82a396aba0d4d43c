import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { consumeRateLimits, readWithRateLimits } from '@dayfern/functions/src/usage/rateLimit';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';

const { firestore } = createServerServices();

function createLimit(maxCount) {
  return { key: randomUUID(), maxCount, windowMs: 60_000 };
}

test('an event over the limit is refused with the time left in the window', async () => {
  const limit = createLimit(2);
  await consumeRateLimits(firestore, [limit], 0);
  await consumeRateLimits(firestore, [limit], 10_000);
  await expect(consumeRateLimits(firestore, [limit], 45_000)).rejects.toMatchObject({
    code: 'rateLimited',
    details: { retryAfterSeconds: 15 },
  });
});

test('the count restarts when the window ends', async () => {
  const limit = createLimit(1);
  await consumeRateLimits(firestore, [limit], 0);
  await expect(consumeRateLimits(firestore, [limit], 60_000)).resolves.toBeUndefined();
});

test('a refused event counts against none of its limits', async () => {
  const [unusedLimit, exhaustedLimit] = [createLimit(1), createLimit(0)];
  await expect(consumeRateLimits(firestore, [unusedLimit, exhaustedLimit], 0)).rejects.toThrow();
  await expect(consumeRateLimits(firestore, [unusedLimit], 0)).resolves.toBeUndefined();
});

test('a large limit is spread over one document per 1,000 events', async () => {
  const limit = createLimit(5000);
  const transaction = { getAll: vi.fn(async () => []) };
  for (let index = 0; index < 500; index += 1) {
    await readWithRateLimits(firestore, transaction, [limit]);
  }
  const documentIds = transaction.getAll.mock.calls.map(([reference]) => reference.id);
  expect(new Set(documentIds).size).toBe(5);
});
