import { createReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { generateReviewCallable } from '@dayfern/core/ports/companion';
import { createCompanionRuntime } from '@dayfern/test/support/companionRuntime';
import { parse } from 'valibot';
import { beforeEach, expect, test } from 'vitest';
import { addTasks, completeTask, moveTasksToDay } from '../tasks/taskActions';
import {
  generateReviewNote,
  saveEditedNote,
  selectReview,
  selectWrittenReviews,
} from './reviewNotes';

const TODAY = '2027-01-07';
const PERIOD = createReviewPeriod('evening', TODAY);

let runtime;
let getReply;

const getReview = () => selectReview(runtime.records.state.getState(), PERIOD);
const generateNote = (signal = new AbortController().signal) =>
  generateReviewNote(runtime, PERIOD, signal);

beforeEach(async () => {
  ({ runtime, getReply } = await createCompanionRuntime({ noteText: 'Generated' }));
});

test('the request holds the completed, moved and open tasks', async () => {
  const [doneTask, movedTask] = addTasks(
    runtime,
    ['Done', 'Moved', 'Open'].map((title) => ({ title, source: 'typed', dueDate: TODAY })),
  );
  completeTask(runtime, doneTask.id);
  moveTasksToDay(runtime, [movedTask.id], '2027-01-09');
  await generateNote();
  expect(parse(generateReviewCallable.requestSchema, getReply.mock.lastCall[0])).toMatchObject({
    completedTasks: [{ title: 'Done' }],
    movedTasks: [{ title: 'Moved' }],
    openTasks: [{ title: 'Open' }],
  });
});

test('the note is saved under the id of its period', async () => {
  await generateNote();
  expect(getReview()).toMatchObject({
    id: `evening-${TODAY}`,
    noteText: 'Generated',
    edited: false,
  });
});

test('a note edited while Lisa was thinking is kept', async () => {
  const pendingNote = generateNote();
  saveEditedNote(runtime, PERIOD, 'Edited');
  await pendingNote;
  expect(getReview()).toMatchObject({ noteText: 'Edited', edited: true });
});

test('Lisa can write a note that the user has emptied', async () => {
  saveEditedNote(runtime, PERIOD, '');
  await generateNote();
  expect(getReview().noteText).toBe('Generated');
});

test('a cancelled request saves nothing', async () => {
  await generateNote(AbortSignal.abort());
  expect(getReview()).toBeUndefined();
});

test('a review whose note was emptied is not listed', () => {
  saveEditedNote(runtime, PERIOD, 'Edited');
  saveEditedNote(runtime, PERIOD, '');
  expect(selectWrittenReviews(runtime.records.state.getState())).toEqual([]);
});

test('written reviews are listed latest first, a week before its last evening', () => {
  const expectedIds = ['evening-2027-01-05', 'weekly-2026-12-28', 'evening-2027-01-03'];
  saveEditedNote(runtime, createReviewPeriod('evening', '2027-01-03'), 'Note');
  saveEditedNote(runtime, createReviewPeriod('evening', '2027-01-05'), 'Note');
  saveEditedNote(runtime, createReviewPeriod('weekly', '2026-12-28'), 'Note');
  expect(selectWrittenReviews(runtime.records.state.getState()).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
