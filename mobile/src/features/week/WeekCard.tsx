import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useRecords } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { Card } from '../../ui/Card';
import { spacing } from '../../ui/theme';
import { openMoveToDayMenu } from '../schedule/dayAndTimeMenus';
import { DragHandle } from '../task/DragHandle';
import { TaskBody } from '../task/TaskBody';
import { moveTaskWithUndo } from '../task/taskFeedback';
import { endDrag, measureDropTargets, updateDrag } from './weekDrag';

export const WeekCard = memo(function WeekCard({ taskId }: { taskId: string }): ReactNode {
  const runtime = useRuntime();
  const task = useRecords((state) => state.tasks.get(taskId));
  if (!task) return null;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(spacing.xs)
    .onBegin(() => measureDropTargets())
    .onUpdate((event) => updateDrag(task, event))
    .onEnd((event, isCompleted) => {
      const day = endDrag(event);
      if (isCompleted && day !== undefined && day !== task.dueDate)
        moveTaskWithUndo(runtime, taskId, day);
    });

  return (
    <Card isPadded={false} style={styles.card}>
      <TaskBody task={task} implied="day" isCompact />
      <DragHandle
        taskTitle={task.title}
        gesture={gesture}
        onPress={() => openMoveToDayMenu(runtime, taskId)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexDirection: 'row', paddingStart: spacing.md } });
