type ListLine = {
  /** The count of leading whitespace characters. */
  indent: number;
  /** The bullets, numbers and checkboxes before `text`. Empty if there are none. */
  markers: string;
  text: string;
};

const LINE_BREAK = /[\n\r\u2028\u2029]/;
// An ASCII bullet needs a space after it, so that "-5 degrees" and "1.5 kg flour" stay whole.
// "[x](" starts a Markdown link.
const LIST_MARKERS =
  /^(?:(?:[-*+–—]|\d{1,4}[.)])(?:\s+|$)|(?:\[[ xX]?\](?!\()|[•◦▪▫‣⁃●○·☐☑☒✓✔✅]\uFE0F?)\s*)+/;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

export function parseListLine(line: string): ListLine {
  const content = line.trimStart();
  const [markers = ''] = LIST_MARKERS.exec(content) ?? [];
  const text = content.slice(markers.length).trimEnd();
  return { indent: line.length - content.length, markers, text };
}
