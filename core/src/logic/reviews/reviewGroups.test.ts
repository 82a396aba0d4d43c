import { expect, test } from 'vitest';
import { createTask } from '../../domain/task';
import {
  listCompletedTasks,
  listMovedTasks,
  listUnfinishedTasks,
  needsMovePrompt,
} from './reviewGroups';
import { createReviewPeriod } from './reviewPeriods';

const WEDNESDAY = '2027-01-06';
const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const THURSDAY_EVENING = createReviewPeriod('evening', THURSDAY);
const WEEK = createReviewPeriod('weekly', '2027-01-04');

function buildTask(fields) {
  return createTask({ id: 'a', title: 'Task', source: 'typed', ...fields }, 0);
}

function buildDoneTask(wallClock) {
  return buildTask({ status: 'done', completedAt: Date.parse(wallClock) });
}

test.each([
  [`${WEDNESDAY}T23:59`, 0],
  [`${THURSDAY}T04:59`, 0],
  [`${THURSDAY}T05:00`, 1],
  [`${FRIDAY}T00:30`, 1],
  [`${FRIDAY}T05:00`, 0],
])('a task completed at %s appears %i times in Thursday’s review', (wallClock, expectedCount) => {
  expect(listCompletedTasks([buildDoneTask(wallClock)], THURSDAY_EVENING)).toHaveLength(
    expectedCount,
  );
});

test('a weekly review lists Monday to Sunday in order of completion', () => {
  const tasks = ['2027-01-10T20:00', '2027-01-04T08:00', '2027-01-03T20:00'].map(buildDoneTask);
  expect(listCompletedTasks(tasks, WEEK)).toEqual([tasks[1], tasks[0]]);
});

test('a completed task that was deleted is not listed', () => {
  const task = { ...buildDoneTask(`${THURSDAY}T10:00`), status: 'deleted' };
  expect(listCompletedTasks([task], THURSDAY_EVENING)).toEqual([]);
});

test.each([
  ['to the next day', THURSDAY, THURSDAY, FRIDAY, true],
  ['to no day', THURSDAY, THURSDAY, null, true],
  ['for the second time that day', THURSDAY, FRIDAY, SATURDAY, true],
  ['out of the period after it ended', FRIDAY, THURSDAY, SATURDAY, true],
  ['into the period', THURSDAY, WEDNESDAY, THURSDAY, false],
  ['before the period', WEDNESDAY, THURSDAY, FRIDAY, false],
  ['between later days after the period', FRIDAY, FRIDAY, SATURDAY, false],
])(
  'a task moved %s (on %s, from %s to %s) counts as moved: %s',
  (_name, movedOn, movedFrom, dueDate, expected) => {
    const task = buildTask({ movedAt: Date.parse(`${movedOn}T12:00`), movedFrom, dueDate });
    expect(listMovedTasks([task], THURSDAY_EVENING).includes(task)).toBe(expected);
  },
);

test('unfinished tasks are those due by the end of the period', () => {
  const tasks = [WEDNESDAY, THURSDAY, FRIDAY, null].map((dueDate) => buildTask({ dueDate }));
  expect(listUnfinishedTasks(tasks, THURSDAY_EVENING)).toEqual(tasks.slice(0, 2));
});

test.each([
  [{ moveCount: 3 }, false],
  [{ moveCount: 4 }, true],
  [{ moveCount: 9, movePromptAnswered: true }, false],
  [{ moveCount: 4, dueDate: null }, false],
])('needsMovePrompt of %j is %s', (fields, expected) => {
  expect(needsMovePrompt(buildTask({ dueDate: FRIDAY, ...fields }))).toBe(expected);
});
