import { listLaterTasks } from '@dayfern/core/logic/tasks/views';
import type { ReactNode } from 'react';
import { useToday } from '../../store/hooks';
import { listStrings } from '../../strings/planner';
import { Screen } from '../../ui/Screen';
import { useOpenTaskIds } from '../task/displayedTasks';
import { TaskFlatList } from '../task/TaskFlatList';

export function LaterScreen(): ReactNode {
  const today = useToday();
  const taskIds = useOpenTaskIds((tasks) => listLaterTasks(tasks, today));
  return (
    <Screen title={listStrings.later} subtitle={listStrings.laterSubtitle}>
      <TaskFlatList items={taskIds} emptyMessage={listStrings.laterEmpty} />
    </Screen>
  );
}
