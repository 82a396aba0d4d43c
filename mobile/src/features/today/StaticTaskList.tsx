import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { sizes } from '../../ui/theme';
import { TaskCard } from '../task/TaskCard';
import { INITIAL_ROW_COUNT, taskListStyles } from '../task/taskListLayout';
import type { TodayListProps } from './ReorderableTaskList';

function renderHandleSpacer(): ReactNode {
  return <View style={styles.handleSpacer} />;
}

/** Today's first paint: the top of ReorderableTaskList, without its gesture and animation libraries. */
export const StaticTaskList = memo(function StaticTaskList({
  header,
  items,
  emptyMessage,
}: TodayListProps): ReactNode {
  return (
    <View style={[taskListStyles.content, styles.clipped]}>
      {header}
      {items.length === 0 && <EmptyState message={emptyMessage} />}
      {items.slice(0, INITIAL_ROW_COUNT).map((item, index) => (
        <View key={index} style={taskListStyles.item}>
          {typeof item === 'string' ? (
            <TaskCard taskId={item} implied="day" renderTrailing={renderHandleSpacer} />
          ) : (
            item.element
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  clipped: { flexBasis: 0, overflow: 'hidden' },
  handleSpacer: { width: sizes.touchTarget },
});
