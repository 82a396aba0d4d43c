import { MAX_CAPTURE_LINE_COUNT, type CaptureDefaults } from '@dayfern/core/domain/captureJob';
import { findTitleError } from '@dayfern/core/logic/capture/candidates';
import {
  splitTaskLines,
  updateTypedLines,
  type TypedLine,
} from '@dayfern/core/logic/capture/taskLines';
import { getLaterDay } from '@dayfern/core/logic/days';
import type { QuickAddField } from '@dayfern/core/logic/quickAdd/parseQuickAdd';
import { useState } from 'react';
import { useToday } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { useQuickAddParser, type ParsedEntry } from '../quickAdd/useQuickAddParser';
import { saveCapturedTasks } from './saveCapturedTasks';

type ParsedLine = TypedLine & { entry: ParsedEntry };

export type TypedTasks = {
  text: string;
  hasText: boolean;
  /** One for each non-blank line. */
  entries: ParsedEntry[];
  hasTooManyLines: boolean;
  canSave: boolean;
  changeText: (text: string) => void;
  dismissChip: (lineIndex: number, field: QuickAddField) => void;
  saveTasks: () => void;
};

/** The state of a text field in which each line is a task. A keystroke parses only its own line. */
export function useTypedTasks(initialText: string, defaults: CaptureDefaults): TypedTasks {
  const runtime = useRuntime();
  const today = useToday();
  // Midnight can pass while the sheet is open.
  const defaultDay = defaults.dueDate ? getLaterDay(defaults.dueDate, today) : null;
  const parseEntry = useQuickAddParser(defaultDay);

  function parseLine(line: TypedLine): ParsedLine {
    return { ...line, entry: parseEntry(line.text, line.ignoredFields) };
  }

  const [text, setText] = useState(initialText);
  const [lines, setLines] = useState(() => updateTypedLines([], initialText, parseLine));
  const entries = lines.map((line) => line.entry);
  const hasTooManyLines = splitTaskLines(text).length > MAX_CAPTURE_LINE_COUNT;
  const areTitlesValid = entries.every(({ result }) => findTitleError(result.title) === null);

  return {
    text,
    hasText: text.trim() !== '',
    entries,
    hasTooManyLines,
    canSave: entries.length > 0 && areTitlesValid && !hasTooManyLines,
    changeText(nextText) {
      setText(nextText);
      setLines(updateTypedLines(lines, nextText, parseLine));
    },
    dismissChip(lineIndex, field) {
      setLines(
        lines.map((line, index) =>
          index === lineIndex
            ? parseLine({ ...line, ignoredFields: [...line.ignoredFields, field] })
            : line,
        ),
      );
    },
    saveTasks() {
      const { listId = null, source = 'typed' } = defaults;
      const inputs = entries.map(({ result, typedFields }) => ({
        ...result,
        dueDate: typedFields.length === 0 ? defaultDay : result.dueDate,
        listId,
        source,
      }));
      saveCapturedTasks(runtime, inputs);
    },
  };
}
