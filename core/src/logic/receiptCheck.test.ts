import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../domain/time';
import { isReceiptCheckDue } from './receiptCheck';

const NOW = Date.UTC(2027, 0, 7);
const NEXT_WEEK = NOW + 7 * DAY_MS;

test.each([
  ['never subscribed', false, null, null],
  ['never checked on this device', true, NEXT_WEEK, null],
  ['checked an hour ago', false, NEXT_WEEK, NOW - HOUR_MS],
  ['checked a day ago', true, NEXT_WEEK, NOW - DAY_MS],
  ['expired since the last check', true, NOW, NOW - HOUR_MS],
  ['checked since the expiry', false, NOW - 2 * HOUR_MS, NOW - HOUR_MS],
  ['checked before the clock was set back', true, NEXT_WEEK, NOW + 2 * DAY_MS],
])('%s: due is %s', (_name, expected, plusExpiresAt, checkedAt) => {
  expect(isReceiptCheckDue(plusExpiresAt, checkedAt, NOW)).toBe(expected);
});
