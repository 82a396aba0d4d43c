import { MAX_CAPTURE_LINE_COUNT } from '../../domain/captureJob';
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
 * The first MAX_CAPTURE_LINE_COUNT lines of the edited `text`. Only a new or changed line is passed
 * to `parseLine`. A line keeps its `ignoredFields` when it moves or is edited in place.
 */
export function updateTypedLines<Line extends TypedLine>(
  previousLines: readonly Line[],
  text: string,
  parseLine: (line: TypedLine) => Line,
): Line[] {
  const lineTexts = splitTaskLines(text).slice(0, MAX_CAPTURE_LINE_COUNT);
  const hasSameLineCount = lineTexts.length === previousLines.length;
  return lineTexts.map((lineText, index) => {
    const lineAtIndex = hasSameLineCount ? previousLines[index] : undefined;
    const unchangedLine = [lineAtIndex, ...previousLines].find((line) => line?.text === lineText);
    const ignoredFields = lineAtIndex?.ignoredFields ?? [];
    return unchangedLine ?? parseLine({ text: lineText, ignoredFields });
  });
}
