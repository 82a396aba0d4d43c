import { readBackup } from '../backup/readBackup';
import { convertSourceFile } from './convertSourceFile';
import { checkFile, decodeText } from './fileChecks';
import { ImportError, type ImportOptions, type ImportResult } from './importResult';
import { runJob, scaleProgress, type Job } from './job';
import { readArchive } from './readArchive';
import { readSourceFile } from './readSourceFile';
import type { SourceFile } from './sourceTask';

function* readAndConvert(readJob: Job<SourceFile>, now: Date): Job<ImportResult> {
  const sourceFile = yield* scaleProgress(readJob, 0, 0.6);
  return yield* scaleProgress(convertSourceFile(sourceFile, now.getTime()), 0.6, 1);
}

function readImportText(fileName: string, text: string, options: ImportOptions): Job<ImportResult> {
  checkFile(fileName, text.length);
  const trimmedText = text.trim();
  if (trimmedText === '') throw new ImportError('emptyFile', `${fileName} is empty`);
  if (text.includes('\0'))
    throw new ImportError('notUtf8', `${fileName} is not UTF-8 text: it contains NUL characters`);

  const isJson = /\.json$/i.test(fileName) || /^\{\s*"/.test(trimmedText);
  return isJson
    ? readBackup(trimmedText)
    : readAndConvert(readSourceFile(fileName, text, options), options.now);
}

/** Like `readImport`, as a job over the bytes of a file, which can also be a ZIP file. */
export function* readImportBytes(
  fileName: string,
  bytes: Uint8Array,
  options: ImportOptions,
): Job<ImportResult> {
  if (/\.zip$/i.test(fileName))
    return yield* readAndConvert(readArchive(fileName, bytes, options), options.now);
  return yield* readImportText(fileName, decodeText(fileName, bytes), options);
}

/**
 * Reads a Todoist or TickTick export, a plain list or a Dayfern backup. The records carry the
 * file's own dates. Throws an ImportError for any other file.
 */
export function readImport(fileName: string, text: string, options: ImportOptions): ImportResult {
  return runJob(readImportText(fileName, text, options));
}
