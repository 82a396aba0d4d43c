import { RANGE_CONNECTORS } from './contextWords';
import type { Phrase } from './findPhrases';
import { isPartOfTitle } from './isPartOfTitle';
import { modifiesNextWord } from './modifiesNextWord';
import { createPhraseContext } from './phraseContext';
import { computeConfidence, groupPhrases } from './phraseGroups';
import { LOW_CONFIDENCE } from './phraseRule';
import { getWord, type Token } from './tokenizeText';

const TIME_ZONE_ABBREVIATION = /^(?:[ecmp][sd]?t|utc|gmt|bst|ces?t|ist|jst|ae[sd]t)$/;
const POSSESSIVE_DAY = /^(?:tomorrow|(?:mon|tues|wednes|thurs|fri|satur|sun)day)['’]s$/;

/** The phrases of `group` that remain once the words on both sides are taken into account. */
function trimGroup(group: readonly Phrase[], tokens: readonly Token[]): readonly Phrase[] {
  const [first] = group;
  const last = group.at(-1);
  if (!first || !last || computeConfidence(group) === LOW_CONFIDENCE) return [];
  if (isPartOfTitle(createPhraseContext(first, tokens, group.length === 1))) {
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
