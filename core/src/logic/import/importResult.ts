import type { RecordBatch } from '../../domain/collections';
import type { Task } from '../../domain/task';
import type { TaskList } from '../../domain/taskList';

export type ImportOptions = {
  now: Date;
  /** The user's IANA zone. It decides today, and applies to instants that name no zone. */
  timeZone: string;
};

export type SkipReason =
  | 'abandonedTask'
  | 'damagedRecord'
  | 'folder'
  | 'longListName'
  | 'longNotes'
  | 'projectText'
  | 'unclearDate'
  | 'unclearPriority'
  | 'unknownRow'
  | 'unreadableFile'
  | 'untitledTask';

/** Something in the file that is not imported, or not whole. `name` identifies it to the user. */
export type SkippedItem = { reason: SkipReason; name: string };

export type ImportResult = {
  tasks: readonly Task[];
  lists: readonly TaskList[];
  skipped: SkippedItem[];
  /** Only for a Dayfern backup: all of its collections, with their sync stamps. */
  backup?: Required<RecordBatch>;
};

export type ImportErrorCode =
  | 'damagedArchive'
  | 'damagedBackup'
  | 'emptyFile'
  | 'fileTooLarge'
  | 'malformedRow'
  | 'newerBackup'
  | 'notUtf8'
  | 'unknownArchive'
  | 'unknownColumns'
  | 'unknownJson'
  | 'unsupportedType';

/** The whole file is refused. `rowNumber` is 1-based, as a spreadsheet shows it. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly rowNumber?: number,
  ) {
    super(message);
  }
}
