import type { OrderPreviewRow } from '@dayfern/core/logic/order/suggestedOrder';
import { MAX_SHARED_TASK_COUNT } from '@dayfern/core/ports/companion';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { orderStrings } from '../../strings/order';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { TaskAttributes, useTaskAttributes } from '../task/TaskAttributes';

function MoveLabel({ indexChange }: { indexChange: number }): ReactNode {
  const movesUp = indexChange < 0;
  const color = movesUp ? 'accent' : 'muted';
  return (
    <View style={styles.move}>
      <Icon icon={movesUp ? ArrowUp : ArrowDown} color={color} size="smallIcon" />
      <Text variant={movesUp ? 'pill' : 'meta'} color={color}>
        {orderStrings.formatMove(indexChange)}
      </Text>
    </View>
  );
}

function PreviewRow({
  task,
  indexChange,
  position,
}: OrderPreviewRow & { position: number }): ReactNode {
  const attributes = useTaskAttributes(task, 'day');
  return (
    <Card accessible role="listitem" style={styles.row}>
      <Text variant="pill" color="muted" isCentered style={styles.position}>
        {position}
      </Text>
      <View style={styles.texts}>
        <Text variant="task">{task.title}</Text>
        <TaskAttributes attributes={attributes} />
      </View>
      {indexChange !== 0 && <MoveLabel indexChange={indexChange} />}
    </Card>
  );
}

/** Lisa sees at most MAX_SHARED_TASK_COUNT tasks, so later rows are summarized in one line. */
export function OrderPreview({ rows }: { rows: readonly OrderPreviewRow[] }): ReactNode {
  const remainingCount = rows.length - MAX_SHARED_TASK_COUNT;
  return (
    <>
      {/* Focusable, so that a keyboard can scroll rows that hold no control. */}
      <View role="list" tabIndex={0} style={styles.list}>
        {rows.slice(0, MAX_SHARED_TASK_COUNT).map((row, index) => (
          <PreviewRow key={row.task.id} {...row} position={index + 1} />
        ))}
      </View>
      {remainingCount > 0 && (
        <Text variant="meta" color="muted" isCentered>
          {orderStrings.formatRemaining(remainingCount)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  position: { minWidth: sizes.icon },
  texts: { flex: 1 },
  move: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
