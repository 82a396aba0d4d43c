import { v5 as createNameBasedUuid } from 'uuid';
import type { Candidate } from '../../domain/candidate';
import {
  MAX_CAPTURE_LINE_COUNT,
  type CandidateDraft,
  type CaptureJob,
  type CaptureKind,
} from '../../domain/captureJob';
import {
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type TaskInput,
  type TaskSource,
} from '../../domain/task';
import type { DayString } from '../../domain/time';
import { parseQuickAdd, type QuickAddOptions } from '../quickAdd/parseQuickAdd';
import { isWithinLength, truncateText } from '../textLength';
import { splitTaskLines } from './taskLines';

const SOURCES_BY_KIND: Record<CaptureKind, TaskSource> = {
  voice: 'voice',
  image: 'image',
  text: 'typed',
};

/** One candidate a line. The line count and length are bounded, because a job is one stored value. */
export function parseSharedText(
  text: string,
  options: QuickAddOptions,
): { candidates: Candidate[]; isTruncated: boolean } {
  const lines = splitTaskLines(text);
  const keptLines = lines
    .slice(0, MAX_CAPTURE_LINE_COUNT)
    .map((line) => truncateText(line, MAX_NOTES_LENGTH));
  return {
    candidates: keptLines.map((line) => ({ ...parseQuickAdd(line, options), sourceText: line })),
    isTruncated: lines.some((line, index) => line !== keptLines[index]),
  };
}

/** Undated candidates get `defaultDay`, or `today` if that day passed while the job was queued. */
export function createCandidateDrafts(
  candidates: readonly Candidate[],
  defaultDay: DayString | null,
  today: DayString,
): CandidateDraft[] {
  const fallbackDay = defaultDay !== null && defaultDay < today ? today : defaultDay;
  return candidates.map((candidate) => {
    const requiresDay = candidate.dueTime !== null || candidate.repeat !== null;
    const dueDate = candidate.dueDate ?? fallbackDay ?? (requiresDay ? today : null);
    return { ...candidate, dueDate, isSelected: true };
  });
}

export function findTitleError(title: string): 'empty' | 'tooLong' | null {
  const trimmedTitle = title.trim();
  if (trimmedTitle === '') return 'empty';
  return isWithinLength(trimmedTitle, MAX_TITLE_LENGTH) ? null : 'tooLong';
}

/** The selected candidates. Their ids derive from the job's id, so a second save adds nothing. */
export function listTaskInputs({ id, kind, candidates, defaults }: CaptureJob): TaskInput[] {
  return candidates.flatMap(({ isSelected, title, dueDate, dueTime, repeat }, index) => {
    if (!isSelected) return [];
    return {
      id: createNameBasedUuid(String(index), id),
      title: title.trim(),
      dueDate,
      dueTime,
      repeat,
      listId: defaults.listId ?? null,
      source: defaults.source ?? SOURCES_BY_KIND[kind],
    };
  });
}
