import { expect, test } from 'vitest';
import { findDropIndex } from './dropIndex';

test.each([
  [49, 1],
  [51, 2],
  [-26, 0],
  [5000, 3],
])('row 1 dragged by %i lands at index %i', (dragDistance, expectedIndex) => {
  expect(findDropIndex([50, 50, 100, 50], 1, dragDistance)).toBe(expectedIndex);
});
