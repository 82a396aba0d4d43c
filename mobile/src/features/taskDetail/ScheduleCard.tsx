import { joinWallClock } from '@dayfern/core/logic/days';
import type { TaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import { findTaskList } from '@dayfern/core/logic/tasks/views';
import Bell from 'lucide-react-native/icons/bell';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useClock, useDateFormatter, useRecords } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { scheduleStrings } from '../../strings/task';
import { FormCard, FormRow } from '../../ui/FormCard';
import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { chooseList } from '../schedule/chooseList';
import { chooseReminder } from '../schedule/chooseReminder';
import { DayRow, RepeatRow, TimeRow, type ScheduleRowProps } from '../schedule/ScheduleRows';

function ListRow({
  listId,
  onChange,
}: {
  listId: string | null;
  onChange: (listId: string | null) => void;
}): ReactNode {
  const runtime = useRuntime();
  const list = useRecords((state) => findTaskList({ listId }, state.lists));

  async function editList(): Promise<void> {
    const choice = await chooseList(runtime, list?.id ?? null);
    if (choice !== undefined) onChange(choice);
  }

  return (
    <FormRow
      icon={List}
      label={scheduleStrings.list}
      value={list?.name ?? commonStrings.none}
      onPress={editList}
    />
  );
}

function ReminderRow({ schedule, onChange }: ScheduleRowProps): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const now = useClock(({ today, time }) => joinWallClock(today, time));
  const { warning, requestPermission } = useNotificationPermission();

  async function editReminder(): Promise<void> {
    const choice = await chooseReminder(runtime, schedule);
    if (choice === undefined) return;
    onChange({ ...schedule, reminderAt: choice });
    if (choice !== null) await requestPermission();
  }

  const { reminderAt } = schedule;
  const details =
    reminderAt === null
      ? { value: scheduleStrings.reminderOff }
      : {
          value: dates.formatWallClock(reminderAt),
          hint: reminderAt <= now ? scheduleStrings.reminderPassed : undefined,
          warning,
        };
  return (
    <FormRow icon={Bell} label={scheduleStrings.reminder} {...details} onPress={editReminder} />
  );
}

export function ScheduleCard({ control }: { control: Control<TaskDraft> }): ReactNode {
  const { value: listId, onChange: changeListId } = useController({
    control,
    name: 'listId',
  }).field;
  const { value: schedule, onChange } = useController({ control, name: 'schedule' }).field;
  return (
    <FormCard>
      <ListRow listId={listId} onChange={changeListId} />
      <DayRow schedule={schedule} onChange={onChange} />
      <TimeRow schedule={schedule} onChange={onChange} />
      <ReminderRow schedule={schedule} onChange={onChange} />
      <RepeatRow schedule={schedule} onChange={onChange} />
    </FormCard>
  );
}
