import { listUnfinishedTasks } from '@dayfern/core/logic/reviews/reviewGroups';
import { getCarryDay, type ReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import type { ReactNode } from 'react';
import { useClock, useRecords } from '../../store/hooks';
import { selectOpenTasks } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { moveTasksToDay } from '../../store/tasks/taskActions';
import { reviewStrings } from '../../strings/review';
import { Button } from '../../ui/Button';
import { showUndoToast } from '../../ui/toast/toastStore';

export function CarryButton({ period }: { period: ReviewPeriod }): ReactNode {
  const runtime = useRuntime();
  const carryDay = useClock(({ today, time }) => getCarryDay(today, time));
  const taskIds = useRecords((state) =>
    listUnfinishedTasks(selectOpenTasks(state), period)
      .filter((task) => task.dueDate !== carryDay)
      .map((task) => task.id),
  );

  function carryTasks(): void {
    showUndoToast(
      reviewStrings.formatCarried(taskIds.length),
      moveTasksToDay(runtime, taskIds, carryDay),
    );
  }

  // Disabled instead of removed: the toast would take its position, and a double tap would undo.
  return (
    <Button label={reviewStrings.carry} isDisabled={taskIds.length === 0} onPress={carryTasks} />
  );
}
