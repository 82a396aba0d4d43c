import { ACTION_VERB } from './vocabulary';

// A line shorter than this ended by choice, not at the edge of its column.
const MIN_WRAPPED_LINE_LENGTH = 20;

/** Bullets, numbers and empty boxes, with the characters that Tesseract mistakes them for. */
const LIST_MARKER = /^(?:[-–—•·*+«»©O]|\[ ?[\]1]|\d{1,2}[.)]) +/;
const ACTION_PREFIX = new RegExp(`^${ACTION_VERB} `);
const UNFINISHED_SUFFIX = /\b(?:a|the|to|on|by|at|for|with|and|you|my|your|next|every)$/;

function normalizeLine(line: string): string {
  return (
    line
      .trim()
      .replace(LIST_MARKER, '- ')
      // Tesseract reads a sans-serif capital I as a vertical bar.
      .replace(/(?<=^| )\|(?=[ '’])/g, 'I')
  );
}

function isContinuation(previousLine: string, line: string): boolean {
  if (previousLine.length < MIN_WRAPPED_LINE_LENGTH) return false;
  return UNFINISHED_SUFFIX.test(previousLine) || (/^[a-z]/.test(line) && !ACTION_PREFIX.test(line));
}

/** Joins wrapped lines, and starts each list item with "- ". */
export function normalizeImageText(text: string): string {
  const lines = text.split('\n').map(normalizeLine).filter(Boolean);
  return lines
    .map((line, index) => (isContinuation(lines[index - 1] ?? '', line) ? ' ' : '\n') + line)
    .join('');
}

/** The recognizer cannot tell "buy" from "by", and a task rarely starts with the latter. */
export function normalizeTranscript(transcript: string): string {
  return transcript.replace(/(?<=^|\b(?:and|then|to) )bye? (?!the way)/gm, 'buy ');
}
