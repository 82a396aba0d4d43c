import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ListRenderItemInfo,
} from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { INITIAL_ROW_COUNT, taskListStyles } from './taskListLayout';
import { TaskRow } from './TaskRow';

/** A task id, or another element between the rows, such as a section header. */
export type TaskListItem = string | { key: string; element: ReactElement };

type Props = Omit<FlatListProps<TaskListItem>, 'data' | 'renderItem'> & {
  items: readonly TaskListItem[];
  emptyMessage?: string;
  /** With a stable function, a change of `items` renders only the cells that it moves. */
  renderTask?: (taskId: string, index: number) => ReactElement;
  ref?: Ref<FlatList<TaskListItem>>;
};

function getItemKey(item: TaskListItem): string {
  return typeof item === 'string' ? item : item.key;
}

function renderTaskRow(taskId: string): ReactElement {
  return <TaskRow taskId={taskId} />;
}

export function TaskListCell({
  style,
  onLayout,
  children,
}: CellRendererProps<TaskListItem>): ReactNode {
  return (
    <View collapsable={false} onLayout={onLayout} style={[taskListStyles.item, style]}>
      {children}
    </View>
  );
}

export function TaskFlatList({
  items,
  emptyMessage,
  renderTask = renderTaskRow,
  ...props
}: Props): ReactNode {
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<TaskListItem>) =>
      typeof item === 'string' ? renderTask(item, index) : item.element,
    [renderTask],
  );
  return (
    <FlatList
      strictMode
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      CellRendererComponent={TaskListCell}
      ListEmptyComponent={emptyMessage === undefined ? null : <EmptyState message={emptyMessage} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={taskListStyles.content}
      {...props}
    />
  );
}
