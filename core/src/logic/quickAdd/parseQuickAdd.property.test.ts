import { getPropertyParameters } from '@dayfern/test/support/propertyRuns';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { daySchema, repeatSchema, timeSchema } from '../../domain/fieldSchemas';
import { toDayString } from '../days';
import { parseQuickAdd } from './parseQuickAdd';

const SCHEDULE_FRAGMENTS =
  `today|tomorrow|tonight|next|this|every|every other|on|at|by|in|due|the|of|to|and|
mon|Friday|sun|weekend|week|days|month|years|March|feb 29|0|3|12|31|999|1000|0th|1st|31st|twenty|first|
3/4|13/13|2027-02-30|5p|7pm|0:00|23:59|noon|half past|in 2 hours|daily|end of|after I finish it|,|.|(|)|-|@`
    .split('|')
    .map((fragment) => fragment.trim());
const TITLE_WORDS = ['Call', 'plumber', 'Zoë', '買い物', '🌿', "Kim's", 'https://example.com/3/4'];

const wordsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: fc.constantFrom(...SCHEDULE_FRAGMENTS), weight: 3 },
    { arbitrary: fc.constantFrom(...TITLE_WORDS), weight: 1 },
  ),
  { minLength: 1, maxLength: 7 },
);
const textArbitrary = fc.oneof(
  { arbitrary: wordsArbitrary.map((words) => words.join(' ')), weight: 5 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const optionsArbitrary = fc.record({
  now: fc.date({ min: new Date(2024, 0, 1), max: new Date(2032, 0, 1), noInvalidDate: true }),
  locale: fc.constantFrom('en-US', 'en-GB', 'ja-JP', 'ar-EG'),
});

function assertProperty(checkResult) {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      checkResult(parseQuickAdd(text, options), text, options);
    }),
    getPropertyParameters(1000),
  );
}

test('any text gives a valid schedule without throwing', () => {
  const scheduleSchema = v.object({
    dueDate: v.nullable(daySchema),
    dueTime: v.nullable(timeSchema),
    repeat: v.nullable(repeatSchema),
  });
  assertProperty((result) => expect(v.safeParse(scheduleSchema, result).issues).toBeUndefined());
});

test('the title is empty only for blank text', () => {
  assertProperty(({ title }, text) => expect(title.trim() === '').toBe(text.trim() === ''));
});

test('words that are no part of a schedule stay in the title, in order', () => {
  const listTitleWords = (text) => text.match(new RegExp(TITLE_WORDS.join('|'), 'g'));
  assertProperty(({ title }, text) => expect(listTitleWords(title)).toEqual(listTitleWords(text)));
});

test('the title changes exactly when a day is found', () => {
  assertProperty(({ title, dueDate }, text) =>
    expect(title === text.trim()).toBe(dueDate === null),
  );
});

test('ignoring every field gives the text back', () => {
  const ignoredFields = ['dueDate', 'dueTime', 'repeat'];
  assertProperty((_result, text, options) =>
    expect(parseQuickAdd(text, { ...options, ignoredFields }).title).toBe(text.trim()),
  );
});

test('the day is never in the past', () => {
  assertProperty(({ dueDate }, _text, { now }) =>
    expect(dueDate === null || dueDate >= toDayString(now)).toBe(true),
  );
});
