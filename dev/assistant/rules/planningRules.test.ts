import { TONES } from '@dayfern/core/domain/settings';
import { createJobContext, createSharedTask } from '@dayfern/test/support/companion/requests';
import { expect, test } from 'vitest';
import { suggestOrder } from './orderTasks';
import { replyToChat } from './replyToChat';
import { splitTask } from './splitTask';
import { writeReviewNote } from './writeReviewNote';

const TASKS = [
  createSharedTask('1', 'Tidy the shed'),
  createSharedTask('2', 'Call Sam'),
  createSharedTask('3', 'Return the books', { dueDate: '2027-01-04' }),
  createSharedTask('4', 'School run', { dueTime: '15:00' }),
  createSharedTask('5', 'Dentist', { dueTime: '10:00' }),
];
const REVIEW_INPUT = {
  kind: 'evening',
  completedTasks: [TASKS[0]],
  movedTasks: [TASKS[1]],
  openTasks: [TASKS[2]],
};

function sendMessage(text, contextFields) {
  return replyToChat(
    { turns: [{ role: 'user', text }], tasks: TASKS },
    createJobContext(contextFields),
  );
}

test('the order is timed tasks, earlier ones, quick ones, then the rest', () => {
  expect(suggestOrder(TASKS, createJobContext()).taskIds).toEqual(['5', '4', '3', '2', '1']);
});

test('"Plan my day" starts with the first task of the suggested order', () => {
  expect(sendMessage('Plan my day').text).toMatch(/^You could begin with “Dentist”/);
});

test('"What can wait?" names untimed tasks only', () => {
  expect(sendMessage('What can wait?', { tone: 'direct' }).text).toBe(
    '“Tidy the shed”, “Call Sam” and “Return the books” can wait.',
  );
});

test('a message proposes its tasks, except those that are already open', () => {
  expect(sendMessage('Remind me to call Sam and pay rent tomorrow').proposedTasks).toMatchObject([
    { title: 'Pay rent', dueDate: '2027-01-08' },
  ]);
});

test.each([
  ['on', [], 'Prefers mornings.'],
  ['off', null, null],
])('a preference is proposed as a memory only if memory is on: %s', (_state, memory, expected) => {
  expect(sendMessage('I prefer mornings', { memory })).toMatchObject({
    proposedMemory: expected,
    proposedTasks: [],
  });
});

test('"remember that" proposes the rest of the sentence as a memory', () => {
  const reply = sendMessage('Remember that Fridays are for errands', { memory: [] });
  expect(reply.proposedMemory).toBe('Fridays are for errands.');
});

test('a review note names the completed, moved and open tasks', () => {
  expect(writeReviewNote(REVIEW_INPUT, createJobContext({ tone: 'direct' }))).toBe(
    'You finished “Tidy the shed”. You moved “Call Sam”. That leaves “Return the books”.',
  );
});

test.each([
  ['order', (tone) => suggestOrder(TASKS, createJobContext({ tone })).reason],
  ['chat', (tone) => sendMessage('Plan my day', { tone }).text],
  ['review', (tone) => writeReviewNote(REVIEW_INPUT, createJobContext({ tone }))],
])('the %s reply differs in each tone', (_job, getText) => {
  expect(new Set(TONES.map(getText)).size).toBe(TONES.length);
});

test("steps come from the actions in a task's notes", () => {
  const task = createSharedTask('1', 'Party', { notes: 'Book the hall and order a cake' });
  expect(splitTask(task, createJobContext())).toEqual(['Book the hall', 'Order a cake']);
});

test('without notes, steps name the subject of the title', () => {
  expect(splitTask(TASKS[0], createJobContext())[0]).toBe('Choose one corner of the shed');
});
