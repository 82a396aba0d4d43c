import { MAX_CAPTURE_LINE_COUNT } from '../../domain/captureJob';
import { parseListLine, splitLines } from '../listLines';
import type { QuickAddField } from '../quickAdd/parseQuickAdd';

/** The non-blank lines of `text`, trimmed and without bullets, numbers or checkboxes. */
export function splitTaskLines(text: string): string[] {
  return splitLines(text)
    .map((line) => parseListLine(line).text)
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
