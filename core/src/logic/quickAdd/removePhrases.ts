import type { Phrase } from './findPhrases';
import type { Token } from './tokenizeText';

/** Joins the text on both sides of a removed phrase, without the punctuation that set it apart. */
function joinAroundGap(textBefore: string, textAfter: string): string {
  const before = textBefore.replace(/[\s,;:–—-]+$/, '');
  const after = textAfter.trimStart();
  if (/[([]$/.test(before) && /^[)\]]/.test(after)) {
    return joinAroundGap(before.slice(0, -1), after.slice(1));
  }
  if (before === '') return after.replace(/^(?:[,;:]|[.!–—-](?=\s))+\s*/, '');
  if (/^[.,;:]?$/.test(after)) return before;
  return /^[.,;:!?)\]]/.test(after) || /[([]$/.test(before) ? before + after : `${before} ${after}`;
}

/** `phrases` is in text order. Removal runs from the end, so that token offsets stay valid. */
export function removePhrases(
  text: string,
  phrases: readonly Phrase[],
  tokens: readonly Token[],
): string {
  return phrases.reduceRight(
    (title, { startIndex, endIndex }) =>
      joinAroundGap(
        title.slice(0, tokens[startIndex]?.start),
        title.slice(tokens[endIndex - 1]?.end),
      ),
    text,
  );
}
