import { MAX_NOTES_LENGTH } from '@dayfern/core/domain/task';
import { MAX_LIST_NAME_LENGTH } from '@dayfern/core/domain/taskList';
import { MAX_IMPORT_MEGABYTES } from '@dayfern/core/logic/import/fileChecks';
import {
  ImportError,
  type ImportErrorCode,
  type SkipReason,
} from '@dayfern/core/logic/import/importResult';
import type { ChangeKind } from '@dayfern/core/logic/import/summarizeImport';
import { formatTaskCount } from './common';

export const importStrings = {
  title: 'Import tasks',
  introduction: 'Bring your tasks with you. You see what is in the file before anything is saved.',
  sources: [
    { label: 'Todoist', hint: 'A project’s CSV file, or a whole backup as a ZIP file' },
    { label: 'TickTick', hint: 'The CSV file of a backup' },
    { label: 'A plain list', hint: 'A text file with one task a line' },
    { label: 'Dayfern', hint: 'A backup from this or another device' },
  ],
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: 'Reading the file',
  importing: 'Importing',
  undoing: 'Undoing the import',
  changes: {
    openTasks: 'Open tasks',
    doneTasks: 'Done tasks',
    deletedTasks: 'Recently deleted',
    updatedTasks: 'Tasks with changes',
    steps: 'Steps',
    lists: 'Lists',
    reviews: 'Reviews',
    memoryItems: 'What Lisa remembers',
    settings: 'Lisa’s settings',
  } satisfies Record<ChangeKind, string>,
  included: 'Included',
  alreadyHere: 'Already here',
  alreadyHereHint: 'These stay as they are.',
  nothingNew: 'Everything in this file is already here.',
  noTasks: 'There are no tasks in this file.',
  keepPastDates: 'Show earlier tasks on Today',
  formatPastDatesHint: (taskCount: number, keepsPastDates: boolean): string =>
    `${formatTaskCount(taskCount)} ${taskCount === 1 ? 'is' : 'are'} from before today. ${
      keepsPastDates
        ? 'The dates stay as they are.'
        : 'The dates go into the notes, and repeats move to their next day.'
    }`,
  skippedTitle: 'What does not fit',
  skipReasons: {
    abandonedTask: 'Marked “Won’t do”, left out',
    damagedRecord: 'Damaged in the backup, left out',
    folder: 'Folders are left out, their lists are kept',
    longListName: `List names shortened to ${MAX_LIST_NAME_LENGTH} characters`,
    longNotes: `Notes shortened to ${MAX_NOTES_LENGTH.toLocaleString()} characters`,
    projectText: 'Comments and sections with no task, left out',
    unclearDate: 'Dates with an unclear day or month, kept in the notes',
    unclearPriority: 'Priorities that could not be read, kept in the notes',
    unknownRow: 'Rows that could not be read, left out',
    unreadableFile: 'Files that could not be read, left out',
    untitledTask: 'Rows with no title, left out',
  } satisfies Record<SkipReason, string>,
  formatShowMore: (hiddenCount: number): string => `Show more (${hiddenCount.toLocaleString()})`,
  formatConfirm: (taskCount: number): string =>
    taskCount === 0 ? 'Import' : `Import ${formatTaskCount(taskCount)}`,
  formatImported: (taskCount: number): string =>
    taskCount === 0 ? 'The file is imported.' : `${formatTaskCount(taskCount)} imported.`,
  destination: {
    label: 'Where to find your tasks',
    hint: 'In their lists, on their days or in the Inbox',
  },
  notStored:
    'Not all of this is saved yet, and this device may be full. Dayfern keeps trying while it is open.',
  undone: 'Import undone.',
};

export const exportStrings = {
  row: 'Export a backup',
  title: 'Backup',
  introduction: 'One file that Dayfern can import again. Anyone who has it can read it.',
  included: {
    label: 'In the backup',
    hint: 'Your tasks, lists and reviews, Lisa’s settings and what she remembers',
  },
  excluded: { label: 'Left out', hint: 'Your chat, waiting captures, email and purchase' },
  save: 'Save or share',
  preparing: 'Preparing your backup',
  failed: 'The backup could not be made. Your tasks are safe.',
};

const IMPORT_ERROR_CAUSES: Record<ImportErrorCode, string> = {
  damagedArchive: 'This ZIP file is damaged or has a password. Try downloading it again.',
  damagedBackup: 'This backup is damaged or incomplete. Try exporting it again.',
  emptyFile: 'This file is empty.',
  fileTooLarge: `This file holds more than ${MAX_IMPORT_MEGABYTES} MB, which is too much to import.`,
  malformedRow: 'There is a stray quotation mark, or more cells than the header has.',
  newerBackup: 'This backup is from a newer Dayfern. Update the app, then try again.',
  notUtf8: 'This file is not UTF-8 text. Save it again as “CSV UTF-8” or as UTF-8 text.',
  unknownArchive: 'This ZIP file has no Todoist CSV files in it.',
  unknownColumns:
    'This file has neither Todoist’s columns (TYPE and CONTENT) nor TickTick’s (List Name and Title).',
  unknownJson: 'This JSON file is not a Dayfern backup.',
  unsupportedType:
    'Dayfern reads CSV, ZIP, JSON and text files, and this is another kind. A spreadsheet can be saved as “CSV UTF-8”.',
};

export function describeImportError(error: unknown): string {
  if (!(error instanceof ImportError))
    return 'The file or your saved tasks could not be read. Nothing was changed.';
  const location =
    error.rowNumber === undefined ? '' : `Row ${error.rowNumber} could not be read. `;
  return `${location}${IMPORT_ERROR_CAUSES[error.code]} Nothing was changed.`;
}
