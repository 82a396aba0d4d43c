import type { DayString } from '@dayfern/core/domain/time';
import { shiftDay, splitWallClock, toLocalDate } from '@dayfern/core/logic/days';
import type { SharedTask } from '@dayfern/core/ports/companion';
import type OpenAI from 'openai';
import type { JobContext } from '../../companion/assistant';
import { DATA_BOUNDARY, IDENTITY } from './instructions';

const CALENDAR_DAY_COUNT = 14;

export type Prompt = {
  /** Fixed text only. Everything that the user wrote belongs in `data`. */
  instructions: string[];
  data: Record<string, unknown>;
  jpeg?: Buffer;
};

function describeDay(day: DayString): string {
  return `${toLocalDate(day).toLocaleDateString('en', { weekday: 'long' })} ${day}`;
}

/** A malformed `locale` counts as day first, the more common order. */
function isMonthFirst(locale: string): boolean {
  try {
    const partTypes = new Intl.DateTimeFormat(locale).formatToParts().map((part) => part.type);
    return partTypes.indexOf('month') < partTypes.indexOf('day');
  } catch {
    return false;
  }
}

/** Models look dates up more reliably than they compute them. */
function describeCalendar({ localDateTime, locale }: JobContext): string {
  const { day, time } = splitWallClock(localDateTime);
  const nextDays = Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) =>
    describeDay(shiftDay(day, index + 1)),
  );
  return [
    `Calendar: for the user it is now ${time} on ${describeDay(day)}.`,
    `The days from tomorrow are ${nextDays.join(', ')}.`,
    `The user writes 3/4 for ${isMonthFirst(locale) ? 'March 4' : '3 April'}.`,
  ].join('\n');
}

/** Empty fields become undefined, which JSON omits, to save tokens. */
export function toPromptTask({ id, title, notes, dueDate, dueTime }: SharedTask): object {
  return {
    id,
    title,
    notes: notes || undefined,
    dueDate: dueDate ?? undefined,
    dueTime: dueTime ?? undefined,
  };
}

export function buildMessages(
  { instructions, data, jpeg }: Prompt,
  replyShape: string,
  context: JobContext,
): OpenAI.ChatCompletionMessageParam[] {
  // The calendar is last, so that a server can cache the unchanging prefix.
  const systemText = [
    IDENTITY,
    ...instructions,
    DATA_BOUNDARY,
    `Reply with one JSON object and nothing else, in this shape:\n${replyShape}`,
    describeCalendar(context),
  ].join('\n\n');

  const text = JSON.stringify({ ...data, memory: context.memory ?? undefined });
  const userContent: OpenAI.ChatCompletionUserMessageParam['content'] = jpeg
    ? [
        { type: 'text', text },
        {
          type: 'image_url',
          image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` },
        },
      ]
    : text;
  return [
    { role: 'system', content: systemText },
    { role: 'user', content: userContent },
  ];
}
