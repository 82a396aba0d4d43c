import type { ReactNode } from 'react';
import { useRecords } from '../../store/hooks';
import { selectTask } from '../../store/records/selectors';
import { commonStrings } from '../../strings/common';
import { taskDetailStrings } from '../../strings/task';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet } from '../../ui/sheet/sheetStore';
import { TaskForm } from './TaskForm';

function TaskDetailSheet({ taskId }: { taskId: string }): ReactNode {
  const task = useRecords((state) => selectTask(state, taskId));
  if (task && !task.purged) return <TaskForm task={task} />;
  return (
    <Sheet title={taskDetailStrings.title} cancelLabel={commonStrings.close}>
      <EmptyState message={taskDetailStrings.missing} />
    </Sheet>
  );
}

export function openTaskDetail(taskId: string): Promise<void> {
  return openSheet(<TaskDetailSheet taskId={taskId} />);
}
