import { CallError } from '@dayfern/core/ports/callable';
import { expect, test } from 'vitest';
import { describeAccountError } from './account';

test.each([
  ['wrongCode', { remainingAttempts: 1 }, 'wrong. You have 1 try left'],
  ['wrongCode', { remainingAttempts: 0 }, 'tries are used up'],
  ['codeExpired', {}, 'has expired'],
  ['codeUsedUp', {}, 'is used up'],
  ['internal', {}, 'Nothing was lost'],
])('%s with details %j says "%s"', (code, details, expected) => {
  expect(describeAccountError(new CallError(code, 'Refused', details))).toContain(expected);
});
