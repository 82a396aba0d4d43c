import type { DayString, TimeString } from '@dayfern/core/domain/time';
import { toDayString, toLocalDate, toTimeString } from '@dayfern/core/logic/days';
import type { Runtime } from '../../store/runtime';
import { findTask } from '../../store/tasks/taskActions';
import { scheduleStrings, taskStrings } from '../../strings/task';
import { chooseOption } from '../../ui/sheet/chooseOption';
import { moveTaskWithUndo } from '../task/taskFeedback';
import { chooseWeekDay } from './chooseWeekDay';

const OPEN_PICKER = 'openPicker';

const DEFAULT_TIME = '09:00';
// A day without a daylight saving transition, so that the picker can represent every time.
const TIME_PICKER_DAY = '2024-01-15';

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
  const choice = await chooseWeekDay({
    title: scheduleStrings.day,
    selected: currentDay,
    otherOptions: [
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
  const day = await chooseWeekDay({
    title: taskStrings.moveToDay,
    selected,
  });
  if (day && day !== selected) moveTaskWithUndo(runtime, taskId, day);
}
