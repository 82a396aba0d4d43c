import type { Task } from '@dayfern/core/domain/task';
import type { DayString } from '@dayfern/core/domain/time';
import { getDayBounds, toDayString } from '@dayfern/core/logic/days';
import { listDoneTasks } from '@dayfern/core/logic/tasks/views';
import type { ReactNode } from 'react';
import { useDateFormatter, useRecords } from '../../store/hooks';
import { selectAllTasks } from '../../store/records/selectors';
import { historyStrings } from '../../strings/planner';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { TaskFlatList, type TaskListItem } from '../task/TaskFlatList';
import { HistoryLoader } from './HistoryLoader';

function DayHeader({ day }: { day: DayString }): ReactNode {
  return <SectionHeader title={useDateFormatter().formatRelativeDay(day)} />;
}

/** `doneTasks` is sorted by completion time, latest first. */
function insertDayHeaders(doneTasks: readonly Task[]): TaskListItem[] {
  const items: TaskListItem[] = [];
  let dayStart = Infinity;
  for (const { id, completedAt } of doneTasks) {
    if (completedAt !== null && completedAt < dayStart) {
      const day = toDayString(completedAt);
      dayStart = getDayBounds(day).start;
      items.push({ key: day, element: <DayHeader day={day} /> });
    }
    items.push(id);
  }
  return items;
}

export function DoneScreen(): ReactNode {
  const doneTasks = useRecords((state) => listDoneTasks(selectAllTasks(state)));
  const isHistoryLoaded = useRecords((state) => state.isHistoryLoaded);
  return (
    <Screen title={historyStrings.done} subtitle={historyStrings.doneSubtitle}>
      <TaskFlatList
        items={insertDayHeaders(doneTasks)}
        emptyMessage={isHistoryLoaded ? historyStrings.doneEmpty : undefined}
        ListHeaderComponent={HistoryLoader}
      />
    </Screen>
  );
}
