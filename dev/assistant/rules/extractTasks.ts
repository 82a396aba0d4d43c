import { splitWallClock, toLocalDate } from '@dayfern/core/logic/days';
import {
  analyzeQuickAdd,
  parseQuickAdd,
  type QuickAddOptions,
} from '@dayfern/core/logic/quickAdd/parseQuickAdd';
import type { JobContext, ProposedTask } from '@dayfern/functions/src/companion/assistant';
import { capitalizeText } from './phrasing';
import { CORRECTION_PHRASE, RETRACTION_PHRASE, splitClauses } from './splitClauses';
import { ACTION_VERB, FILLER_WORD, INTENT_PHRASE, REMARK_WORD, REQUEST_PHRASE } from './vocabulary';

const FILLER_PREFIX = new RegExp(`^(?:${FILLER_WORD}(?:,? |$))+`, 'i');
const FILLER_SUFFIX = /(?:,? (?:and|then|please|thanks|too|as well|to my (?:list|tasks)))+$/i;
const INTENT_PREFIX = new RegExp(`^(?:${INTENT_PHRASE}|add(?: a task(?: to)?)?:?|-) `, 'i');
const REQUEST_PREFIX = new RegExp(`^${REQUEST_PHRASE} `, 'i');
const ACTION_PREFIX = new RegExp(
  `^(?!(?:do (?:you|i|we|not)|(?:tell|give) me|take care$)\\b)${ACTION_VERB} (?!is |was )`,
  'i',
);
const APPOINTMENT_PREFIX = /^(?:i|we)(?: have|'ve got) an? (?!lot |bit )/i;
const CORRECTION_PREFIX = new RegExp(`^${CORRECTION_PHRASE} `, 'i');
const RETRACTION_PREFIX = new RegExp(`^${RETRACTION_PHRASE}`, 'i');
const REMARK = new RegExp(`\\b${REMARK_WORD}\\b`, 'i');

// The quick-add parser never empties a title, so date words alone are parsed after this one.
const PLACEHOLDER_TITLE = 'Task';

type TextSource = 'speech' | 'message' | 'document';

function stripFiller(text: string): string {
  return text.replace(FILLER_PREFIX, '').replace(FILLER_SUFFIX, '');
}

function isDatePhrase(text: string, options: QuickAddOptions): boolean {
  return parseQuickAdd(`${PLACEHOLDER_TITLE} ${text}`, options).title === PLACEHOLDER_TITLE;
}

function applyCorrection(
  task: ProposedTask,
  clause: string,
  options: QuickAddOptions,
): ProposedTask {
  const datePhrase = clause.replace(CORRECTION_PREFIX, '');
  const { result, typedFields } = analyzeQuickAdd(`${PLACEHOLDER_TITLE} ${datePhrase}`, options);
  const correctedFields = Object.fromEntries(typedFields.map((field) => [field, result[field]]));
  return { ...task, ...correctedFields, sourceText: `${task.sourceText}, ${clause}` };
}

/** The words of `clause` that describe a task, or null if it describes none. */
function findTaskPhrase(
  clause: string,
  source: TextSource,
  options: QuickAddOptions,
): string | null {
  const request = stripFiller(clause.replace(REQUEST_PREFIX, ''));
  if (INTENT_PREFIX.test(request)) {
    const remainder = stripFiller(request.replace(INTENT_PREFIX, ''));
    return findTaskPhrase(remainder, source, options) ?? remainder;
  }
  if (ACTION_PREFIX.test(request)) return request;

  const subject = clause.replace(APPOINTMENT_PREFIX, '');
  if (source === 'document' || REMARK.test(subject)) return null;
  // "Dentist on Monday" needs no verb when it is addressed to Lisa, and a spoken verb may be misheard.
  const isTask =
    source === 'speech' ? subject.includes(' ') : parseQuickAdd(subject, options).dueDate !== null;
  return isTask ? subject : null;
}

export function extractTasks(
  text: string,
  source: TextSource,
  context: JobContext,
): ProposedTask[] {
  const { day, time } = splitWallClock(context.localDateTime);
  const options = { now: toLocalDate(day, time), locale: context.locale };
  const tasks: ProposedTask[] = [];

  for (const sentence of splitClauses(text)) {
    // In "tomorrow I need to call Sam", the date is a clause of its own before the task.
    let leadingDatePhrase = '';
    for (const clause of sentence.map(stripFiller).filter(Boolean)) {
      if (RETRACTION_PREFIX.test(clause)) {
        tasks.pop();
      } else if (CORRECTION_PREFIX.test(clause)) {
        const previousTask = tasks.pop();
        if (previousTask) tasks.push(applyCorrection(previousTask, clause, options));
      } else if (isDatePhrase(clause, options)) {
        leadingDatePhrase = clause;
      } else {
        const phrase = findTaskPhrase(clause, source, options);
        if (!phrase) continue;
        const task = parseQuickAdd(`${phrase} ${leadingDatePhrase}`, options);
        const sourceText = `${leadingDatePhrase} ${clause}`.trim();
        tasks.push({ ...task, title: capitalizeText(task.title), sourceText });
        leadingDatePhrase = '';
      }
    }
  }
  return tasks;
}
