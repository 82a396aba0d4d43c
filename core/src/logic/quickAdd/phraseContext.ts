import type { Phrase } from './findPhrases';
import { getWord, type Token } from './tokenizeText';

export type PhraseContext = {
  phrase: Phrase;
  tokens: readonly Token[];
  phraseTokens: readonly Token[];
  /** The normalized text of the phrase. */
  words: string;
  previousWord: string;
  nextWord: string;
  /** The first word of the title, which is usually its verb. */
  verb: string;
  /** False if a phrase of another field follows, as in "Friday 3pm". */
  isAlone: boolean;
};

export function createPhraseContext(
  phrase: Phrase,
  tokens: readonly Token[],
  isAlone: boolean,
): PhraseContext {
  const phraseTokens = tokens.slice(phrase.startIndex, phrase.endIndex);
  return {
    phrase,
    tokens,
    phraseTokens,
    words: phraseTokens.map((token) => token.normalized).join(' '),
    previousWord: getWord(tokens, phrase.startIndex - 1),
    nextWord: getWord(tokens, phrase.endIndex),
    verb: getWord(tokens, 0),
    isAlone,
  };
}
