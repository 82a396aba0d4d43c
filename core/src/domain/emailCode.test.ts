import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createCodeSchema, createEmailSchema } from './emailCode';

test('an address is trimmed and lower-cased', () => {
  expect(v.parse(createEmailSchema(), " Jo.O'Neil+plans@Example.COM ")).toBe(
    "jo.o'neil+plans@example.com",
  );
});

test.each([
  '',
  'jo',
  'jo@localhost',
  'jo@example.com\n',
  'jo@example.com\r\nBcc: sam@example.com',
  'jo@example.com, sam@example.com',
  'Jo <jo@example.com>',
  `${'j'.repeat(243)}@example.com`,
])('the address %j is refused', (email) => {
  expect(v.is(createEmailSchema(), email)).toBe(false);
});

test('whitespace is removed from a pasted code', () => {
  expect(v.parse(createCodeSchema(), ' 012 345\n')).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('the code %j is refused', (code) => {
  expect(v.is(createCodeSchema(), code)).toBe(false);
});
