import {
  AMOUNT_WORDS,
  CLAUSE_MARKERS,
  DAY_NAME_MODIFIERS,
  DESCRIPTION_MARKERS,
  FUNCTION_WORDS,
  MEDIA_VERBS,
  NUMBER_LABELS,
  PHRASAL_VERBS,
  SEPARATORS,
  TASK_VERBS,
} from './contextWords';
import type { Phrase } from './findPhrases';
import { LOW_CONFIDENCE, MEDIUM_CONFIDENCE } from './phraseRule';
import type { Token } from './tokenizeText';

const CAPITALIZED_COMMON_WORD =
  /^(?:To(?:day|morrow|night)|Every|Next|Day|Noon|Midnight|Night|Morning|[A-Z][a-z]+[^u]ly)$/;

export function getWord(tokens: readonly Token[], index: number): string {
  return tokens[index]?.normalized ?? '';
}

function startsInUpperCase(token: Token | undefined): boolean {
  return /^[A-Z]/.test(token?.source ?? '');
}

function startsInLowerCase(token: Token): boolean {
  return /^[a-z]/.test(token.source);
}

/** Detects "Read USA Today", "Watch Freaky Friday" and "Register for SAT". */
function isPartOfName(phrase: Phrase, tokens: readonly Token[]): boolean {
  const phraseTokens = tokens.slice(phrase.startIndex, phrase.endIndex);
  if (phraseTokens[0]?.source === 'SAT') return tokens.some(({ source }) => /[a-z]/.test(source));
  if (!startsInUpperCase(tokens[phrase.startIndex - 1])) return false;
  if (phraseTokens.some(startsInLowerCase)) return false;

  const firstWord = getWord(tokens, 0);
  if (phraseTokens.some(({ source }) => CAPITALIZED_COMMON_WORD.test(source))) {
    return MEDIA_VERBS.has(firstWord) || (phrase.startIndex > 1 && tokens.some(startsInLowerCase));
  }
  const isWeekdayOrVerse = phraseTokens.every(({ source }) => /day$|^\d+:\d+$/.test(source));
  return isWeekdayOrVerse && /^(?:re)?(?:watch|read)$|^stream$|^memori[sz]e$/.test(firstWord);
}

function isInSubordinateClause(phrase: Phrase, tokens: readonly Token[]): boolean {
  for (let index = phrase.startIndex - 1; index >= 0; index -= 1) {
    if (SEPARATORS.has(getWord(tokens, index))) return false;
    if (CLAUSE_MARKERS.has(tokens[index]?.source ?? '')) return true;
  }
  return false;
}

function isAmount(phrase: Phrase, tokens: readonly Token[]): boolean {
  return (
    phrase.confidence === LOW_CONFIDENCE &&
    /\d$/.test(getWord(tokens, phrase.endIndex - 1)) &&
    tokens.some(
      ({ normalized }, index) =>
        AMOUNT_WORDS.has(normalized) && getWord(tokens, index + 1) !== 'up',
    )
  );
}

/** True if the words before `phrase` show that it does not say when to do the task. */
export function isExcludedByPrecedingWords(phrase: Phrase, tokens: readonly Token[]): boolean {
  const previousWord = getWord(tokens, phrase.startIndex - 1);
  const firstWord = getWord(tokens, phrase.startIndex);
  // In "hand it in tomorrow" and "do that on Friday", the previous word ends the task.
  const followsTask =
    ['in', 'that', 'through'].includes(previousWord) &&
    (phrase.hasPrefix || phrase.confidence > LOW_CONFIDENCE);
  return (
    (DESCRIPTION_MARKERS.has(previousWord) && !followsTask) ||
    (firstWord === 'from' && phrase.field === 'dueDate') ||
    (PHRASAL_VERBS.has(previousWord) && ['on', 'at'].includes(firstWord)) ||
    (DAY_NAME_MODIFIERS.has(previousWord) &&
      phrase.confidence === MEDIUM_CONFIDENCE &&
      /days?$/.test(firstWord)) ||
    (NUMBER_LABELS.has(previousWord) &&
      /^\d[\d:/]*[ap]?$/.test(firstWord) &&
      phrase.endIndex === phrase.startIndex + 1) ||
    isPartOfName(phrase, tokens) ||
    isAmount(phrase, tokens) ||
    isInSubordinateClause(phrase, tokens)
  );
}

/** True if the word after `phrase` is probably a noun that the phrase describes. */
export function isFollowedByNoun(phrase: Phrase, tokens: readonly Token[]): boolean {
  const nextWord = getWord(tokens, phrase.endIndex);
  if (phrase.startIndex === 0 && phrase.field !== 'repeat' && TASK_VERBS.has(nextWord))
    return false;
  return /^[a-z\d"]/.test(nextWord) && !FUNCTION_WORDS.has(nextWord) && !nextWord.includes('://');
}
