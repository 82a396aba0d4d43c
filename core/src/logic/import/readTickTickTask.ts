import type { Priority } from '../../domain/task';
import type { DayString, TimeString, WallClockString } from '../../domain/time';
import { joinWallClock, shiftWallClock, splitWallClock } from '../days';
import type { CsvRow } from './csvTable';
import { parseFileDate, type DateOrder } from './fileDates';
import type { ImportOptions } from './importResult';
import { parseRecurrenceRule } from './parseRecurrenceRule';
import { readPriority } from './readPriority';
import { createSourceTask, formatDetails, type SourceTask } from './sourceTask';
import { isValidTimeZone, toZonedWallClock } from './timeZones';

type TickTickContext = ImportOptions & { order: DateOrder };
type LocalDate = { day: DayString; time: TimeString | null };

const PRIORITY_BY_LEVEL: Record<number, Priority> = { 0: 'none', 1: 'low', 3: 'high', 5: 'high' };
const CHECKLIST_LINE = /^\s*([▫▪])\uFE0F?(.*)/;
const REMINDER_TRIGGER =
  /^(?:TRIGGER:)?(-)?P(?:(\d{1,3})D)?(?:T(?:(\d{1,4})H)?(?:(\d{1,6})M)?(?:\d+S)?)?$/;

/** The wall-clock date that TickTick showed: the instant in the task's own zone. */
function readLocalDate(
  { getCell, getCode }: CsvRow,
  column: string,
  context: TickTickContext,
): LocalDate | null {
  const date = parseFileDate(getCell(column), context.order);
  if (!date) return null;

  const timeZone = isValidTimeZone(getCell('timezone')) ? getCell('timezone') : context.timeZone;
  const { day, time } = splitWallClock(
    toZonedWallClock(date.instant, date.hasTime ? timeZone : 'UTC'),
  );
  // A spreadsheet can translate "true" and "false", and older files lack the column.
  const allDayFlag = getCode('isallday');
  const isAllDay =
    !date.hasTime || allDayFlag === 'true' || (allDayFlag !== 'false' && time === '00:00');
  return { day, time: isAllDay ? null : time };
}

function formatLocalDate(date: LocalDate | null): string {
  return date ? `${date.day} ${date.time ?? ''}`.trim() : '';
}

/** `trigger` is an ISO 8601 duration from the task's start, such as "-PT30M". */
function parseReminder(trigger: string, { day, time }: LocalDate): WallClockString | null {
  const match = REMINDER_TRIGGER.exec(trigger);
  if (!match) return null;
  const [, minusSign, days = 0, hours = 0, minutes = 0] = match;
  const minuteCount = (Number(days) * 24 + Number(hours)) * 60 + Number(minutes);
  return shiftWallClock(
    joinWallClock(day, time ?? '00:00'),
    minusSign ? -minuteCount : minuteCount,
  );
}

function splitContent(content: string, now: Date): Pick<SourceTask, 'paragraphs' | 'subtasks'> {
  const textLines: string[] = [];
  const subtasks: SourceTask[] = [];
  for (const line of content.split('\n')) {
    const [, marker, title = ''] = CHECKLIST_LINE.exec(line) ?? [];
    const completedAt = marker === '▪' ? now.getTime() : null;
    if (!marker) textLines.push(line);
    else if (title.trim() !== '')
      subtasks.push(createSourceTask({ title, fields: { completedAt } }));
  }
  return { paragraphs: [textLines.join('\n').trim()], subtasks };
}

export function readTickTickTask(
  row: CsvRow,
  context: TickTickContext,
): { task: SourceTask; unreadableDate: string; unreadablePriority: string } {
  const { getCell, getCode } = row;
  const readInstant = (column: string): number | undefined =>
    parseFileDate(getCell(column), context.order)?.instant;

  const isDone = Number(getCode('status')) > 0;
  const createdAt = readInstant('createdtime');
  const completedAt = readInstant('completedtime');
  const start = readLocalDate(row, 'startdate', context);
  const due = getCell('duedate') === '' ? start : readLocalDate(row, 'duedate', context);
  // A finished occurrence has its own row, so only the open one repeats and reminds.
  const rule = isDone ? '' : getCell('repeat');
  const triggers = isDone ? [] : getCell('reminder').split(/[\s,;]+/);
  const repeat = due && parseRecurrenceRule(rule, due.day);
  const reminderAt = due && parseReminder(triggers[0] ?? '', start ?? due);
  const { priority, unreadablePriority } = readPriority(row, PRIORITY_BY_LEVEL);
  const unreadableDueDate = due ? '' : getCell('duedate') || getCell('startdate');
  const unreadableCompletion = isDone && completedAt === undefined ? getCell('completedtime') : '';

  const task = createSourceTask({
    ...splitContent(getCell('content'), context.now),
    title: getCell('title'),
    listName: getCell('listname'),
    scheduleText: `${formatLocalDate(due)} ${rule}`,
    details: formatDetails({
      date: unreadableDueDate,
      completion: unreadableCompletion,
      start: formatLocalDate(start) === formatLocalDate(due) ? '' : formatLocalDate(start),
      repeat: repeat && !/COUNT|UNTIL/i.test(rule) ? '' : rule,
      reminder: triggers.slice(reminderAt ? 1 : 0).join(', '),
      priority: unreadablePriority,
      tags: getCell('tags'),
      section: getCell('columnname').replace(/^Not Sectioned$/, ''),
    }),
    fields: {
      dueDate: due?.day ?? null,
      dueTime: due?.time ?? null,
      repeat,
      reminderAt,
      priority,
      completedAt: isDone ? (completedAt ?? createdAt ?? context.now.getTime()) : null,
      ...(createdAt !== undefined && { createdAt }),
    },
  });
  return { task, unreadableDate: unreadableDueDate || unreadableCompletion, unreadablePriority };
}
