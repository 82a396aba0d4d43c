import type { MemoryItem } from '@dayfern/core/domain/memoryItem';
import { toDayString } from '@dayfern/core/logic/days';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../store/hooks';
import { deleteMemoryItem } from '../../store/memory/memoryItems';
import { useRuntime } from '../../store/runtime';
import { memoryStrings } from '../../strings/memory';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { showGroupedUndoToast } from '../../ui/toast/toastStore';
import { TaskAttributes } from '../task/TaskAttributes';

export function MemoryRow({ item }: { item: MemoryItem }): ReactNode {
  const runtime = useRuntime();
  const dayName = useDateFormatter().formatRelativeDay(toDayString(item.createdAt));

  function deleteWithUndo(): void {
    showGroupedUndoToast(
      'deleteMemoryItem',
      memoryStrings.formatDeleted,
      deleteMemoryItem(runtime, item.id),
    );
  }

  return (
    <Card style={styles.row}>
      <View style={styles.texts}>
        <Text variant="lead">{item.text}</Text>
        <TaskAttributes
          attributes={[{ text: memoryStrings.sources[item.source] }, { text: dayName }]}
        />
      </View>
      <IconButton
        icon={Trash}
        label={memoryStrings.formatDeleteLabel(item.text)}
        onPress={deleteWithUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.xs },
  texts: { flex: 1 },
});
