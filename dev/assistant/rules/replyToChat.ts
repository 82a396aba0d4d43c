import type { DayString } from '@dayfern/core/domain/time';
import { splitWallClock } from '@dayfern/core/logic/days';
import type { SharedTask } from '@dayfern/core/ports/companion';
import type { ChatInput, ChatReply, JobContext } from '@dayfern/functions/src/companion/assistant';
import { CHAT_PHRASES, type ChatPhrases } from './chatPhrases';
import { extractTasks } from './extractTasks';
import { orderTasks } from './orderTasks';
import { capitalizeText, formatTitles } from './phrasing';

const PLAN_QUESTION =
  /\b(?:plan (?:my |the |for )?(?:day|today)|(?:what|where) (?:should|shall|do) i (?:do|start|begin)|what(?:['’]s| is) (?:next|first|on today))\b/i;
const POSTPONE_QUESTION = /\b(?:what (?:can|could) (?:wait|i (?:skip|drop|leave))|overwhelmed)\b/i;
const STUCK_STATEMENT = /\b(?:putting off|stuck on|avoiding|dreading) ([^.,?!\n]+)/i;
const PREFERENCE_STATEMENT =
  /\bi (prefer|like|dislike|hate|(?:work|think)(?= (?:best|better))) ([^.?!\n]+)/i;
const MEMORY_REQUEST = /\bremember that ([^.?!\n]+)/i;

type PartialReply = Pick<ChatReply, 'text'> & Partial<ChatReply>;

function listTodayTasks(tasks: readonly SharedTask[], today: DayString): SharedTask[] {
  return orderTasks(
    tasks.filter(({ dueDate }) => dueDate !== null && dueDate <= today),
    today,
  );
}

function describePlan(todayTasks: readonly SharedTask[], phrases: ChatPhrases): string {
  const [firstTask, ...laterTasks] = todayTasks;
  if (!firstTask) return phrases.emptyDay;
  const opening = phrases.startWith(formatTitles([firstTask]));
  if (laterTasks.length === 0) return opening;
  return `${opening} ${phrases.continueWith(formatTitles(laterTasks))}`;
}

/** Today's untimed tasks other than the first; failing that, the tasks that are not due today. */
function describePostponable(
  tasks: readonly SharedTask[],
  todayTasks: readonly SharedTask[],
  phrases: ChatPhrases,
): string {
  const untimedTasks = todayTasks.slice(1).filter((task) => task.dueTime === null);
  if (untimedTasks.length > 0) return phrases.postpone(formatTitles(untimedTasks.reverse()));
  const laterTasks = tasks.filter((task) => !todayTasks.includes(task));
  if (laterTasks.length > 0) return phrases.postpone(formatTitles(laterTasks));
  return todayTasks.length > 0 ? phrases.nothingCanWait : phrases.emptyDay;
}

function proposeTasks(
  message: string,
  openTasks: readonly SharedTask[],
  context: JobContext,
): PartialReply | null {
  const phrases = CHAT_PHRASES[context.tone];
  const [sourceText, subject] = STUCK_STATEMENT.exec(message) ?? [];
  if (sourceText && subject) {
    const title = `Spend five minutes on ${subject}`;
    return {
      text: phrases.offerFirstStep(capitalizeText(subject)),
      proposedTasks: [{ title, dueDate: null, dueTime: null, repeat: null, sourceText }],
    };
  }

  const mentionedTasks = extractTasks(message, 'message', context);
  if (mentionedTasks.length === 0) return null;
  const proposedTasks = mentionedTasks.filter(
    ({ title, dueDate }) =>
      !openTasks.some(
        (task) =>
          task.title.toLowerCase() === title.toLowerCase() &&
          (dueDate === null || dueDate === task.dueDate),
      ),
  );
  return {
    text: proposedTasks.length > 0 ? phrases.taskOffer : phrases.alreadyListed,
    proposedTasks,
  };
}

/** Turns "I prefer mornings" into "Prefers mornings." */
function findPreference(message: string): string | null {
  const [, verb, complement] = PREFERENCE_STATEMENT.exec(message) ?? [];
  const statement = verb
    ? `${verb.toLowerCase()}s ${complement}`
    : MEMORY_REQUEST.exec(message)?.[1];
  return statement ? `${capitalizeText(statement.trim())}.` : null;
}

function proposeMemory(message: string, { memory, tone }: JobContext): PartialReply | null {
  const proposedMemory = findPreference(message);
  if (proposedMemory === null) return null;

  const phrases = CHAT_PHRASES[tone];
  if (memory === null) return { text: phrases.memoryOff };
  if (memory.includes(proposedMemory)) return { text: phrases.memoryKnown };
  return { text: phrases.memoryOffer, proposedMemory };
}

function composeReply({ turns, tasks }: ChatInput, context: JobContext): PartialReply {
  const message = turns.at(-1)?.text ?? '';
  const phrases = CHAT_PHRASES[context.tone];
  const todayTasks = listTodayTasks(tasks, splitWallClock(context.localDateTime).day);
  if (PLAN_QUESTION.test(message)) return { text: describePlan(todayTasks, phrases) };
  if (POSTPONE_QUESTION.test(message)) {
    return { text: describePostponable(tasks, todayTasks, phrases) };
  }

  const taskReply = proposeTasks(message, tasks, context);
  const memoryReply = proposeMemory(message, context);
  const text = [taskReply?.text, memoryReply?.text].filter(Boolean).join(' ');
  return { ...taskReply, ...memoryReply, text: text || phrases.help };
}

export function replyToChat(input: ChatInput, context: JobContext): ChatReply {
  return { proposedTasks: [], proposedMemory: null, ...composeReply(input, context) };
}
