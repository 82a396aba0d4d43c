import { CONTACT_VERBS, DAY_NAME_MODIFIERS, MEDIA_VERBS, NAME_PREPOSITIONS } from './contextWords';
import type { PhraseContext } from './phraseContext';
import { MEDIUM_CONFIDENCE } from './phraseRule';
import { getWord, startsInUpperCase, type Token } from './tokenizeText';
import { MONTH, WEEKDAY } from './vocabulary';

const CALENDAR_NAME = new RegExp(`^(?:${WEEKDAY}s?|${MONTH})$`);
const FULL_WEEKDAY = new RegExp(`^${WEEKDAY}(?<=day)$`);
const GIVEN_NAME = /^(?:mon|thu|(?:jan|april|may|june|august) (?:1st|\d+))$/;

function isTitleCase(token: Token | undefined): boolean {
  return /^[A-Z][a-z]/.test(token?.source ?? '');
}

function isPlainWeekday({ phrase, words }: PhraseContext): boolean {
  return phrase.confidence === MEDIUM_CONFIDENCE && /^\w+days?\b/.test(words);
}

/** "Black Friday", "call April first", "pay Jan 20". */
function isKnownName(context: PhraseContext): boolean {
  const { words, previousWord, isAlone } = context;
  if (isPlainWeekday(context)) return DAY_NAME_MODIFIERS.has(previousWord);
  return isAlone && CONTACT_VERBS.has(previousWord) && GIVEN_NAME.test(words);
}

/** Whether the name before `phrase` is a person or a venue: "call Aunt Jo", "lunch at Rudy's". */
function followsPersonOrVenue({ phrase, tokens, verb }: PhraseContext): boolean {
  let index = phrase.startIndex - 2;
  while (index > 0 && (startsInUpperCase(tokens[index]) || getWord(tokens, index) === 'up'))
    index -= 1;
  const wordBeforeName = getWord(tokens, index);
  if (index === 1 && MEDIA_VERBS.has(verb)) return false;
  return CONTACT_VERBS.has(wordBeforeName) || NAME_PREPOSITIONS.has(wordBeforeName);
}

/** "Plan Fish Friday", "cover Jo's Thursday", "study Romans 8:15". */
function continuesName(context: PhraseContext): boolean {
  const { phrase, tokens, phraseTokens, words, previousWord, isAlone } = context;
  if (!isAlone || phrase.startIndex < 2 || followsPersonOrVenue(context)) return false;

  const followsName = isTitleCase(tokens[phrase.startIndex - 1]);
  if (/^(?:[1-9]|1[0-2]):\d+$/.test(words)) return followsName;
  return (
    FULL_WEEKDAY.test(words) &&
    ((followsName && startsInUpperCase(phraseTokens[0])) || /['’]s$/.test(previousWord))
  );
}

/** "Retake SAT", "Read USA Today", "Watch Gone in 60 Seconds", "Watch Wednesday". */
function isCapitalizedName(context: PhraseContext): boolean {
  const { phrase, tokens, phraseTokens, words, verb } = context;
  if (phraseTokens[0]?.source === 'SAT') return tokens.some(({ source }) => /[a-z]/.test(source));
  if (!startsInUpperCase(tokens[phrase.startIndex - 1])) return false;

  const hasUnexpectedCapital = phraseTokens.some(
    (token) => isTitleCase(token) && !CALENDAR_NAME.test(token.normalized),
  );
  if (!hasUnexpectedCapital) return isPlainWeekday(context) && /(?:watch|read|stream)$/.test(verb);

  // Some users capitalize every word, as in "Call Mum Tomorrow".
  const capitalizesEveryWord =
    !words.endsWith('ly') && !tokens.some(({ source }) => /^[a-z]/.test(source));
  return MEDIA_VERBS.has(verb) || (phrase.startIndex > 1 && !capitalizesEveryWord);
}

/** True if the phrase is part of the name of a person, an event, a work or a publication. */
export function isPartOfName(context: PhraseContext): boolean {
  return isKnownName(context) || continuesName(context) || isCapitalizedName(context);
}
