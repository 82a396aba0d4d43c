import type { Repeat, RepeatUnit } from '@dayfern/core/domain/repeat';
import type { DateFormatter } from './dates';

const FREQUENCY_NAMES: Record<RepeatUnit, string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};
const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1,2,3,4,5': 'Every weekday',
  '0,6': 'Every weekend',
  '0,1,2,3,4,5,6': 'Daily',
};

export function formatInterval({ interval, unit }: Pick<Repeat, 'interval' | 'unit'>): string {
  return interval === 1 ? `1 ${unit}` : `${interval} ${unit}s`;
}

export function describeRepeat(repeat: Repeat, dates: DateFormatter): string {
  const { interval, unit, weekdays } = repeat;
  if (repeat.afterCompletion) return `${formatInterval(repeat)} after done`;
  if (weekdays.length === 0)
    return interval === 1 ? FREQUENCY_NAMES[unit] : `Every ${formatInterval(repeat)}`;

  const style = weekdays.length === 1 ? 'weekday' : 'shortWeekday';
  const weekdayNames = weekdays.map((weekday) => dates.formatWeekday(weekday, style)).join(', ');
  if (interval > 1) return `Every ${formatInterval(repeat)} on ${weekdayNames}`;
  return WEEKDAY_SET_NAMES[weekdays.join()] ?? `Every ${weekdayNames}`;
}
