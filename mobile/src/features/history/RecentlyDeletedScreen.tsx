import type { Task } from '@dayfern/core/domain/task';
import { toDayString } from '@dayfern/core/logic/days';
import { listDeletedTasks } from '@dayfern/core/logic/tasks/views';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDateFormatter, useRecords } from '../../store/hooks';
import { useRuntime, type Runtime } from '../../store/runtime';
import { restoreTask } from '../../store/tasks/taskActions';
import { historyStrings } from '../../strings/planner';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast/toastStore';
import { describeTaskLocation } from '../task/taskFeedback';
import { TaskFlatList } from '../task/TaskFlatList';

function restoreWithToast(runtime: Runtime, task: Task): void {
  restoreTask(runtime, task.id);
  const destination =
    task.completedAt === null ? describeTaskLocation(runtime, task) : historyStrings.done;
  showToast(historyStrings.formatRestored(destination));
}

function DeletedTaskRow({ taskId }: { taskId: string }): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const task = useRecords((state) => state.tasks.get(taskId));
  if (!task || task.deletedAt === null) return null;

  return (
    <Card style={styles.row}>
      <View style={[styles.texts, { flexBasis: sizes.rowLabel * fontScale }]}>
        <Text variant="task">{task.title}</Text>
        <Text variant="meta" color="muted">
          {dates.formatRelativeDay(toDayString(task.deletedAt))}
        </Text>
      </View>
      <Pill
        label={historyStrings.restore}
        accessibleName={historyStrings.formatRestoreLabel(task.title)}
        onPress={() => restoreWithToast(runtime, task)}
      />
    </Card>
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const taskIds = useRecords((state) =>
    listDeletedTasks(state.tasks.values()).map((task) => task.id),
  );
  return (
    <Screen title={historyStrings.deleted} subtitle={historyStrings.deletedSubtitle}>
      <TaskFlatList
        items={taskIds}
        emptyMessage={historyStrings.deletedEmpty}
        renderTask={(taskId) => <DeletedTaskRow taskId={taskId} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text, the pill moves below the title.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
