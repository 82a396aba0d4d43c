import {
  AMOUNT_WORDS,
  CLAUSE_MARKERS,
  DESCRIPTION_MARKERS,
  DETERMINERS,
  FUNCTION_WORDS,
  GOAL_VERBS,
  IRREGULAR_PARTICIPLES,
  NUMBER_LABELS,
  PLANNING_VERBS,
  PREPOSITION_HEADS,
  RECORDING_NOUNS,
  SEPARATORS,
  TASK_VERBS,
} from './contextWords';
import { isPartOfName } from './isPartOfName';
import type { PhraseContext } from './phraseContext';
import { HIGH_CONFIDENCE, LOW_CONFIDENCE } from './phraseRule';
import { getWord, startsInUpperCase, type Token } from './tokenizeText';

const NEGATION = /^(?:no|never|avoid|(?:don['’]t|do not)(?! forget)|(?:stop|quit) \w+ing)\b/;
const SECOND_SUBJECT = / (?:i|we|he|she|they)(?:['’]\w+)? | \S+ that \S+ \S/;
const OBLIGATION = /\b(?:i|we) (?:need|have to|must|should)\b/;
const DISTANCE = /^(?:\d*km?|miles?|marathon)$/;
const PREPOSITIONAL_OBJECT = / (?:for|about) (?:the \S+|\w{3,}ing)$/;

/** The tokens from the last separator up to the phrase. */
function listClauseTokens({ phrase, tokens }: PhraseContext): Token[] {
  let startIndex = phrase.startIndex;
  while (startIndex > 0 && !SEPARATORS.has(getWord(tokens, startIndex - 1))) startIndex -= 1;
  return tokens.slice(startIndex, phrase.startIndex);
}

function getClauseText(context: PhraseContext): string {
  return listClauseTokens(context)
    .map((token) => token.normalized)
    .join(' ');
}

/** "Notes from Monday", "the 3pm", "decide on Friday", "gift for the party on Sunday". */
function isDescription(context: PhraseContext): boolean {
  const { phrase, tokens, words, previousWord, isAlone } = context;
  // In "hand it in tomorrow" and "take vitamin A tomorrow", the previous word ends the task.
  const followsTask =
    (['in', 'that', 'through'].includes(previousWord) ||
      tokens[phrase.startIndex - 1]?.source === 'A') &&
    (phrase.hasPrefix || phrase.confidence > LOW_CONFIDENCE);
  return (
    (DESCRIPTION_MARKERS.has(previousWord) && !followsTask) ||
    (words.startsWith('from ') && phrase.field === 'dueDate') ||
    (PREPOSITION_HEADS.has(previousWord) && /^(?:on|at) /.test(words)) ||
    (isAlone && words.startsWith('on ') && PREPOSITIONAL_OBJECT.test(getClauseText(context)))
  );
}

/** "Photos taken on Sunday", "clock stopped at 3", but not "get the car serviced Friday". */
function followsPastParticiple(context: PhraseContext): boolean {
  const { phrase, tokens, words, previousWord, verb } = context;
  const isParticiple =
    (/^\w{2,}[^e]ed$/.test(previousWord) || IRREGULAR_PARTICIPLES.has(previousWord)) &&
    !startsInUpperCase(tokens[phrase.startIndex - 1]);
  const isFuture =
    phrase.confidence === HIGH_CONFIDENCE ||
    /^(?:by|before|due) /.test(words) ||
    ['get', 'have'].includes(verb);
  return isParticiple && !isFuture;
}

/** "Plan next week", "make today count", "feed Wednesday the cat", "convert 3pm to UTC". */
function isObjectOfVerb({ phrase, words, nextWord, verb, isAlone }: PhraseContext): boolean {
  const isAdverbial =
    phrase.hasPrefix || phrase.field === 'repeat' || /^(?:in|within|at|over) /.test(words);
  if (phrase.startIndex !== 1 || isAdverbial) return false;
  if (PLANNING_VERBS.has(verb)) return true;

  const isNounPhrase =
    phrase.confidence < HIGH_CONFIDENCE && (words.startsWith('the ') || nextWord === 'to');
  const precedesComplement =
    /^[a-z]/.test(nextWord) && (DETERMINERS.has(nextWord) || !FUNCTION_WORDS.has(nextWord));
  return isAlone && (isNounPhrase || (TASK_VERBS.has(verb) && precedesComplement));
}

/** "Chair Dad sat on", "get wed in Scotland". */
function isVerb({ phraseTokens, words, nextWord, isAlone }: PhraseContext): boolean {
  return (
    isAlone &&
    ['sat', 'wed'].includes(words) &&
    !startsInUpperCase(phraseTokens[0]) &&
    ['on', 'in'].includes(nextWord)
  );
}

/** "Page 3/12", "beat 20:00 for 5k", "trim hedge by 2", "set volume at 7", "run 5k in 30 minutes". */
function isQuantity(context: PhraseContext): boolean {
  const { phrase, tokens, words, previousWord, verb, isAlone } = context;
  if (/^\d[\d:/]*[ap]?$/.test(words))
    return NUMBER_LABELS.has(previousWord) || (isAlone && /^[a-z]/.test(context.nextWord));
  if (/^by [\d./]+$/.test(words) && phrase.confidence === LOW_CONFIDENCE) {
    const isDimension = phrase.field === 'dueTime' && /^\d+$/.test(previousWord);
    const canBeFactor = isAlone && /^by (?:[\d.]+|[1-3]\/[2-4])$/.test(words);
    return isDimension || (canBeFactor && phrase.startIndex > 1 && !TASK_VERBS.has(verb));
  }
  if (/^(?:at|around) [\d.]+$/.test(words))
    return AMOUNT_WORDS.has(verb) || AMOUNT_WORDS.has(previousWord);
  if (/^at \d+:\d+$/.test(words)) {
    return tokens
      .slice(phrase.startIndex - 1)
      .some(({ normalized }) => RECORDING_NOUNS.has(normalized));
  }
  return words.startsWith('in ') && (DISTANCE.test(previousWord) || GOAL_VERBS.has(verb));
}

/** "Ask if they open on Sunday", "tell Jo we arrive Friday", "ask about paying annually". */
function isInSubordinateClause(context: PhraseContext): boolean {
  const clauseText = getClauseText(context);
  const hasMarker = listClauseTokens(context).some(
    (token) =>
      CLAUSE_MARKERS.has(token.normalized.replace(/['’]s$/, '')) &&
      (token.start === 0 || !startsInUpperCase(token)),
  );
  const hasGerund = / (?:about|to|into) \w{3,}ing\b/.test(clauseText);
  const hasSecondSubject = SECOND_SUBJECT.test(clauseText) && !OBLIGATION.test(clauseText);
  return hasMarker || hasSecondSubject || (hasGerund && context.words.endsWith('ly'));
}

/** "No meetings on Wednesdays", "stop waking at 4". */
function isNegated(context: PhraseContext): boolean {
  return NEGATION.test(getClauseText(context));
}

/** True if the words around the phrase show that it does not say when to do the task. */
export function isPartOfTitle(context: PhraseContext): boolean {
  return [
    isDescription,
    followsPastParticiple,
    isObjectOfVerb,
    isVerb,
    isPartOfName,
    isQuantity,
    isInSubordinateClause,
    isNegated,
  ].some((check) => check(context));
}
