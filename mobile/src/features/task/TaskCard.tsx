import type { Task } from '@dayfern/core/domain/task';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../store/hooks';
import { selectTask } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { Card } from '../../ui/Card';
import { CheckRing } from '../../ui/CheckRing';
import { spacing } from '../../ui/theme';
import { createDeferredComponent } from '../deferred';
import { toggleTaskCompletion, useCompletingTask } from './displayedTasks';
import type { ImpliedAttribute } from './TaskAttributes';
import { TaskBody } from './TaskBody';

const CompletionFern = createDeferredComponent((modules) => modules.CompletionFern);

export type TaskCardProps = {
  taskId: string;
  implied?: ImpliedAttribute;
  renderTrailing?: (task: Task) => ReactNode;
};

/** Subscribes to its own task, so a change to one task renders one card. */
export function TaskCard({ taskId, implied, renderTrailing }: TaskCardProps): ReactNode {
  const runtime = useRuntime();
  const task = useRecords((state) => selectTask(state, taskId));
  const completingTask = useCompletingTask(taskId);
  if (!task) return null;

  const isDone = task.completedAt !== null;
  return (
    <Card isPadded={false} style={[styles.card, !renderTrailing && styles.padded]}>
      <CheckRing
        label={task.title}
        isChecked={isDone}
        onToggle={() => toggleTaskCompletion(runtime, task)}
      />
      <TaskBody task={completingTask ?? task} implied={implied} />
      {renderTrailing?.(task)}
      {completingTask && isDone && <CompletionFern />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  padded: { paddingEnd: spacing.md },
});
