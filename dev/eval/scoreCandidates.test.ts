import { expect, test } from 'vitest';
import { scoreCandidates } from './scoreCandidates';

const EXPECTED_TASKS = [{ title: /rent/, dueDate: '2027-01-08' }, { title: /milk/ }];

function createCandidate(title, dueDate = null) {
  return { title, dueDate, dueTime: null, repeat: null };
}

test('a candidate that matches no expected task is invented', () => {
  const candidates = [createCandidate('Buy milk'), createCandidate('Walk the dog')];
  expect(scoreCandidates(candidates, EXPECTED_TASKS)).toMatchObject({
    foundCount: 1,
    inventedCount: 1,
  });
});

test('two tasks merged into one candidate are found once', () => {
  expect(
    scoreCandidates([createCandidate('Pay rent and buy milk')], EXPECTED_TASKS).foundCount,
  ).toBe(1);
});

test('a date on a task that has none is wrong', () => {
  const candidates = [
    createCandidate('Pay rent', '2027-01-08'),
    createCandidate('Buy milk', '2027-01-08'),
  ];
  expect(scoreCandidates(candidates, EXPECTED_TASKS)).toMatchObject({
    foundCount: 2,
    correctDateCount: 1,
  });
});
