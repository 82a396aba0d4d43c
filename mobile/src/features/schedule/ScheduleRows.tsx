import {
  changeDueDate,
  changeDueTime,
  type Schedule,
} from '@dayfern/core/logic/tasks/rescheduleTask';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useDateFormatter, useToday } from '../../store/hooks';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { describeRepeat } from '../../strings/repeat';
import { scheduleStrings } from '../../strings/task';
import { FormRow } from '../../ui/FormCard';
import { chooseRepeat } from './chooseRepeat';
import { chooseDay, chooseTime } from './dayAndTimeMenus';

export type ScheduleRowProps = { schedule: Schedule; onChange: (schedule: Schedule) => void };

export function DayRow({ schedule, onChange }: ScheduleRowProps): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();

  async function editDay(): Promise<void> {
    const dueDate = await chooseDay(runtime, schedule.dueDate);
    if (dueDate !== undefined) onChange(changeDueDate(schedule, dueDate));
  }

  const value = schedule.dueDate ? dates.formatRelativeDay(schedule.dueDate) : commonStrings.none;
  return <FormRow icon={Calendar} label={scheduleStrings.day} value={value} onPress={editDay} />;
}

export function TimeRow({ schedule, onChange }: ScheduleRowProps): ReactNode {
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

export function RepeatRow({ schedule, onChange }: ScheduleRowProps): ReactNode {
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
