import { REPEAT_UNITS } from '@dayfern/core/domain/repeat';
import { chatCallable } from '@dayfern/core/ports/companion';
import { createJobContext, createSharedTask } from '@dayfern/test/support/companion/requests';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  clampCandidates,
  clampChatReply,
  clampOrderReply,
  clampProse,
  clampStepTitles,
} from './clampReplies';

const context = createJobContext({ memory: ['Prefers mornings.'] });

function createProposal(fields) {
  return {
    title: 'Pay rent',
    dueDate: null,
    dueTime: null,
    repeat: null,
    sourceText: '',
    ...fields,
  };
}

test.each([
  ['a title on several lines', { title: ' Pay\n\trent ' }, { title: 'Pay rent' }],
  ['a long title', { title: `${'a'.repeat(199)}👨‍👩‍👧b` }, { title: `${'a'.repeat(199)}👨‍👩‍👧` }],
  ['a day that does not exist', { dueDate: '2027-02-30' }, { dueDate: null }],
  [
    'a time on an invalid day',
    { dueDate: 'Friday', dueTime: '15:00' },
    { dueDate: null, dueTime: null },
  ],
  ['an invalid time', { dueTime: '25:00' }, { dueDate: null, dueTime: null }],
  ['a time without a day', { dueTime: '15:00' }, { dueDate: '2027-01-07', dueTime: '15:00' }],
  ['a repeat with interval 0', { repeat: { unit: 'day', interval: 0 } }, { repeat: null }],
  [
    'a monthly repeat',
    { dueDate: '2027-01-31', repeat: { unit: 'month' } },
    { repeat: { dayOfMonth: 31 } },
  ],
])('a candidate with %s is normalized', (_input, fields, expected) => {
  expect(clampCandidates([createProposal(fields)], context)).toMatchObject([expected]);
});

test('blank and repeated candidates are dropped', () => {
  const proposals = ['Pay rent', ' ', 'pay rent'].map((title) => createProposal({ title }));
  expect(clampCandidates(proposals, context)).toMatchObject([{ title: 'Pay rent' }]);
});

test('at most 50 candidates are kept', () => {
  const proposals = Array.from({ length: 80 }, (_, index) =>
    createProposal({ title: `Task ${index}` }),
  );
  expect(clampCandidates(proposals, context)).toHaveLength(50);
});

test('an order loses unknown and repeated ids and gains the omitted ones', () => {
  const tasks = ['1', '2', '3', '4'].map((id) => createSharedTask(id, 'Task'));
  const reply = { taskIds: ['3', '9', '3', '2'], reason: 'Calls first.' };
  expect(clampOrderReply(reply, tasks).taskIds).toEqual(['3', '2', '1', '4']);
});

test.each([
  ['Well done!! Shall we rest?!', 'Well done. Shall we rest?'],
  ['¡Muy bien!', 'Muy bien.'],
  ['Bravo !', 'Bravo.'],
  ['お疲れさま！', 'お疲れさま。'],
])('%s loses its exclamation marks', (text, expected) => {
  expect(clampProse(text, 100)).toBe(expected);
});

test('blank prose is a model failure', () => {
  expect(() => clampProse(' \n', 100)).toThrow(expect.objectContaining({ code: 'modelFailed' }));
});

test('a memory that is already kept is not proposed again', () => {
  const reply = { text: 'Noted.', proposedTasks: [], proposedMemory: 'prefers mornings.' };
  expect(clampChatReply(reply, context).proposedMemory).toBeNull();
});

test('steps are distinct, not blank, and at most 7', () => {
  expect(clampStepTitles([...'aa bcdefghi'])).toEqual([...'abcdefg']);
});

test('a reply without steps is a model failure', () => {
  expect(() => clampStepTitles([''])).toThrow(expect.objectContaining({ code: 'modelFailed' }));
});

test("any clamped chat reply passes the app's reply schema", () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  const proposalArbitrary = fc.record({
    title: textArbitrary,
    sourceText: textArbitrary,
    dueDate: fc.option(fc.oneof(fc.string(), fc.stringMatching(/^20\d\d-[01]\d-[0-3]\d$/))),
    dueTime: fc.option(fc.stringMatching(/^[0-2]?\d:[0-6]\d$/)),
    repeat: fc.option(
      fc.record({
        unit: fc.constantFrom(...REPEAT_UNITS),
        interval: fc.oneof(fc.nat(3), fc.double()),
        weekdays: fc.array(fc.integer({ min: -1, max: 7 })),
      }),
    ),
  });
  const replyArbitrary = fc.record({
    text: textArbitrary.map((text) => `Hello ${text.repeat(10)}`),
    proposedTasks: fc.array(proposalArbitrary),
    proposedMemory: fc.option(textArbitrary),
  });
  fc.assert(
    fc.property(replyArbitrary, (reply) =>
      v.is(chatCallable.replySchema, clampChatReply(reply, context)),
    ),
    { seed: 20270107 },
  );
});
