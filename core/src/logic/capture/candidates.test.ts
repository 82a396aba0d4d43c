import { createCandidate } from '@dayfern/test/support/captureRuntime';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCaptureJob } from '../../domain/captureJob';
import {
  createCandidateDrafts,
  findTitleError,
  listTaskInputs,
  parseSharedText,
} from './candidates';

const TODAY = '2027-01-07';

describe('parseSharedText', () => {
  const options = { now: new Date(2027, 0, 7, 9), locale: 'en-US' };

  test('reads each line with its day and keeps its words', () => {
    expect(parseSharedText('- Call mum tomorrow\n\n- Buy milk', options)).toEqual({
      candidates: [
        createCandidate('Call mum', { dueDate: '2027-01-08', sourceText: 'Call mum tomorrow' }),
        createCandidate('Buy milk'),
      ],
      isTruncated: false,
    });
  });

  test('keeps a line over the title limit whole, for the user to shorten', () => {
    const line = 'a'.repeat(300);
    expect(parseSharedText(line, options).candidates[0].title).toBe(line);
  });

  test.each([
    ['101 lines', 'Task\n'.repeat(101)],
    ['a line of 2,001 characters', 'a'.repeat(2001)],
  ])('reports the truncation of %s', (_name, text) => {
    expect(parseSharedText(text, options).isTruncated).toBe(true);
  });
});

describe('createCandidateDrafts', () => {
  test.each([
    ['a named day outranks the default', { dueDate: '2027-01-11' }, TODAY, '2027-01-11'],
    ['an undated candidate gets the default day', {}, '2027-01-09', '2027-01-09'],
    ['a default day in the past becomes today', {}, '2027-01-05', TODAY],
    ['without a default day it stays undated', {}, null, null],
    ['a time without any day is today', { dueTime: '15:00' }, null, TODAY],
  ])('%s', (_name, fields, defaultDay, expectedDay) => {
    const [draft] = createCandidateDrafts([createCandidate('Call', fields)], defaultDay, TODAY);
    expect(draft.dueDate).toBe(expectedDay);
  });
});

describe('findTitleError', () => {
  test.each([
    ['only spaces', '  ', 'empty'],
    ['201 letters', 'a'.repeat(201), 'tooLong'],
    ['199 letters and a family emoji', `${'a'.repeat(199)}👨‍👩‍👧‍👦`, null],
  ])('%s', (_name, title, expectedError) => {
    expect(findTitleError(title)).toBe(expectedError);
  });
});

describe('listTaskInputs', () => {
  function createJob(selections, fields = {}, id = randomUUID()) {
    const candidates = ['Call dentist', ' Pay rent '].map((title, index) =>
      createCandidate(title, { isSelected: selections[index] }),
    );
    return createCaptureJob(id, { kind: 'image', candidates, ...fields }, 0);
  }

  test('lists the selected candidates with the source of their kind', () => {
    expect(listTaskInputs(createJob([false, true]))).toMatchObject([
      { title: 'Pay rent', source: 'image', listId: null },
    ]);
  });

  test('applies the default list and source', () => {
    const defaults = { listId: 'work', source: 'widget' };
    expect(listTaskInputs(createJob([true, false], { defaults }))).toMatchObject([defaults]);
  });

  test('a task id does not depend on which other candidates are selected', () => {
    const job = createJob([true, true]);
    const [onlyInput] = listTaskInputs(createJob([false, true], {}, job.id));
    expect(onlyInput.id).toBe(listTaskInputs(job)[1].id);
  });

  test('task ids differ between candidates and between jobs', () => {
    const inputs = [createJob([true, true]), createJob([true, true])].flatMap(listTaskInputs);
    expect(new Set(inputs.map((input) => input.id)).size).toBe(4);
  });
});
