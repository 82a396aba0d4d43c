import { expect, test } from 'vitest';
import { getCallerAddress, toNetworkPrefix } from './callerAddress';

test('only the last X-Forwarded-For entry counts', () => {
  expect(getCallerAddress('198.51.100.1, 203.0.113.7', '192.0.2.1')).toBe('203.0.113.7');
});

test('the socket address counts without X-Forwarded-For', () => {
  expect(getCallerAddress(undefined, '::ffff:192.0.2.1')).toBe('::ffff:192.0.2.1');
});

test.each(['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8::a:b:c:d'])(
  '%s counts as its /64 network',
  (address) => expect(getCallerAddress(address)).toBe('2001:db8:0:0::/64'),
);

test.each([
  ['203.0.113.7', '203.0.113'],
  ['2001:db8:a:b::1', '2001:db8:a'],
])('the network prefix of %s is %s', (address, prefix) => {
  expect(toNetworkPrefix(getCallerAddress(address))).toBe(prefix);
});
