import * as v from 'valibot';
import { splitWallClock, toLocalDate } from '../logic/days';
import { isWithinLength } from '../logic/textLength';
import { MAX_REPEAT_INTERVAL, REPEAT_UNITS, type Repeat } from './repeat';

export const daySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((day) => !Number.isNaN(toLocalDate(day).getTime()), 'Day does not exist in the calendar'),
);

export const timeSchema = v.pipe(v.string(), v.isoTime());

export const wallClockSchema = v.pipe(
  v.string(),
  v.isoDateTime(),
  v.includes('T'),
  v.check((wallClock) => v.is(daySchema, splitWallClock(wallClock).day)),
);

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const repeatSchema: v.GenericSchema<Repeat> = v.strictObject({
  unit: v.picklist(REPEAT_UNITS),
  interval: createIntegerSchema(1, MAX_REPEAT_INTERVAL),
  weekdays: v.pipe(v.array(createIntegerSchema(0, 6)), v.maxLength(7)),
  dayOfMonth: v.nullable(createIntegerSchema(1, 31)),
  month: v.nullable(createIntegerSchema(1, 12)),
  afterCompletion: v.boolean(),
});

/** Text of at most `maxLength` graphemes. Forms pass their own user-facing message. */
export function createTextSchema(
  maxLength: number,
  tooLongMessage = `Text exceeds maxLength ${maxLength}`,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => isWithinLength(text, maxLength), tooLongMessage),
  );
}

/** Trimmed text of 1 to `maxLength` graphemes. */
export function createRequiredTextSchema(
  maxLength: number,
  messages?: { empty: string; tooLong: string },
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(messages?.empty),
    createTextSchema(maxLength, messages?.tooLong),
  );
}
