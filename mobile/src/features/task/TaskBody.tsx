import type { Task } from '@dayfern/core/domain/task';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { loadDeferredModules } from '../deferred';
import { TaskAttributes, useTaskAttributes, type ImpliedAttribute } from './TaskAttributes';
import { deleteTaskWithUndo } from './taskFeedback';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: commonStrings.delete }];
const COMPACT_LINE_COUNT = 4;

type Props = {
  task: Task;
  implied?: ImpliedAttribute;
  /** For a narrow column: smaller and truncated text. */
  isCompact?: boolean;
};

/** The title and attributes of a task. Pressing it opens Task detail. */
export const TaskBody = memo(function TaskBody({ task, implied, isCompact }: Props): ReactNode {
  const runtime = useRuntime();
  const attributes = useTaskAttributes(task, implied);

  return (
    <Touchable
      onPress={async () => (await loadDeferredModules()).openTaskDetail(task.id)}
      label={[task.title, ...attributes.map((attribute) => attribute.text)].join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'delete') deleteTaskWithUndo(runtime, task.id);
      }}
      style={styles.body}
    >
      <Text
        variant={isCompact ? 'body' : 'task'}
        numberOfLines={isCompact ? COMPACT_LINE_COUNT : undefined}
        color={task.status === 'open' ? 'ink' : 'muted'}
      >
        {task.title}
      </Text>
      <TaskAttributes attributes={attributes} isCompact={isCompact} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: sizes.control,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
});
