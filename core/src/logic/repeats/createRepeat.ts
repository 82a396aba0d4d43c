import type { Repeat } from '../../domain/repeat';
import type { DayString } from '../../domain/time';
import { toLocalDate } from '../days';

/**
 * Builds a normalized rule. A weekday, day of month or month that `options` omits is taken from
 * `firstDueDate`, so that moving one occurrence does not move the series.
 */
export function createRepeat(
  options: Pick<Repeat, 'unit'> & Partial<Repeat>,
  firstDueDate: DayString,
): Repeat {
  const { unit, interval = 1, afterCompletion = false } = options;
  const repeat: Repeat = {
    unit,
    interval,
    weekdays: [],
    dayOfMonth: null,
    month: null,
    afterCompletion,
  };
  if (afterCompletion || unit === 'day') return repeat;

  const date = toLocalDate(firstDueDate);
  if (unit === 'week') {
    const weekdays = options.weekdays?.length ? options.weekdays : [date.getDay()];
    return { ...repeat, weekdays: [...new Set(weekdays)].sort() };
  }
  return {
    ...repeat,
    dayOfMonth: options.dayOfMonth ?? date.getDate(),
    month: unit === 'year' ? (options.month ?? date.getMonth() + 1) : null,
  };
}
