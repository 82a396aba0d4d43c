import type { QuickAddField } from '../quickAdd/parseQuickAdd';

const LINE_BREAK = /[\n\r\u2028\u2029]/;
// An ASCII marker needs a space after it, so that "-5 degrees" and "1.5 kg flour" stay whole.
const LIST_MARKERS = /^(?:(?:[-*+–—]|\d{1,3}[.)]|\[[ xX]?\])(?:\s+|$)|[•◦▪▫‣⁃●○·☐☑✓✔]\uFE0F?\s*)+/;

/** The non-blank lines of `text`, trimmed and without bullets, numbers or checkboxes. */
export function splitTaskLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim().replace(LIST_MARKERS, ''))
    .filter((line) => line !== '');
}

/** A typed line, with the fields whose chip the user has dismissed. */
export type TypedLine = { text: string; ignoredFields: readonly QuickAddField[] };

/**
 * Splits the edited `text`. An unchanged line keeps its object even if its index changes, and a
 * line that is edited in place keeps its `ignoredFields`.
 */
export function updateTypedLines(previousLines: readonly TypedLine[], text: string): TypedLine[] {
  const lineTexts = splitTaskLines(text);
  const hasSameLineCount = lineTexts.length === previousLines.length;
  return lineTexts.map((lineText, index) => {
    const lineAtIndex = hasSameLineCount ? previousLines[index] : undefined;
    const unchangedLine = [lineAtIndex, ...previousLines].find((line) => line?.text === lineText);
    return unchangedLine ?? { text: lineText, ignoredFields: lineAtIndex?.ignoredFields ?? [] };
  });
}
