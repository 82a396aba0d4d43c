import type { DayString, TimeString } from '@dayfern/core/domain/time';
import { listWeekDays, toDayString, toLocalDate, toTimeString } from '@dayfern/core/logic/days';
import { getRuntimeDateFormatter } from '../../store/dateFormatter';
import type { Runtime } from '../../store/runtime';
import { findTask } from '../../store/tasks/taskActions';
import { scheduleStrings, taskStrings } from '../../strings/task';
import { chooseOption, type Option } from '../../ui/sheet/chooseOption';
import { moveTaskWithUndo } from '../task/taskFeedback';

const OPEN_PICKER = 'openPicker';

const DEFAULT_TIME = '09:00';
// A day without a daylight saving transition, so that the picker can represent every time.
const TIME_PICKER_DAY = '2024-01-15';

function listWeekOptions(runtime: Runtime): Option<DayString>[] {
  const dates = getRuntimeDateFormatter(runtime);
  return listWeekDays(runtime.clock.state.getState().today).map((day) => ({
    result: day,
    label: dates.formatRelativeDay(day),
    value: dates.formatDay(day, 'dayAndMonth'),
  }));
}

export async function pickDay(
  runtime: Runtime,
  initialDay: DayString | null,
): Promise<DayString | undefined> {
  const initialValue = toLocalDate(initialDay ?? runtime.clock.state.getState().today);
  const date = await runtime.services.pickDateTime({
    mode: 'date',
    title: scheduleStrings.day,
    initialValue,
  });
  return date && toDayString(date);
}

export async function pickTime(
  runtime: Runtime,
  title: string,
  initialTime: TimeString | null,
): Promise<TimeString | undefined> {
  const initialValue = toLocalDate(TIME_PICKER_DAY, initialTime ?? DEFAULT_TIME);
  const date = await runtime.services.pickDateTime({ mode: 'time', title, initialValue });
  return date && toTimeString(date);
}

/** Resolves with null for "No day" and undefined on cancel. */
export async function chooseDay(
  runtime: Runtime,
  currentDay: DayString | null,
): Promise<DayString | null | undefined> {
  const choice = await chooseOption<DayString | null>({
    title: scheduleStrings.day,
    selected: currentDay,
    options: [
      ...listWeekOptions(runtime),
      { result: OPEN_PICKER, label: scheduleStrings.chooseDate },
      { result: null, label: scheduleStrings.noDay },
    ],
  });
  return choice === OPEN_PICKER ? pickDay(runtime, currentDay) : choice;
}

/** Resolves with null for "No time" and undefined on cancel. */
export async function chooseTime(
  runtime: Runtime,
  currentTime: TimeString | null,
): Promise<TimeString | null | undefined> {
  if (currentTime !== null) {
    const choice = await chooseOption({
      title: scheduleStrings.time,
      options: [
        { result: OPEN_PICKER, label: scheduleStrings.chooseTime },
        { result: null, label: scheduleStrings.noTime },
      ],
    });
    if (choice !== OPEN_PICKER) return choice;
  }
  return pickTime(runtime, scheduleStrings.time, currentTime);
}

export async function openMoveToDayMenu(runtime: Runtime, taskId: string): Promise<void> {
  const selected = findTask(runtime, taskId)?.dueDate ?? undefined;
  const day = await chooseOption({
    title: taskStrings.moveToDay,
    options: listWeekOptions(runtime),
    selected,
  });
  if (day !== undefined && day !== selected) moveTaskWithUndo(runtime, taskId, day);
}
