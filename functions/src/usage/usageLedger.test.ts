import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { DAY_MS, HOUR_MS } from '@dayfern/core/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCharge, EMPTY_LEDGER, removeAbandonedCharge, removeCharge } from './usageLedger';

const NOW = Date.parse('2027-01-07T12:00Z');
const NO_USAGE = { account: GUEST_ACCOUNT_STATUS, ledger: EMPTY_LEDGER };

function chargeChat(usage, requestId, { timeZone = 'UTC', now = NOW } = {}) {
  return addCharge(usage, { requestId, feature: 'chat' }, timeZone, now);
}

test('an unknown zone counts as UTC', () => {
  const { account } = chargeChat(NO_USAGE, 'a', { timeZone: 'Mars/Olympus' });
  expect(account.aiUsage).toMatchObject({ date: '2027-01-07', chatCount: 1 });
});

test('a traveller gets the new zone with the next usage day', () => {
  const usage = chargeChat(NO_USAGE, 'a', { timeZone: 'Europe/London' });
  const { account, ledger } = chargeChat(usage, 'b', { timeZone: 'Asia/Tokyo', now: NOW + DAY_MS });
  expect(account.aiUsage).toMatchObject({ date: '2027-01-08', chatCount: 1 });
  expect(ledger.timeZone).toBe('Asia/Tokyo');
});

test('under any changes of zone, counts reset only when the usage day moves forward', () => {
  const stepArbitrary = fc.record({
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'Asia/Tokyo', 'UTC', 'Pacific/Pago_Pago'),
    elapsedHours: fc.nat(30),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 10 }), (steps) => {
      let usage = NO_USAGE;
      let now = NOW;
      for (const [index, { timeZone, elapsedHours }] of steps.entries()) {
        const previous = usage.account.aiUsage;
        now += elapsedHours * HOUR_MS;
        usage = chargeChat(usage, String(index), { timeZone, now });
        const { date, chatCount } = usage.account.aiUsage;
        expect(date >= previous.date).toBe(true);
        expect(chatCount).toBe(date === previous.date ? previous.chatCount + 1 : 1);
      }
    }),
    { seed: 20270107 },
  );
});

test('a request id cannot be charged twice', () => {
  expect(() => chargeChat(chargeChat(NO_USAGE, 'a'), 'a')).toThrow('already charged');
});

test("refunding yesterday's request leaves today's count", () => {
  const usage = chargeChat(chargeChat(NO_USAGE, 'a'), 'b', { now: NOW + DAY_MS });
  expect(removeCharge(usage, 'a').account.aiUsage.chatCount).toBe(1);
});

test('at most 3 abandoned requests are refunded in a day', () => {
  const requestIds = ['a', 'b', 'c', 'd', 'e'];
  const charged = requestIds.reduce((usage, requestId) => chargeChat(usage, requestId), NO_USAGE);
  expect(requestIds.reduce(removeAbandonedCharge, charged).account.aiUsage.chatCount).toBe(2);
});

test('repeated and unknown ids refund nothing and use none of the daily refunds', () => {
  const charged = chargeChat(chargeChat(NO_USAGE, 'a'), 'b');
  const { account, ledger } = ['a', 'a', 'unknown'].reduce(removeAbandonedCharge, charged);
  expect(account.aiUsage.chatCount).toBe(1);
  expect(ledger.abandonedRefundCount).toBe(1);
});

test("a request that arrives after it was abandoned is refused, even as the day's first", () => {
  expect(() => chargeChat(removeAbandonedCharge(NO_USAGE, 'a'), 'a')).toThrow('was abandoned');
});
