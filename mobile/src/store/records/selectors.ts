import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  type CompanionSettings,
} from '@dayfern/core/domain/settings';
import type { Task } from '@dayfern/core/domain/task';
import type { TaskList } from '@dayfern/core/domain/taskList';
import type { DayString } from '@dayfern/core/domain/time';
import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { keepFirstOccurrences } from '@dayfern/core/logic/repeats/series';
import { listActiveLists, listTasksDoneOn, listTasksForDay } from '@dayfern/core/logic/tasks/views';
import type { RecordState } from './recordState';

const getOpenTasks = memoizeLatest(keepFirstOccurrences);
const getTasksDoneOn = memoizeLatest((tasks: RecordState['tasks'], day: DayString) =>
  listTasksDoneOn(tasks.values(), day),
);
const getActiveLists = memoizeLatest(listActiveLists);

export function selectTask(state: RecordState, id: string): Task | undefined {
  return state.tasks.get(id) ?? state.historyTasks.get(id);
}

/** Active tasks and whatever history is loaded, in any status, tombstones included. */
export function selectAllTasks(state: RecordState): Task[] {
  return [...state.tasks.values(), ...state.historyTasks.values()];
}

/** Every visible open task, in display order. Every other open view filters this. */
export function selectOpenTasks(state: RecordState): readonly Task[] {
  return getOpenTasks(state.sortedOpenTasks);
}

export function selectTodayTasks(state: RecordState, today: DayString): readonly Task[] {
  return listTasksForDay(selectOpenTasks(state), today, today);
}

export function selectTasksDoneOn(state: RecordState, day: DayString): readonly Task[] {
  return getTasksDoneOn(state.tasks, day);
}

export function selectLists(state: RecordState): readonly TaskList[] {
  return getActiveLists(state.lists);
}

export function selectSettings(state: RecordState): CompanionSettings {
  return state.settings.get(SETTINGS_ID) ?? DEFAULT_SETTINGS;
}
