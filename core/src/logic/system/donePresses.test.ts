import { expect, test } from 'vitest';
import { isPressSuperseded, parseDonePresses } from './donePresses';

const PRESS = { taskId: 'a', pressedAt: 100 };

test('malformed presses are dropped', () => {
  expect(parseDonePresses([null, { taskId: 'b' }, PRESS, { taskId: 'c', pressedAt: -1 }])).toEqual([
    PRESS,
  ]);
});

test('the earliest press comes first', () => {
  const laterPress = { ...PRESS, pressedAt: 200 };
  expect(parseDonePresses([laterPress, PRESS])).toEqual([PRESS, laterPress]);
});

test.each([
  ['before the press', 50, false],
  ['after the press', 150, true],
  ['by a device whose clock is ahead', 900, false],
])('the done state changed %s', (_description, updatedAt, expectedResult) => {
  const task = { stamps: { done: { version: 2, updatedAt } } };
  expect(isPressSuperseded(PRESS, task, 200)).toBe(expectedResult);
});
