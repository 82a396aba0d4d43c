import type { TaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { taskDetailStrings, taskStrings } from '../../strings/task';
import { Button } from '../../ui/Button';
import { PillRadioGroup } from '../../ui/Pill';
import { SectionHeader } from '../../ui/SectionHeader';
import { ScheduleCard } from './ScheduleCard';
import { StepsSection } from './StepsSection';

const PRIORITY_OPTIONS = [
  { value: 'none', label: taskStrings.priorities.none },
  { value: 'low', label: taskStrings.priorities.low },
  { value: 'high', label: taskStrings.priorities.high, icon: Flag },
];

type Props = {
  control: Control<TaskDraft>;
  isOpen: boolean;
  onSkip: () => void;
  onDelete: () => void;
};

/** Everything in Task detail below the title and the notes. */
export function TaskOptions({ control, isOpen, onSkip, onDelete }: Props): ReactNode {
  const { repeat } = useWatch({ control, name: 'schedule' });
  const priorityField = useController({ control, name: 'priority' }).field;
  return (
    <>
      <ScheduleCard control={control} />
      <SectionHeader title={taskDetailStrings.priority} />
      <PillRadioGroup
        label={taskDetailStrings.priority}
        options={PRIORITY_OPTIONS}
        value={priorityField.value}
        onChange={priorityField.onChange}
      />
      <StepsSection control={control} />
      {repeat && isOpen && (
        <Button variant="text" label={taskDetailStrings.skip} onPress={onSkip} />
      )}
      <Button variant="destructive" label={taskDetailStrings.deleteTask} onPress={onDelete} />
    </>
  );
}
