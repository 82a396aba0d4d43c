import {
  DESCRIPTION_MARKERS,
  DETERMINERS,
  DOCUMENT_NOUNS,
  FUNCTION_WORDS,
  TASK_VERBS,
} from './contextWords';
import type { Phrase } from './findPhrases';
import { computeConfidence } from './phraseGroups';
import { HIGH_CONFIDENCE, LOW_CONFIDENCE } from './phraseRule';
import { getWord, startsInUpperCase, type Token } from './tokenizeText';

/** Three or more words and no function word: "Next week folder", "July 4 flags". */
function startsCompoundNoun(phrase: Phrase, tokens: readonly Token[]): boolean {
  const firstWord = getWord(tokens, 0);
  const isAdverbial =
    phrase.hasPrefix ||
    firstWord === 'in' ||
    (phrase.endIndex === 1 && ['tomorrow', 'tonight'].includes(firstWord));
  return (
    phrase.field === 'dueDate' &&
    !isAdverbial &&
    tokens.length > 2 &&
    !tokens.slice(phrase.endIndex).some(({ normalized }) => FUNCTION_WORDS.has(normalized))
  );
}

/** For a group that opens the text: "Tomorrow call Jo" and "3pm dentist", not "9am meeting notes". */
function introducesTask(group: readonly Phrase[], last: Phrase, tokens: readonly Token[]): boolean {
  const nextWord = getWord(tokens, last.endIndex);
  if (DESCRIPTION_MARKERS.has(nextWord) || DOCUMENT_NOUNS.has(nextWord)) return false;

  // A word before a determiner is a verb: "Saturday paint the shed".
  const precedesVerb =
    TASK_VERBS.has(nextWord) || DETERMINERS.has(getWord(tokens, last.endIndex + 1));
  if (last.field !== 'repeat' && precedesVerb) return true;
  if (group.length === 1 && startsCompoundNoun(last, tokens)) return false;

  const hasDigit = tokens.slice(0, last.endIndex).some(({ source }) => /\d/.test(source));
  if (computeConfidence(group) >= HIGH_CONFIDENCE) {
    const continuesName = startsInUpperCase(tokens[last.endIndex]) && !/^i\b/.test(nextWord);
    return hasDigit || !continuesName;
  }
  const isPriceOrFraction = /^\d+(?:p|\/\d+)$/.test(getWord(tokens, 0));
  return (
    hasDigit &&
    !isPriceOrFraction &&
    !tokens.some(({ normalized }) => DOCUMENT_NOUNS.has(normalized))
  );
}

/** True if `group`, which ends with `last`, belongs with the next word: "Sunday roast". */
export function modifiesNextWord(
  group: readonly Phrase[],
  last: Phrase,
  tokens: readonly Token[],
): boolean {
  const nextWord = getWord(tokens, last.endIndex);
  if (!/^[a-z\d]/.test(nextWord) || nextWord.includes('://')) return false;

  const opensText = group[0]?.startIndex === 0;
  // A task does not start with a function word: "Sunday in the Park tickets".
  if (FUNCTION_WORDS.has(nextWord)) return opensText && computeConfidence(group) < HIGH_CONFIDENCE;
  if (opensText) return !introducesTask(group, last, tokens);

  // In "tomorrow is fine" and "the day after tomorrow DVD", the day is a noun.
  const isAdverb =
    /^to(?:day|morrow|night)$/.test(tokens[last.endIndex - 1]?.source ?? '') &&
    (last.hasPrefix || last.endIndex === last.startIndex + 1) &&
    nextWord !== 'is';
  const precedesPlaceName =
    group.length > 1 &&
    last.confidence > LOW_CONFIDENCE &&
    startsInUpperCase(tokens[last.endIndex]);
  return !isAdverb && !precedesPlaceName;
}
