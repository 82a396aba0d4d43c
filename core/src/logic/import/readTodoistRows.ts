import type { Priority } from '../../domain/task';
import { joinWallClock, shiftWallClock, splitWallClock } from '../days';
import type { CsvRow } from './csvTable';
import { inferDateOrder, isAmbiguousDate, type DateOrder } from './fileDates';
import type { ImportOptions } from './importResult';
import type { Job } from './job';
import { readPriority } from './readPriority';
import { createSourceTask, formatDetails, type SourceFile, type SourceTask } from './sourceTask';
import { toZonedWallClock } from './timeZones';
import { createTodoistDateParser, type TodoistDateParser } from './todoistDates';

export const TODOIST_COLUMNS = ['type', 'content'];

const PRIORITY_BY_LEVEL: Record<number, Priority> = { 1: 'high', 2: 'high', 3: 'low', 4: 'none' };

type ProjectState = SourceFile & {
  listName: string;
  order: DateOrder;
  parseDate: TodoistDateParser;
  sectionName: string;
  /** The task or subtask that a comment or reminder row belongs to. */
  lastTask?: SourceTask;
};

/** "backup/Home [2203306141].csv" and the second download "Home (1).csv" are both "Home". */
function getProjectName(fileName: string): string {
  return fileName.replace(/^.*[\\/]|(?: ?\[\w+\])?(?: ?\(\d\d?\))?\.\w+$/g, '').trim();
}

function readTask(row: CsvRow, { listName, order, parseDate, skipped }: ProjectState): SourceTask {
  const { getCell } = row;
  const title = getCell('content');
  const dateColumn = getCell('date') === '' ? 'deadline' : 'date';
  const scheduleText = getCell(dateColumn);
  const deadline = parseDate(getCell('deadline'), getCell('deadlinelang'));
  const schedule = parseDate(scheduleText, getCell(`${dateColumn}lang`));
  if (isAmbiguousDate(scheduleText, order) || (!schedule && /^[\d\s./:-]+$/.test(scheduleText))) {
    skipped.push({ reason: 'unclearDate', name: `${title} (${scheduleText})` });
  }
  const { priority, unreadablePriority } = readPriority(row, PRIORITY_BY_LEVEL);
  if (unreadablePriority !== '')
    skipped.push({ reason: 'unclearPriority', name: `${title} (${unreadablePriority})` });
  return createSourceTask({
    title,
    listName,
    scheduleText,
    paragraphs: [getCell('description')],
    details: formatDetails({
      date: schedule ? '' : getCell('date'),
      deadline: deadline?.dueDate ?? getCell('deadline'),
      duration: getCell('duration') && `${getCell('duration')} ${getCell('durationunit')}`,
      priority: unreadablePriority,
      assignee: getCell('responsible').replace(/ \(\d+\)$/, ''),
    }),
    fields: { ...schedule, priority },
  });
}

function addTask(row: CsvRow, project: ProjectState): void {
  const task = readTask(row, project);
  const parent = project.lastTask && project.tasks.at(-1);
  if (parent && Number(row.getCode('indent')) > 1) {
    parent.subtasks.push(task);
  } else {
    task.details.push(...formatDetails({ section: project.sectionName }));
    project.tasks.push(task);
  }
  project.lastTask = task;
}

/** A task has one reminder, relative to its time. Any other reminder goes into the notes. */
function addReminder({ getCell }: CsvRow, { fields, details }: SourceTask): void {
  const offset = getCell('reminderoffset');
  if (fields.dueDate && fields.dueTime && !fields.reminderAt && /^\d{1,6}$/.test(offset)) {
    fields.reminderAt = shiftWallClock(
      joinWallClock(fields.dueDate, fields.dueTime),
      -Number(offset),
    );
  } else {
    details.push(
      ...formatDetails({
        reminder: getCell('reminderdate') || `${getCell('remindertype')} ${offset}`,
      }),
    );
  }
}

function addRow(row: CsvRow, nextRow: CsvRow | undefined, project: ProjectState): void {
  const { lastTask, skipped } = project;
  const type = row.getCode('type');
  const content = row.getCell('content');
  if (type === 'task') {
    if (content !== '') addTask(row, project);
    else skipped.push({ reason: 'untitledTask', name: `${row.number}` });
  } else if (type === 'section') {
    project.sectionName = content;
    project.lastTask = undefined;
    // The name of a section survives in the notes of its tasks; its description does not.
    const lostText = nextRow?.getCode('type') === 'task' ? row.getCell('description') : content;
    if (lostText !== '') skipped.push({ reason: 'projectText', name: lostText });
  } else if (type === 'note') {
    if (lastTask) lastTask.paragraphs.push(content);
    else skipped.push({ reason: 'projectText', name: content });
  } else if (type === 'reminder' && lastTask) {
    addReminder(row, lastTask);
  } else if (type !== 'meta') {
    skipped.push({ reason: 'unknownRow', name: content || row.getCell('type') || `${row.number}` });
  }
}

/** Reads the rows of one Todoist project. The project is named after its file. */
export function* readTodoistRows(
  fileName: string,
  rows: readonly CsvRow[],
  { now, timeZone }: ImportOptions,
): Job<SourceFile> {
  const listName = getProjectName(fileName);
  const today = splitWallClock(toZonedWallClock(now, timeZone)).day;
  const order = inferDateOrder(rows, ['date', 'deadline']);
  const project: ProjectState = {
    tasks: [],
    listNames: [listName],
    skipped: [],
    listName,
    order,
    parseDate: createTodoistDateParser({ today, timeZone, order }),
    sectionName: '',
  };
  for (const [index, row] of rows.entries()) {
    addRow(row, rows[index + 1], project);
    yield index / rows.length;
  }
  return project;
}
