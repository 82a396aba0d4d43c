import { expect, test } from 'vitest';
import { toCaller } from './caller';

test.each([
  ['anonymous', {}, { uid: 'user', sessionId: 'user' }],
  ['custom', { sessionId: 'guest' }, { uid: 'user', sessionId: 'guest' }],
  ['password', {}, undefined],
])('a token of provider %s with claims %j is caller %j', (provider, claims, expected) => {
  const token = { uid: 'user', firebase: { sign_in_provider: provider }, ...claims };
  expect(toCaller(token)).toEqual(expected);
});
