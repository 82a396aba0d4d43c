import type { DayString } from '@dayfern/core/domain/time';
import { getLaterDay } from '@dayfern/core/logic/days';
import { proposeFreshStart } from '@dayfern/core/logic/freshStart/freshStart';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { applyFreshStart } from '../../store/freshStart/freshStartActions';
import { useToday } from '../../store/hooks';
import { selectOpenTasks } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { freshStartStrings } from '../../strings/freshStart';
import { Button } from '../../ui/Button';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { spacing } from '../../ui/theme';
import { showUndoToast } from '../../ui/toast/toastStore';
import { FreshStartRow } from './FreshStartRow';
import { FreshStartSummary } from './FreshStartSummary';

export function FreshStartSheet(): ReactNode {
  const runtime = useRuntime();
  const today = useToday();
  // Not subscribed to the records, so that a sync does not rearrange the rows being read.
  const proposal = useMemo(
    () => proposeFreshStart(selectOpenTasks(runtime.records.state.getState()), today),
    [runtime, today],
  );
  const [editedDueDates, setEditedDueDates] = useState<Record<string, DayString | null>>({});
  const [expandedTaskId, setExpandedTaskId] = useState<string>();
  const closeSheet = useCloseSheet();
  const cancelSheet = useGuardedClose(Object.keys(editedDueDates).length > 0);

  const moves = proposal.map((move) => {
    const dueDate = editedDueDates[move.task.id];
    if (dueDate === undefined) return move;
    // A day that was chosen before midnight can now be in the past.
    return { ...move, dueDate: dueDate && getLaterDay(dueDate, today) };
  });

  function editDueDate(taskId: string, dueDate: DayString | null): void {
    setEditedDueDates({ ...editedDueDates, [taskId]: dueDate });
    setExpandedTaskId(undefined);
  }

  function applyAndClose(): void {
    const undo = applyFreshStart(runtime, moves);
    showUndoToast(freshStartStrings.formatApplied(moves.length), undo);
    closeSheet();
  }

  return (
    <Sheet
      title={freshStartStrings.title}
      isScrollable={false}
      onCancel={cancelSheet}
      footer={<Button label={freshStartStrings.apply} onPress={applyAndClose} />}
    >
      <FlatList
        data={moves}
        keyExtractor={(move) => move.task.id}
        renderItem={({ item: move }) => (
          <FreshStartRow
            move={move}
            isExpanded={move.task.id === expandedTaskId}
            onExpandedChange={(isExpanded) =>
              setExpandedTaskId(isExpanded ? move.task.id : undefined)
            }
            onDueDateChange={(dueDate) => editDueDate(move.task.id, dueDate)}
          />
        )}
        ListHeaderComponent={<FreshStartSummary moves={moves} />}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
