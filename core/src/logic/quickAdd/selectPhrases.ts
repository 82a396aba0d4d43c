import { getWord, isExcludedByPrecedingWords, isFollowedByNoun } from './checkContext';
import { RANGE_CONNECTORS } from './contextWords';
import type { Phrase } from './findPhrases';
import { HIGH_CONFIDENCE, LOW_CONFIDENCE } from './phraseRule';
import type { Token } from './tokenizeText';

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

/** The phrases of `group` that remain once the words on both sides are taken into account. */
function trimGroup(group: readonly Phrase[], tokens: readonly Token[]): readonly Phrase[] {
  const [first] = group;
  const last = group.at(-1);
  if (!first || !last) return [];

  const confidence = computeConfidence(group);
  if (confidence === LOW_CONFIDENCE) return [];
  if (isExcludedByPrecedingWords(first, tokens)) {
    return first.confidence === LOW_CONFIDENCE ? trimGroup(group.slice(1), tokens) : [];
  }
  const opensSentence =
    first.startIndex === 0 &&
    confidence >= HIGH_CONFIDENCE &&
    getWord(tokens, last.endIndex) !== 'of';
  return opensSentence || !isFollowedByNoun(last, tokens)
    ? group
    : trimGroup(group.slice(0, -1), tokens);
}

function startsRange(
  phrase: Phrase,
  phrases: readonly Phrase[],
  tokens: readonly Token[],
): boolean {
  return (
    RANGE_CONNECTORS.has(getWord(tokens, phrase.endIndex)) &&
    (/^\d/.test(getWord(tokens, phrase.endIndex + 1)) ||
      phrases.some(({ startIndex }) => startIndex === phrase.endIndex + 1))
  );
}

/** The phrases that say when to do the task. If the text can be read two ways, there are none. */
export function selectPhrases(phrases: readonly Phrase[], tokens: readonly Token[]): Phrase[] {
  const selected = groupPhrases(phrases, tokens).flatMap((group) => trimGroup(group, tokens));
  const fields = new Set(selected.map((phrase) => phrase.field));

  // The time alone would put "Sunday lunch at 1" on today.
  const isTimeOfAnotherDay =
    selected.every((phrase) => phrase.field === 'dueTime') &&
    phrases.some(
      (phrase) => phrase.field === 'dueDate' && computeConfidence([phrase]) > LOW_CONFIDENCE,
    );
  const isAmbiguous =
    isTimeOfAnotherDay ||
    fields.size < selected.length ||
    selected.some((phrase) => phrase.value === null || startsRange(phrase, phrases, tokens));
  return isAmbiguous ? [] : selected;
}
