import type { Tone } from '@dayfern/core/domain/settings';
import type { DayString } from '@dayfern/core/domain/time';
import { splitWallClock } from '@dayfern/core/logic/days';
import type { SharedTask } from '@dayfern/core/ports/companion';
import type { JobContext, OrderReply } from '@dayfern/functions/src/companion/assistant';
import { capitalizeText } from './phrasing';

const QUICK_TITLE = /^(?:call|phone|ring|text|message|email|reply|book|pay|order|confirm)\b/i;

/** In the order of doing them. */
const GROUP_NAMES = [
  'the things with a set time',
  'what is here from earlier',
  'the quick things',
  'the rest',
] as const;

const REASONS: Record<Tone, (sequence: string) => string> = {
  gentle: (sequence) => `You could begin with ${sequence}.`,
  direct: (sequence) => `${capitalizeText(sequence)}.`,
  playful: (sequence) => `Today’s running order: ${sequence}.`,
};

const SINGLE_GROUP_REASONS: Record<Tone, string> = {
  gentle: 'These follow on well, so you could simply start at the top.',
  direct: 'Start at the top and work down.',
  playful: 'An orderly queue. Start at the front.',
};

function getGroupName(task: SharedTask, today: DayString): (typeof GROUP_NAMES)[number] {
  if (task.dueDate !== null && task.dueDate < today) return 'what is here from earlier';
  if (task.dueTime !== null) return 'the things with a set time';
  return QUICK_TITLE.test(task.title) ? 'the quick things' : 'the rest';
}

export function orderTasks(tasks: readonly SharedTask[], today: DayString): SharedTask[] {
  return GROUP_NAMES.flatMap((groupName) =>
    tasks
      .filter((task) => getGroupName(task, today) === groupName)
      .sort((first, second) => (first.dueTime ?? '').localeCompare(second.dueTime ?? '')),
  );
}

export function suggestOrder(tasks: readonly SharedTask[], context: JobContext): OrderReply {
  const today = splitWallClock(context.localDateTime).day;
  const orderedTasks = orderTasks(tasks, today);
  const groupNames = [...new Set(orderedTasks.map((task) => getGroupName(task, today)))];
  return {
    taskIds: orderedTasks.map((task) => task.id),
    reason:
      groupNames.length > 1
        ? REASONS[context.tone](groupNames.join(', then '))
        : SINGLE_GROUP_REASONS[context.tone],
  };
}
