import type { Task } from '@dayfern/core/domain/task';
import { skipOccurrence } from '@dayfern/core/logic/repeats/series';
import {
  applyTaskDraft,
  createTaskDraft,
  type TaskDraft,
} from '@dayfern/core/logic/tasks/taskDraft';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useToday } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { editTasks, findTask } from '../../store/tasks/taskActions';
import { commonStrings } from '../../strings/common';
import { taskDetailStrings } from '../../strings/task';
import { Card } from '../../ui/Card';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { spacing, typography } from '../../ui/theme';
import { showUndoToast } from '../../ui/toast/toastStore';
import { useTextFieldProps } from '../../ui/useTextFieldProps';
import { WrappingTextField } from '../../ui/WrappingTextField';
import { deleteTaskWithUndo, describeTaskLocation, showToastIfMoved } from '../task/taskFeedback';
import { taskDraftSchema } from './taskDraftSchema';
import { TaskOptions } from './TaskOptions';

export function TaskForm({ task }: { task: Task }): ReactNode {
  const runtime = useRuntime();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const [initialDraft] = useState(() => createTaskDraft(task));
  const { control, handleSubmit, formState } = useForm<TaskDraft>({
    defaultValues: initialDraft,
    resolver: valibotResolver(taskDraftSchema),
    mode: 'onChange',
  });
  const titleField = useTextFieldProps(control, 'title');
  const notesField = useTextFieldProps(control, 'notes');
  const cancelEditing = useGuardedClose(formState.isDirty);

  function saveTask(draft: TaskDraft): void {
    editTasks(runtime, [task.id], (current, now) =>
      applyTaskDraft(current, initialDraft, draft, now),
    );
    showToastIfMoved(runtime, task);
    closeSheet();
  }

  function saveAndSkip(draft: TaskDraft): void {
    saveTask(draft);
    const undo = editTasks(runtime, [task.id], (current) => skipOccurrence(current, today));
    const nextDayName = describeTaskLocation(runtime, findTask(runtime, task.id) ?? task);
    showUndoToast(taskDetailStrings.formatSkipped(nextDayName), undo);
  }

  function deleteAndClose(): void {
    deleteTaskWithUndo(runtime, task.id);
    closeSheet();
  }

  return (
    <Sheet
      title={taskDetailStrings.title}
      onCancel={cancelEditing}
      action={{ label: commonStrings.save, onPress: handleSubmit(saveTask) }}
    >
      <Card style={styles.textCard}>
        <WrappingTextField
          {...titleField}
          label={taskDetailStrings.titleField}
          style={styles.title}
        />
        <TextField
          {...notesField}
          variant="bare"
          multiline
          scrollEnabled={false}
          label={taskDetailStrings.notesField}
          style={styles.notes}
        />
      </Card>
      <TaskOptions
        control={control}
        isOpen={task.status === 'open'}
        onSkip={handleSubmit(saveAndSkip)}
        onDelete={deleteAndClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  textCard: { paddingVertical: spacing.xxs },
  title: { fontWeight: typography.task.fontWeight, paddingBottom: spacing.sm },
  notes: { fontSize: typography.body.fontSize, paddingTop: 0, textAlignVertical: 'top' },
});
