import { findCsvLayout, readCsvRows } from './csvTable';
import { ImportError, type ImportOptions } from './importResult';
import { scaleProgress, type Job } from './job';
import { readPlainList } from './readPlainList';
import { readTickTickRows, TICKTICK_COLUMNS } from './readTickTickRows';
import { readTodoistRows, TODOIST_COLUMNS } from './readTodoistRows';
import type { SourceFile } from './sourceTask';

/** Removes the differences that saving a file again introduces, so that ids stay the same. */
function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\uFEFF', '')
    .replaceAll('\u00A0', ' ')
    .normalize();
}

/** Reads a TickTick or Todoist export, recognized by its header, or else a plain list. */
export function* readSourceFile(
  fileName: string,
  content: string,
  options: ImportOptions,
): Job<SourceFile> {
  const text = normalizeText(content);
  const tickTickLayout = findCsvLayout(text, TICKTICK_COLUMNS);
  const layout = tickTickLayout ?? findCsvLayout(text, TODOIST_COLUMNS);
  if (layout) {
    const rows = yield* scaleProgress(readCsvRows(text, layout), 0, 0.3);
    const rowJob = tickTickLayout
      ? readTickTickRows(rows, options)
      : readTodoistRows(fileName, rows, options);
    return yield* scaleProgress(rowJob, 0.3, 1);
  }
  if (/\.[ct]sv$/i.test(fileName)) {
    throw new ImportError(
      'unknownColumns',
      `${fileName} has neither the Todoist columns TYPE and CONTENT nor the TickTick columns List Name and Title`,
    );
  }
  return yield* readPlainList(text, options.now.getTime());
}
