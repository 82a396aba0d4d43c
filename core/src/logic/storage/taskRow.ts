import { REPEAT_UNITS, type Repeat } from '../../domain/repeat';
import {
  deriveTaskStatus,
  PRIORITIES,
  TASK_SOURCES,
  type Step,
  type Task,
} from '../../domain/task';
import type { DayString, Timestamp } from '../../domain/time';
import {
  createArrayGuard,
  createEnumGuard,
  createNullableGuard,
  createObjectGuard,
  isBoolean,
  isDay,
  isNumber,
  isObject,
  isString,
  isTime,
  isWallClock,
  type FieldGuards,
} from './fieldGuards';

type PositionalField =
  | 'id'
  | 'title'
  | 'order'
  | 'createdAt'
  | 'updatedAt'
  | 'version'
  | 'dirty'
  | 'dueDate'
  | 'completedAt'
  | 'stamps';
type OptionalFields = Omit<Task, PositionalField | 'status'>;

type StampRow = [group: string, version: number, updatedAt: Timestamp];

/** Common fields by position, then the other fields by name where they differ from the default. */
type TaskRow = [
  id: string,
  title: string,
  order: number,
  createdAt: Timestamp,
  updatedAt: Timestamp,
  version: number,
  dirty: 0 | 1,
  dueDate: DayString | null,
  completedAt: Timestamp | null,
  stamps: StampRow[],
  optionalFields: Partial<OptionalFields>,
];

/** Part of the stored format: changing a default changes the meaning of existing rows. */
const DEFAULT_FIELDS: OptionalFields = {
  notes: '',
  listId: null,
  dueTime: null,
  reminderAt: null,
  movedFrom: null,
  movedAt: null,
  moveCount: 0,
  originalDueDate: null,
  movePromptAnswered: false,
  priority: 'none',
  source: 'typed',
  deletedAt: null,
  purged: false,
  repeat: null,
  seriesId: null,
  seriesIndex: 0,
  steps: [],
};
const OPTIONAL_FIELD_NAMES = Object.keys(DEFAULT_FIELDS) as (keyof OptionalFields)[];

const OPTIONAL_FIELD_GUARDS = new Map(
  Object.entries({
    notes: isString,
    listId: isString,
    dueTime: isTime,
    reminderAt: isWallClock,
    movedFrom: isDay,
    movedAt: isNumber,
    moveCount: isNumber,
    originalDueDate: isDay,
    movePromptAnswered: isBoolean,
    priority: createEnumGuard(PRIORITIES),
    source: createEnumGuard(TASK_SOURCES),
    deletedAt: isNumber,
    purged: isBoolean,
    repeat: createObjectGuard<Repeat>({
      unit: createEnumGuard(REPEAT_UNITS),
      interval: isNumber,
      weekdays: createArrayGuard(isNumber),
      dayOfMonth: createNullableGuard(isNumber),
      month: createNullableGuard(isNumber),
      afterCompletion: isBoolean,
    }),
    seriesId: isString,
    seriesIndex: isNumber,
    steps: createArrayGuard(
      createObjectGuard<Step>({ id: isString, title: isString, done: isBoolean, order: isNumber }),
    ),
  } satisfies FieldGuards<OptionalFields>),
);

function isStampRow(row: unknown): boolean {
  return Array.isArray(row) && isString(row[0]) && isNumber(row[1]) && isNumber(row[2]);
}

function areOptionalFields(fields: unknown): boolean {
  return (
    isObject(fields) &&
    Object.keys(fields).every((field) => OPTIONAL_FIELD_GUARDS.get(field)?.(fields[field]))
  );
}

/** In the order of TaskRow. */
const COLUMN_GUARDS = Object.values({
  id: isString,
  title: isString,
  order: isNumber,
  createdAt: isNumber,
  updatedAt: isNumber,
  version: isNumber,
  dirty: isNumber,
  dueDate: createNullableGuard(isDay),
  completedAt: createNullableGuard(isNumber),
  stamps: createArrayGuard(isStampRow),
  optionalFields: areOptionalFields,
});

function isTaskRow(row: unknown): row is TaskRow {
  return Array.isArray(row) && COLUMN_GUARDS.every((guard, index) => guard(row[index]));
}

export function encodeTaskRow(task: Task): TaskRow {
  const changedFields = OPTIONAL_FIELD_NAMES.filter((field) =>
    field === 'steps' ? task.steps.length > 0 : task[field] !== DEFAULT_FIELDS[field],
  );
  return [
    task.id,
    task.title,
    task.order,
    task.createdAt,
    task.updatedAt,
    task.version,
    task.dirty ? 1 : 0,
    task.dueDate,
    task.completedAt,
    Object.entries(task.stamps).map(([group, stamp]) => [group, stamp.version, stamp.updatedAt]),
    Object.fromEntries(changedFields.map((field) => [field, task[field]])),
  ];
}

export function decodeTaskRow(row: unknown): Task | null {
  if (!isTaskRow(row)) return null;
  const [
    id,
    title,
    order,
    createdAt,
    updatedAt,
    version,
    dirty,
    dueDate,
    completedAt,
    stampRows,
    fields,
  ] = row;

  const stamps: Task['stamps'] = {};
  for (const [group, stampVersion, stampTime] of stampRows) {
    stamps[group] = { version: stampVersion, updatedAt: stampTime };
  }
  return {
    id,
    title,
    order,
    createdAt,
    updatedAt,
    version,
    dirty: dirty === 1,
    dueDate,
    completedAt,
    stamps,
    status: deriveTaskStatus({ completedAt, deletedAt: fields.deletedAt ?? null }),
    ...DEFAULT_FIELDS,
    ...fields,
  };
}
