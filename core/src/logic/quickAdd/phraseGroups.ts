import type { Phrase } from './findPhrases';
import type { Token } from './tokenizeText';

/** A prefix, and each neighboring phrase, raises the confidence by one level. */
export function computeConfidence(group: readonly Phrase[]): number {
  const levels = group.map((phrase) => phrase.confidence + Number(phrase.hasPrefix));
  return Math.max(...levels) + group.length - 1;
}

function areAdjacent(first: Phrase, second: Phrase, tokens: readonly Token[]): boolean {
  return tokens
    .slice(first.endIndex, second.startIndex)
    .every((token) => [',', '.', '-'].includes(token.normalized));
}

/** Groups adjacent phrases of different fields, such as "every Tuesday" and "at 7pm". */
export function groupPhrases(phrases: readonly Phrase[], tokens: readonly Token[]): Phrase[][] {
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
