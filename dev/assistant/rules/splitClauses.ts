import { ACTION_VERB, FILLER_WORD, INTENT_PHRASE, REQUEST_PHRASE } from './vocabulary';

export const CORRECTION_PHRASE = '(?:(?:no|sorry|wait|actually)[, ]+)+(?:make (?:that|it)|i mean)';
export const RETRACTION_PHRASE = '(?:(?:no|sorry|wait|actually)[, ]+)*(?:never mind|scratch that)';

const DAY_PHRASE = '(?:(?:on |by |this |next )?[a-z]+day|tomorrow|tonight|next week)';
const TASK_START = `(?:${FILLER_WORD},? )*(?:${INTENT_PHRASE}|(?:${REQUEST_PHRASE} )?${ACTION_VERB}) `;

const SENTENCE_BOUNDARY = /\n|(?<!\b(?:dr|mr|mrs|ms|st|[ap]\.m))[.?!;]+(?=\s|$)/i;

const CLAUSE_BOUNDARY = new RegExp(
  [
    // "milk and eggs" stays whole: a conjunction splits only before the start of another task.
    `(?:,| and| then| also| but) (?=${TASK_START})`,
    // A day between a conjunction and an intent belongs to the intent: "and on Monday I need to".
    `(?:,| and| then| but) (?=${DAY_PHRASE},? ${INTENT_PHRASE} )`,
    // A transcript has no punctuation, so these phrases split by themselves.
    `,? (?=${INTENT_PHRASE} )`,
  ].join('|'),
  'i',
);

const AMENDMENT = new RegExp(`\\b(?:${CORRECTION_PHRASE}|${RETRACTION_PHRASE})\\b`, 'gi');

/** Splits English text into sentences, and each into clauses that hold at most one task. */
export function splitClauses(text: string): string[][] {
  return text
    .replaceAll('’', "'")
    .replace(/[^\S\n]+/g, ' ')
    .replace(AMENDMENT, (phrase) => `\n${phrase.replaceAll(',', '')}`)
    .split(SENTENCE_BOUNDARY)
    .map((sentence) =>
      sentence
        .split(CLAUSE_BOUNDARY)
        .map((clause) => clause.replace(/^[, ]+|[, ]+$/g, ''))
        .filter(Boolean),
    );
}
