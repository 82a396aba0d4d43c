import { joinWallClock } from '@dayfern/core/logic/days';
import {
  changeDueDate,
  changeDueTime,
  type Schedule,
} from '@dayfern/core/logic/tasks/rescheduleTask';
import type { TaskDraft } from '@dayfern/core/logic/tasks/taskDraft';
import { findTaskList } from '@dayfern/core/logic/tasks/views';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useClock, useDateFormatter, useRecords, useToday } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { describeRepeat } from '../../strings/repeat';
import { scheduleStrings } from '../../strings/task';
import { FormCard, FormRow } from '../../ui/FormCard';
import { useNotificationPermission } from '../reminders/useNotificationPermission';
import { chooseList } from '../schedule/chooseList';
import { chooseReminder } from '../schedule/chooseReminder';
import { chooseRepeat } from '../schedule/chooseRepeat';
import { chooseDay, chooseTime } from '../schedule/dayAndTimeMenus';

type RowProps = { schedule: Schedule; onChange: (schedule: Schedule) => void };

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

function DayRow({ schedule, onChange }: RowProps): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();

  async function editDay(): Promise<void> {
    const dueDate = await chooseDay(runtime, schedule.dueDate);
    if (dueDate !== undefined) onChange(changeDueDate(schedule, dueDate));
  }

  const value = schedule.dueDate ? dates.formatRelativeDay(schedule.dueDate) : commonStrings.none;
  return <FormRow icon={Calendar} label={scheduleStrings.day} value={value} onPress={editDay} />;
}

function TimeRow({ schedule, onChange }: RowProps): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const today = useToday();

  async function editTime(): Promise<void> {
    const dueTime = await chooseTime(runtime, schedule.dueTime);
    if (dueTime !== undefined) onChange(changeDueTime(schedule, dueTime, today));
  }

  const value = schedule.dueTime ? dates.formatTime(schedule.dueTime) : commonStrings.none;
  return <FormRow icon={Clock} label={scheduleStrings.time} value={value} onPress={editTime} />;
}

function ReminderRow({ schedule, onChange }: RowProps): ReactNode {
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

function RepeatRow({ schedule, onChange }: RowProps): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const today = useToday();

  async function editRepeat(): Promise<void> {
    const dueDate = schedule.dueDate ?? today;
    const repeat = await chooseRepeat(runtime, schedule.repeat, dueDate);
    if (repeat !== undefined)
      onChange(repeat ? { ...schedule, dueDate, repeat } : { ...schedule, repeat });
  }

  const value = schedule.repeat ? describeRepeat(schedule.repeat, dates) : scheduleStrings.never;
  return (
    <FormRow icon={Repeat} label={scheduleStrings.repeat} value={value} onPress={editRepeat} />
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
