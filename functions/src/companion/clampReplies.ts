import type { Candidate } from '@dayfern/core/domain/candidate';
import { daySchema, repeatSchema, timeSchema } from '@dayfern/core/domain/fieldSchemas';
import { MAX_MEMORY_TEXT_LENGTH } from '@dayfern/core/domain/memoryItem';
import { MAX_TITLE_LENGTH } from '@dayfern/core/domain/task';
import type { DayString } from '@dayfern/core/domain/time';
import { splitWallClock } from '@dayfern/core/logic/days';
import { createRepeat } from '@dayfern/core/logic/repeats/createRepeat';
import { truncateText } from '@dayfern/core/logic/textLength';
import { CallError } from '@dayfern/core/ports/callable';
import {
  MAX_CANDIDATE_COUNT,
  MAX_CHAT_MESSAGE_LENGTH,
  type CompanionErrorCode,
  type SharedTask,
} from '@dayfern/core/ports/companion';
import * as v from 'valibot';
import type { ChatReply, JobContext, OrderReply, ProposedTask } from './assistant';

const MAX_SOURCE_TEXT_LENGTH = 300;
const MAX_ORDER_REASON_LENGTH = 280;
const MAX_PROPOSED_STEP_COUNT = 7;

function clampLine(text: string, maxLength: number): string {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), maxLength).trimEnd();
}

function keepIfValid<Value>(schema: v.GenericSchema<Value>, value: unknown): Value | null {
  return v.is(schema, value) ? value : null;
}

/** Lisa's own words. Models use exclamation marks despite the prompt, so they are replaced here. */
export function clampProse(text: string, maxLength: number): string {
  const calmText = text
    .replace(/¡|(?<=[.?])!+|!+(?=\?)/g, '')
    .replace(/[ \u00a0\u202f]?!+/g, '.')
    .replace(/！+/g, '。');
  const prose = truncateText(calmText.trim(), maxLength).trimEnd();
  if (!prose) throw new CallError<CompanionErrorCode>('modelFailed', 'The reply text is empty');
  return prose;
}

/** A time or a repeat needs a day, so either one implies `today`, as in quick add. */
function toCandidate(task: ProposedTask, today: DayString): Candidate {
  const dueTime = keepIfValid(timeSchema, task.dueTime);
  const impliedDay = dueTime || task.repeat ? today : null;
  const dueDate = keepIfValid(daySchema, task.dueDate ?? impliedDay);
  const repeat = dueDate && task.repeat && createRepeat(task.repeat, dueDate);
  return {
    title: clampLine(task.title, MAX_TITLE_LENGTH),
    dueDate,
    dueTime: dueDate === null ? null : dueTime,
    repeat: keepIfValid(repeatSchema, repeat),
    sourceText: clampLine(task.sourceText, MAX_SOURCE_TEXT_LENGTH),
  };
}

export function clampCandidates(tasks: readonly ProposedTask[], context: JobContext): Candidate[] {
  const today = splitWallClock(context.localDateTime).day;
  const candidatesByKey = new Map<string, Candidate>();
  for (const task of tasks) {
    const candidate = toCandidate(task, today);
    const key = [candidate.title.toLowerCase(), candidate.dueDate, candidate.dueTime].join('\n');
    if (candidate.title && !candidatesByKey.has(key)) candidatesByKey.set(key, candidate);
  }
  return [...candidatesByKey.values()].slice(0, MAX_CANDIDATE_COUNT);
}

/** Drops unknown and repeated ids. Tasks that the reply omits keep their order at the end. */
export function clampOrderReply(reply: OrderReply, tasks: readonly SharedTask[]): OrderReply {
  const knownIds = new Set(tasks.map((task) => task.id));
  return {
    taskIds: [...new Set([...reply.taskIds.filter((id) => knownIds.has(id)), ...knownIds])],
    reason: clampProse(clampLine(reply.reason, MAX_ORDER_REASON_LENGTH), MAX_ORDER_REASON_LENGTH),
  };
}

function clampProposedMemory(text: string | null, memory: JobContext['memory']): string | null {
  if (text === null || memory === null) return null;
  const proposal = clampLine(text, MAX_MEMORY_TEXT_LENGTH);
  const isKnown = memory.some((item) => item.toLowerCase() === proposal.toLowerCase());
  return proposal && !isKnown ? proposal : null;
}

export function clampChatReply(
  reply: ChatReply,
  context: JobContext,
): ChatReply & { proposedTasks: Candidate[] } {
  return {
    text: clampProse(reply.text, MAX_CHAT_MESSAGE_LENGTH),
    proposedTasks: clampCandidates(reply.proposedTasks, context),
    proposedMemory: clampProposedMemory(reply.proposedMemory, context.memory),
  };
}

export function clampStepTitles(titles: readonly string[]): string[] {
  const stepTitles = titles.map((title) => clampLine(title, MAX_TITLE_LENGTH)).filter(Boolean);
  if (stepTitles.length === 0) {
    throw new CallError<CompanionErrorCode>('modelFailed', 'The reply contains no step');
  }
  return [...new Set(stepTitles)].slice(0, MAX_PROPOSED_STEP_COUNT);
}
