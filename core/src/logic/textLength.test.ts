import { expect, test } from 'vitest';
import { isWithinLength, truncateText } from './textLength';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('199 letters and a family emoji are 200 characters', () => {
  expect(isWithinLength('a'.repeat(199) + FAMILY_EMOJI, 200)).toBe(true);
});

test('truncation drops a whole emoji', () => {
  expect(truncateText(FAMILY_EMOJI.repeat(3), 2)).toBe(FAMILY_EMOJI.repeat(2));
});

test('one grapheme of unbounded combining marks exceeds the limit', () => {
  expect(isWithinLength('e' + '\u0301'.repeat(4000), 200)).toBe(false);
});
