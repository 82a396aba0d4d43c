import { strFromU8, unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';
import { checkFile, decodeText } from './fileChecks';
import { ImportError, type ImportOptions, type SkippedItem } from './importResult';
import { scaleProgress, type Job } from './job';
import { readSourceFile } from './readSourceFile';
import type { SourceFile } from './sourceTask';

const DIRECTORY_OR_SYSTEM_ENTRY = /\/$|(?:^|\/)(?:__MACOSX\/|\.DS_Store$)/;

function isCsvEntry(name: string): boolean {
  return /\.csv$/i.test(name) && !DIRECTORY_OR_SYSTEM_ENTRY.test(name);
}

function unzipEntries(fileName: string, bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter, filenameDecoder: (name) => strFromU8(name) });
  } catch (error) {
    throw new ImportError(
      'damagedArchive',
      `${fileName} is not a readable ZIP file: ${String(error)}`,
    );
  }
}

/**
 * Lists the entries without unpacking them. fflate never writes more than an entry declares, so
 * the declared sizes bound the memory that unpacking takes.
 */
function listEntries(fileName: string, bytes: Uint8Array): { names: string[]; byteCount: number } {
  const names: string[] = [];
  let byteCount = 0;
  unzipEntries(fileName, bytes, ({ name, size, originalSize }) => {
    if (!DIRECTORY_OR_SYSTEM_ENTRY.test(name)) names.push(name);
    byteCount += Math.max(size, originalSize);
    return false;
  });
  return { names, byteCount };
}

/** Reads a Todoist backup: a ZIP file with one CSV file per project. */
export function* readArchive(
  fileName: string,
  bytes: Uint8Array,
  options: ImportOptions,
): Job<SourceFile> {
  const { names, byteCount } = listEntries(fileName, bytes);
  checkFile(fileName, byteCount);

  const entries = Object.entries(unzipEntries(fileName, bytes, ({ name }) => isCsvEntry(name)));
  const filesByName = new Map<string, SourceFile>();
  for (const [index, [name, entryBytes]] of entries.entries()) {
    try {
      const job = readSourceFile(name, decodeText(name, entryBytes), options);
      filesByName.set(
        name,
        yield* scaleProgress(job, index / entries.length, (index + 1) / entries.length),
      );
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
    }
  }
  if (filesByName.size === 0) {
    throw new ImportError('unknownArchive', `${fileName} contains no readable Todoist CSV file`);
  }

  const files = [...filesByName.values()];
  const unreadableFiles = names
    .filter((name) => !filesByName.has(name))
    .map((name): SkippedItem => ({ reason: 'unreadableFile', name }));
  return {
    tasks: files.flatMap((file) => file.tasks),
    listNames: files.flatMap((file) => file.listNames),
    skipped: [...unreadableFiles, ...files.flatMap((file) => file.skipped)],
  };
}
