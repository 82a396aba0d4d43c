import { memo, type ReactNode } from 'react';
import { useRuntime } from '../../store/runtime';
import { SwipeToDelete } from './SwipeToDelete';
import { TaskCard, type TaskCardProps } from './TaskCard';
import { deleteTaskWithUndo } from './taskFeedback';

export const TaskRow = memo(function TaskRow(props: TaskCardProps): ReactNode {
  const runtime = useRuntime();
  return (
    <SwipeToDelete onDelete={() => deleteTaskWithUndo(runtime, props.taskId)}>
      <TaskCard {...props} />
    </SwipeToDelete>
  );
});
