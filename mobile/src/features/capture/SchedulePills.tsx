import type { Candidate } from '@dayfern/core/domain/candidate';
import {
  changeDueDate,
  changeDueTime,
  type Schedule,
} from '@dayfern/core/logic/tasks/rescheduleTask';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import List from 'lucide-react-native/icons/list';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useDateFormatter, useToday } from '../../store/hooks';
import { useRuntime, type Runtime } from '../../store/runtime';
import { captureJobStrings } from '../../strings/capture';
import { describeRepeat } from '../../strings/repeat';
import { scheduleStrings } from '../../strings/task';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Pill, PillRow } from '../../ui/Pill';
import { chooseRepeat } from '../schedule/chooseRepeat';
import { chooseDay, chooseTime } from '../schedule/dayAndTimeMenus';
import { describeTaskLocation } from '../task/taskFeedback';

type FieldPillProps = { field: string; label: string; icon: IconComponent; onPress: () => void };

function FieldPill({ field, ...pillProps }: FieldPillProps): ReactNode {
  const accessibleName = captureJobStrings.formatPillLabel(field, pillProps.label);
  return <Pill {...pillProps} accessibleName={accessibleName} />;
}

type EditorProps = { candidate: Candidate; onChange: (changes: Partial<Candidate>) => void };

async function editRepeat(runtime: Runtime, { candidate, onChange }: EditorProps): Promise<void> {
  const dueDate = candidate.dueDate ?? runtime.clock.state.getState().today;
  const repeat = await chooseRepeat(runtime, candidate.repeat, dueDate);
  if (repeat !== undefined) onChange(repeat ? { repeat, dueDate } : { repeat });
}

/** Not a pill, because a third pill would wrap on most phones. */
export function AddRepeatButton(props: EditorProps): ReactNode {
  const runtime = useRuntime();
  return (
    <IconButton
      label={scheduleStrings.repeat}
      icon={Repeat}
      onPress={() => editRepeat(runtime, props)}
    />
  );
}

export function SchedulePills({
  candidate,
  listId,
  onChange,
}: EditorProps & { listId: string | null }): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const today = useToday();
  const { dueDate, dueTime, repeat } = candidate;
  const schedule = { dueDate, dueTime, repeat, reminderAt: null };
  const undatedIcon = listId === null ? Inbox : List;

  function changeSchedule({ reminderAt, ...changes }: Schedule): void {
    onChange(changes);
  }

  async function editDay(): Promise<void> {
    const choice = await chooseDay(runtime, dueDate);
    if (choice !== undefined) changeSchedule(changeDueDate(schedule, choice));
  }

  async function editTime(): Promise<void> {
    const choice = await chooseTime(runtime, dueTime);
    if (choice !== undefined) changeSchedule(changeDueTime(schedule, choice, today));
  }

  return (
    <PillRow>
      <FieldPill
        field={scheduleStrings.day}
        label={describeTaskLocation(runtime, { dueDate, listId })}
        icon={dueDate ? Calendar : undatedIcon}
        onPress={editDay}
      />
      <FieldPill
        field={scheduleStrings.time}
        label={dueTime ? dates.formatTime(dueTime) : captureJobStrings.addTime}
        icon={Clock}
        onPress={editTime}
      />
      {repeat && (
        <FieldPill
          field={scheduleStrings.repeat}
          label={describeRepeat(repeat, dates)}
          icon={Repeat}
          onPress={() => editRepeat(runtime, { candidate, onChange })}
        />
      )}
    </PillRow>
  );
}
