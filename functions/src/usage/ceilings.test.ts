import { expect, test } from 'vitest';
import { readCeilings } from './ceilings';

test('both ceilings apply by default', () => {
  expect(readCeilings({})).toEqual({ perIpAddress: 1000, total: 100_000 });
});

test('settings override the ceilings', () => {
  const settings = { AI_DAILY_CEILING_PER_IP: '50', AI_DAILY_CEILING_TOTAL: '0' };
  expect(readCeilings(settings)).toEqual({ perIpAddress: 50, total: 0 });
});

test('a ceiling that is not a whole number is named in the error', () => {
  expect(() => readCeilings({ AI_DAILY_CEILING_TOTAL: '10k' })).toThrow('AI_DAILY_CEILING_TOTAL');
});
