import type { SyncedRecord } from './syncedRecord';

export const MAX_LIST_NAME_LENGTH = 40;

/** Stored by name, so that each color scheme can choose its own shade. */
export const LIST_COLORS = [
  'green',
  'blue',
  'amber',
  'purple',
  'teal',
  'pink',
  'brown',
  'gray',
] as const;
export type ListColor = (typeof LIST_COLORS)[number];

export type TaskList = SyncedRecord & {
  name: string;
  color: ListColor;
  order: number;
  deleted: boolean;
};
