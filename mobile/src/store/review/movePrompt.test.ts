import { needsMovePrompt } from '@dayfern/core/logic/reviews/reviewGroups';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { beforeEach, expect, test } from 'vitest';
import { addTasks, findTask, moveTasksToDay } from '../tasks/taskActions';
import { answerWithNoDate, answerWithSteps, dismissMovePrompt } from './movePrompt';

const TASK_ID = 'task1';

let runtime;

const getTask = () => findTask(runtime, TASK_ID);

beforeEach(async () => {
  runtime = await createTestRuntime();
  addTasks(runtime, [{ id: TASK_ID, title: 'Tax form', source: 'typed', dueDate: '2027-01-03' }]);
  for (const day of ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'])
    moveTasksToDay(runtime, [TASK_ID], day);
});

test('a dismissed prompt does not return after another move', () => {
  dismissMovePrompt(runtime, TASK_ID);
  moveTasksToDay(runtime, [TASK_ID], '2027-01-08');
  expect(needsMovePrompt(getTask())).toBe(false);
});

test('accepting steps adds them and answers the prompt', () => {
  answerWithSteps(runtime, TASK_ID, ['Find the form']);
  expect(getTask()).toMatchObject({
    steps: [{ title: 'Find the form' }],
    movePromptAnswered: true,
  });
});

test('removing the date answers the prompt', () => {
  answerWithNoDate(runtime, TASK_ID);
  expect(getTask()).toMatchObject({ dueDate: null, movePromptAnswered: true });
});

test('undoing an answer restores the prompt', () => {
  const undo = answerWithNoDate(runtime, TASK_ID);
  undo();
  expect(needsMovePrompt(getTask())).toBe(true);
});
