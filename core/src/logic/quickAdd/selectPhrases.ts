import {
  DESCRIPTION_MARKERS,
  DOCUMENT_NOUNS,
  FUNCTION_WORDS,
  RANGE_CONNECTORS,
  TASK_VERBS,
} from './contextWords';
import type { Phrase } from './findPhrases';
import { isPartOfTitle } from './isPartOfTitle';
import { HIGH_CONFIDENCE, LOW_CONFIDENCE } from './phraseRule';
import { getWord, startsInUpperCase, type Token } from './tokenizeText';

const TIME_ZONE_ABBREVIATION = /^(?:[ecmp][sd]?t|utc|gmt|bst|ces?t|ist|jst|ae[sd]t)$/;
const POSSESSIVE_DAY = /^(?:tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day)['’]s$/;

/** A prefix, and each neighboring phrase, raises the confidence by one level. */
function computeConfidence(group: readonly Phrase[]): number {
  const levels = group.map((phrase) => phrase.confidence + Number(phrase.hasPrefix));
  return Math.max(...levels) + group.length - 1;
}

function areAdjacent(first: Phrase, second: Phrase, tokens: readonly Token[]): boolean {
  return tokens
    .slice(first.endIndex, second.startIndex)
    .every((token) => [',', '.', '-'].includes(token.normalized));
}

/** Groups adjacent phrases of different fields, such as "every Tuesday" and "at 7pm". */
function groupPhrases(phrases: readonly Phrase[], tokens: readonly Token[]): Phrase[][] {
  const groups: Phrase[][] = [];
  for (const phrase of phrases) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    const hasField = group.some(({ field }) => field === phrase.field);
    if (previous && !hasField && areAdjacent(previous, phrase, tokens)) group.push(phrase);
    else groups.push([phrase]);
  }
  return groups;
}

/** For a group that opens the text: "Tomorrow call Jo" and "3pm dentist", not "9am meeting notes". */
function introducesTask(group: readonly Phrase[], last: Phrase, tokens: readonly Token[]): boolean {
  const nextWord = getWord(tokens, last.endIndex);
  if (last.field !== 'repeat' && TASK_VERBS.has(nextWord)) return true;
  if (DESCRIPTION_MARKERS.has(nextWord) || DOCUMENT_NOUNS.has(nextWord)) return false;

  const hasDigit = tokens.slice(0, last.endIndex).some(({ source }) => /\d/.test(source));
  if (computeConfidence(group) >= HIGH_CONFIDENCE) {
    const continuesName = [0, 1].every((offset) =>
      startsInUpperCase(tokens[last.endIndex + offset]),
    );
    return hasDigit || !continuesName;
  }
  const isPriceOrFraction = /^\d+(?:p|\/\d+)$/.test(getWord(tokens, 0));
  return (
    hasDigit &&
    !isPriceOrFraction &&
    !tokens.some(({ normalized }) => DOCUMENT_NOUNS.has(normalized))
  );
}

/** True if `group`, which ends with `last`, probably describes the next word: "Sunday roast". */
function modifiesNextWord(
  group: readonly Phrase[],
  last: Phrase,
  tokens: readonly Token[],
): boolean {
  const nextWord = getWord(tokens, last.endIndex);
  const canBeNoun =
    /^[a-z\d]/.test(nextWord) && !FUNCTION_WORDS.has(nextWord) && !nextWord.includes('://');
  if (!canBeNoun) return false;
  if (group[0]?.startIndex === 0) return !introducesTask(group, last, tokens);

  const isAdverb = /^to(?:day|morrow|night)$/.test(tokens[last.endIndex - 1]?.source ?? '');
  const precedesPlaceName =
    group.length > 1 &&
    last.confidence > LOW_CONFIDENCE &&
    startsInUpperCase(tokens[last.endIndex]);
  return !isAdverb && !precedesPlaceName;
}

/** The phrases of `group` that remain once the words on both sides are taken into account. */
function trimGroup(group: readonly Phrase[], tokens: readonly Token[]): readonly Phrase[] {
  const [first] = group;
  const last = group.at(-1);
  if (!first || !last || computeConfidence(group) === LOW_CONFIDENCE) return [];
  if (isPartOfTitle(first, tokens)) {
    const canPrecedeSchedule = first.confidence === LOW_CONFIDENCE && !first.hasPrefix;
    return canPrecedeSchedule ? trimGroup(group.slice(1), tokens) : [];
  }
  const isInOtherZone = TIME_ZONE_ABBREVIATION.test(getWord(tokens, last.endIndex));
  return isInOtherZone || modifiesNextWord(group, last, tokens)
    ? trimGroup(group.slice(0, -1), tokens)
    : group;
}

/** "Monday to Friday", "at 3 or 4", "tue thu". */
function hasAlternative(
  phrase: Phrase,
  phrases: readonly Phrase[],
  tokens: readonly Token[],
): boolean {
  const hasConnector = RANGE_CONNECTORS.has(getWord(tokens, phrase.endIndex));
  if (hasConnector && /^\d+(?:st|nd|rd|th)?$/.test(getWord(tokens, phrase.endIndex + 1))) {
    return !/^[ap]m$/.test(getWord(tokens, phrase.endIndex + 2)) || phrase.field === 'dueTime';
  }
  return phrases.some(
    (other) =>
      other.field === phrase.field &&
      ((hasConnector && other.startIndex === phrase.endIndex + 1) ||
        (other.endIndex === phrase.startIndex &&
          !phrase.hasPrefix &&
          other.confidence === phrase.confidence)),
  );
}

/** The phrases that say when to do the task. If the text can be read two ways, there are none. */
export function selectPhrases(phrases: readonly Phrase[], tokens: readonly Token[]): Phrase[] {
  const selected = groupPhrases(phrases, tokens).flatMap((group) => trimGroup(group, tokens));
  const fields = new Set(selected.map((phrase) => phrase.field));

  // The time alone would put "Sunday lunch at 1" on today.
  const isTimeOfAnotherDay =
    selected.every((phrase) => phrase.field === 'dueTime') &&
    (tokens.some((token) => POSSESSIVE_DAY.test(token.normalized)) ||
      phrases.some(
        (phrase) => phrase.field === 'dueDate' && computeConfidence([phrase]) > LOW_CONFIDENCE,
      ));
  const isAmbiguous =
    isTimeOfAnotherDay ||
    fields.size < selected.length ||
    selected.some((phrase) => phrase.value === null || hasAlternative(phrase, phrases, tokens));
  return isAmbiguous ? [] : selected;
}
