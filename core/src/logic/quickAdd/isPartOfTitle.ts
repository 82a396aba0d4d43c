import {
  AMOUNT_WORDS,
  CHANGE_VERBS,
  CLAUSE_MARKERS,
  CONTACT_VERBS,
  DAY_NAME_MODIFIERS,
  DESCRIPTION_MARKERS,
  GOAL_WORDS,
  MEDIA_VERBS,
  NAME_PREPOSITIONS,
  NEGATING_VERBS,
  NUMBER_LABELS,
  PAST_VERBS,
  PLANNING_VERBS,
  PREPOSITION_HEADS,
  RECORDING_NOUNS,
  SEPARATORS,
} from './contextWords';
import type { Phrase } from './findPhrases';
import { HIGH_CONFIDENCE, LOW_CONFIDENCE, MEDIUM_CONFIDENCE } from './phraseRule';
import { getWord, startsInUpperCase, type Token } from './tokenizeText';
import { MONTH, WEEKDAY } from './vocabulary';

type PhraseContext = {
  phrase: Phrase;
  tokens: readonly Token[];
  phraseTokens: readonly Token[];
  /** The normalized text of the phrase. */
  words: string;
  previousWord: string;
  /** The first word of the title, which is usually its verb. */
  verb: string;
};

const CALENDAR_NAME = new RegExp(`^(?:${WEEKDAY}|${MONTH})$`);
const FULL_WEEKDAY = new RegExp(`^${WEEKDAY}(?<=day)s?$`);

/** "Notes from Monday", "the 3pm", "decide on Friday", "photos taken on Sunday". */
function isDescription({ phrase, tokens, words, previousWord }: PhraseContext): boolean {
  // In "hand it in tomorrow" and "take vitamin A tomorrow", the previous word ends the task.
  const followsTask =
    (['in', 'that', 'through'].includes(previousWord) ||
      tokens[phrase.startIndex - 1]?.source === 'A') &&
    (phrase.hasPrefix || phrase.confidence > LOW_CONFIDENCE);
  const isPlainDay = phrase.field === 'dueDate' && phrase.confidence < HIGH_CONFIDENCE;
  return (
    (DESCRIPTION_MARKERS.has(previousWord) && !followsTask) ||
    (words.startsWith('from ') && phrase.field === 'dueDate') ||
    (PREPOSITION_HEADS.has(previousWord) && /^(?:on|at) /.test(words)) ||
    (PAST_VERBS.has(previousWord) && isPlainDay && !/^(?:by|before) /.test(words))
  );
}

/** "Plan next week", "stop working weekends", "book 3 Saturdays". */
function isObjectOfVerb({ phrase, words, previousWord, verb }: PhraseContext): boolean {
  if (phrase.hasPrefix || /^(?:in|within|at|over|every|each) /.test(words)) return false;
  if (phrase.field !== 'repeat') return phrase.startIndex === 1 && PLANNING_VERBS.has(verb);
  return NEGATING_VERBS.has(verb) || (/^\d+$/.test(previousWord) && words.endsWith('s'));
}

function isPlainWeekday({ phrase, words }: PhraseContext): boolean {
  return phrase.confidence === MEDIUM_CONFIDENCE && /^\w+days?\b/.test(words);
}

/** "Black Friday", "call April first". */
function isKnownName(context: PhraseContext): boolean {
  const { words, previousWord } = context;
  if (isPlainWeekday(context)) return DAY_NAME_MODIFIERS.has(previousWord);
  return CONTACT_VERBS.has(previousWord) && /^(?:jan|april|may|june|august) 1st$/.test(words);
}

/** Whether the name before `phrase` is a person or a venue: "call Aunt Jo", "lunch at Rudy's". */
function followsPersonOrVenue({ phrase, tokens }: PhraseContext): boolean {
  let index = phrase.startIndex - 2;
  while (index > 0 && (startsInUpperCase(tokens[index]) || getWord(tokens, index) === 'up'))
    index -= 1;
  const wordBeforeName = getWord(tokens, index);
  return CONTACT_VERBS.has(wordBeforeName) || NAME_PREPOSITIONS.has(wordBeforeName);
}

/** "Plan Fish Friday", "cover Jo's Thursdays". A time after the weekday shows that it is a day. */
function continuesNounPhrase(context: PhraseContext): boolean {
  const { phrase, tokens, phraseTokens, words, previousWord } = context;
  const precedesTime = /^(?:\d|at$|noon$)/.test(getWord(tokens, phrase.endIndex));
  if (!FULL_WEEKDAY.test(words) || phrase.startIndex < 2 || precedesTime) return false;

  const continuesName =
    /^[A-Z][a-z]/.test(tokens[phrase.startIndex - 1]?.source ?? '') &&
    startsInUpperCase(phraseTokens[0]);
  return (continuesName || /['’]s$/.test(previousWord)) && !followsPersonOrVenue(context);
}

/** "Retake SAT", "Read USA Today", "Watch Gone in 60 Seconds", "Study Romans 8:15". */
function isCapitalizedName(context: PhraseContext): boolean {
  const { phrase, tokens, phraseTokens, words, verb } = context;
  if (phraseTokens[0]?.source === 'SAT') return tokens.some(({ source }) => /[a-z]/.test(source));
  if (!startsInUpperCase(tokens[phrase.startIndex - 1])) return false;

  const followsProperNoun = phrase.startIndex > 1;
  const isTitleCase = phraseTokens.some(
    ({ source, normalized }) => /^[A-Z][a-z]/.test(source) && !CALENDAR_NAME.test(normalized),
  );
  if (isTitleCase) {
    // Some users capitalize every word, as in "Call Mum Tomorrow".
    const isDeliberate = words.endsWith('ly') || tokens.some(({ source }) => /^[a-z]/.test(source));
    return MEDIA_VERBS.has(verb) || (followsProperNoun && isDeliberate);
  }
  if (/^(?:[1-9]|1[0-2]):\d+$/.test(words))
    return followsProperNoun && !followsPersonOrVenue(context);
  return isPlainWeekday(context) && /(?:watch|read|stream)$/.test(verb);
}

/** "Chapter 3/12", "2 by 4", "keep volume at 7", "trim clip at 1:30", "run 5k in 30 minutes". */
function isQuantity({ phrase, tokens, words, previousWord, verb }: PhraseContext): boolean {
  if (/^\d[\d:/]*[ap]?$/.test(words)) return NUMBER_LABELS.has(previousWord);
  if (/^by [\d./]+$/.test(words) && phrase.confidence === LOW_CONFIDENCE) {
    return CHANGE_VERBS.has(verb) || (phrase.field === 'dueTime' && /^\d+$/.test(previousWord));
  }
  if (/^(?:at|around) [\d.]+$/.test(words))
    return AMOUNT_WORDS.has(verb) || AMOUNT_WORDS.has(previousWord);
  if (/^at \d+:\d+$/.test(words)) {
    return tokens
      .slice(phrase.startIndex - 1)
      .some(({ normalized }) => RECORDING_NOUNS.has(normalized));
  }
  return words.startsWith('in ') && tokens.some(({ normalized }) => GOAL_WORDS.has(normalized));
}

/** "Ask if they open on Sunday", "ask about paying annually". */
function isInSubordinateClause({ phrase, tokens }: PhraseContext): boolean {
  for (let index = phrase.startIndex - 1; index >= 0; index -= 1) {
    if (SEPARATORS.has(getWord(tokens, index))) return false;
    const isProperNoun = index > 0 && startsInUpperCase(tokens[index]);
    if (CLAUSE_MARKERS.has(getWord(tokens, index)) && !isProperNoun) return true;
    if (getWord(tokens, index) === 'about' && getWord(tokens, index + 1).endsWith('ing'))
      return phrase.field === 'repeat';
  }
  return false;
}

/** True if the words before `phrase` show that it does not say when to do the task. */
export function isPartOfTitle(phrase: Phrase, tokens: readonly Token[]): boolean {
  const phraseTokens = tokens.slice(phrase.startIndex, phrase.endIndex);
  const context = {
    phrase,
    tokens,
    phraseTokens,
    words: phraseTokens.map((token) => token.normalized).join(' '),
    previousWord: getWord(tokens, phrase.startIndex - 1),
    verb: getWord(tokens, 0),
  };
  return [
    isDescription,
    isObjectOfVerb,
    isKnownName,
    continuesNounPhrase,
    isCapitalizedName,
    isQuantity,
    isInSubordinateClause,
  ].some((check) => check(context));
}
