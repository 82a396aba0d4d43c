import { splitGraphemes } from 'unicode-segmenter/grapheme';

/**
 * Firestore rules cannot count graphemes, so each limit also caps UTF-16 code units at this
 * multiple. The longest standard emoji sequence has 15 code units.
 */
export const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** The longest prefix of `text` within `maxLength` graphemes. It never splits a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  const maxCodeUnits = maxLength * MAX_CODE_UNITS_PER_GRAPHEME;
  let graphemeCount = 0;
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount === maxLength || endIndex + grapheme.length > maxCodeUnits) break;
    graphemeCount += 1;
    endIndex += grapheme.length;
  }
  return text.slice(0, endIndex);
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return truncateText(text, maxLength).length === text.length;
}
