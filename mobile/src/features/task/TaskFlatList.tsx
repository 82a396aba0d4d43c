import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { contentColumn, spacing } from '../../ui/theme';
import { TaskRow } from './TaskRow';

/** A task id, or another element between the rows, such as a section header. */
export type TaskListItem = string | { key: string; element: ReactElement };

type Props = Omit<FlatListProps<TaskListItem>, 'data' | 'renderItem'> & {
  items: readonly TaskListItem[];
  emptyMessage?: string;
  renderTask?: (taskId: string, index: number) => ReactNode;
  ref?: Ref<FlatList<TaskListItem>>;
};

export const ROW_GAP = spacing.sm;

function getItemKey(item: TaskListItem): string {
  return typeof item === 'string' ? item : item.key;
}

function renderTaskRow(taskId: string): ReactNode {
  return <TaskRow taskId={taskId} />;
}

export function TaskFlatList({
  items,
  emptyMessage,
  renderTask = renderTaskRow,
  ...props
}: Props): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {typeof item === 'string' ? renderTask(item, index) : item.element}
        </View>
      )}
      ListEmptyComponent={emptyMessage === undefined ? null : <EmptyState message={emptyMessage} />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, paddingTop: spacing.lg },
  item: { paddingBottom: ROW_GAP },
});
