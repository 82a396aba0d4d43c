import { casual, GB } from 'chrono-node/en';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, type Timestamp } from '../../domain/time';
import type { CsvRow } from './csvTable';

/** Whether "3/4" in a file means 3 April or March 4. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** Without an offset in the text, `instant` is the written date and time read as UTC. */
export type FileDate = { instant: Timestamp; hasTime: boolean; hasOffset: boolean };

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
const NUMERIC_DATE = /(?:^|\s)(\d\d?)[/-](\d\d?)(?!\d)/;
const YEAR = /\d{4}|[-./]\w+[-./]\d\d/;
// A spreadsheet's day number, from 1982 to 2064.
const SERIAL_DATE = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
const MAX_DATE_LENGTH = 60;
const MONTH_COUNT = 12;

function readLeadingNumbers(text: string): number[] {
  return NUMERIC_DATE.exec(text)?.slice(1).map(Number) ?? [];
}

/** A date such as 25/3 shows the order of all the dates in `columns`. */
export function inferDateOrder(rows: readonly CsvRow[], columns: readonly string[]): DateOrder {
  const orders = new Set<DateOrder>();
  for (const row of rows) {
    for (const column of columns) {
      const [first = 0, second = 0] = readLeadingNumbers(row.getCell(column));
      if (first > MONTH_COUNT) orders.add('dayFirst');
      if (second > MONTH_COUNT) orders.add('monthFirst');
    }
  }
  const [order = 'unknown'] = orders;
  return orders.size === 1 ? order : 'unknown';
}

export function isAmbiguousDate(text: string, order: DateOrder): boolean {
  const [first = 0, second = 0] = readLeadingNumbers(text);
  return order === 'unknown' && first !== second && Math.max(first, second) <= MONTH_COUNT;
}

function parseSerialDate(text: string): FileDate {
  const dayCount = Number(text.replace(',', '.'));
  const instant = SERIAL_DATE_EPOCH + 1000 * Math.round((dayCount * DAY_MS) / 1000);
  return { instant, hasTime: !Number.isInteger(dayCount), hasOffset: false };
}

/** Parses a date with a year, as an app exports it or as a spreadsheet respells it. */
export function parseFileDate(text: string, order: DateOrder): FileDate | null {
  if (SERIAL_DATE.test(text)) return parseSerialDate(text);
  if (ISO_INSTANT.test(text)) {
    const instant = parseISO(text).getTime();
    return Number.isNaN(instant) ? null : { instant, hasTime: true, hasOffset: true };
  }
  if (text.length > MAX_DATE_LENGTH || !YEAR.test(text) || isAmbiguousDate(text, order))
    return null;

  const isDayFirst = /^\d\d?\./.test(text) || (order === 'dayFirst' && NUMERIC_DATE.test(text));
  const [result] = (isDayFirst ? GB : casual).parse(text, { timezone: 0 });
  if (result?.text !== text || !result.start.isCertain('year') || !result.start.isCertain('day'))
    return null;
  return {
    instant: result.start.date().getTime(),
    hasTime: result.start.isCertain('hour'),
    hasOffset: result.start.isCertain('timezoneOffset'),
  };
}
