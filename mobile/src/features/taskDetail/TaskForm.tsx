import type { Task } from '@dayfern/core/domain/task';
import { skipOccurrence } from '@dayfern/core/logic/repeats/series';
import {
  applyTaskDraft,
  createTaskDraft,
  type TaskDraft,
} from '@dayfern/core/logic/tasks/taskDraft';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useToday } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { editTasks, findTask } from '../../store/tasks/taskActions';
import { commonStrings } from '../../strings/common';
import { taskDetailStrings, taskStrings } from '../../strings/task';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PillRadioGroup } from '../../ui/Pill';
import { SectionHeader } from '../../ui/SectionHeader';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { spacing, typography } from '../../ui/theme';
import { showUndoToast } from '../../ui/toast/toastStore';
import { useTextFieldProps } from '../../ui/useTextFieldProps';
import { WrappingTextField } from '../../ui/WrappingTextField';
import { deleteTaskWithUndo, describeTaskLocation, showToastIfMoved } from '../task/taskFeedback';
import { ScheduleCard } from './ScheduleCard';
import { StepsSection } from './StepsSection';
import { taskDraftSchema } from './taskDraftSchema';

const PRIORITY_OPTIONS = [
  { value: 'none', label: taskStrings.priorities.none },
  { value: 'low', label: taskStrings.priorities.low },
  { value: 'high', label: taskStrings.priorities.high, icon: Flag },
];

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
  const { repeat } = useWatch({ control, name: 'schedule' });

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
      <ScheduleCard control={control} />
      <SectionHeader title={taskDetailStrings.priority} />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <PillRadioGroup
            label={taskDetailStrings.priority}
            options={PRIORITY_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <StepsSection control={control} />
      {repeat && task.status === 'open' && (
        <Button variant="text" label={taskDetailStrings.skip} onPress={handleSubmit(saveAndSkip)} />
      )}
      <Button variant="destructive" label={taskDetailStrings.deleteTask} onPress={deleteAndClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  textCard: { paddingVertical: spacing.xxs },
  title: { fontWeight: typography.task.fontWeight, paddingBottom: spacing.sm },
  notes: { fontSize: typography.body.fontSize, paddingTop: 0, textAlignVertical: 'top' },
});
