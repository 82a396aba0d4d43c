import type { WallClockString } from '@dayfern/core/domain/time';
import { joinWallClock, shiftWallClock, splitWallClock } from '@dayfern/core/logic/days';
import type { Schedule } from '@dayfern/core/logic/tasks/rescheduleTask';
import { getRuntimeDateFormatter } from '../../store/dateFormatter';
import type { Runtime } from '../../store/runtime';
import { scheduleStrings } from '../../strings/task';
import { chooseOption, type Option } from '../../ui/sheet/chooseOption';
import { pickDay, pickTime } from './dayAndTimeMenus';

const PICK_TIME = 'pickTime';
const PICK_DAY_AND_TIME = 'pickDayAndTime';

function listLeadOptions({ dueDate, dueTime }: Schedule): Option<WallClockString>[] {
  if (dueDate === null || dueTime === null) return [];
  return scheduleStrings.reminderLeads.map(({ label, minuteCount }) => ({
    label,
    result: shiftWallClock(joinWallClock(dueDate, dueTime), -minuteCount),
  }));
}

/** Resolves with null for "Off" and undefined on cancel. */
export async function chooseReminder(
  runtime: Runtime,
  schedule: Schedule,
): Promise<WallClockString | null | undefined> {
  const { dueDate, dueTime, reminderAt } = schedule;
  const { today } = runtime.clock.state.getState();
  const defaultDay = dueDate !== null && dueDate > today ? dueDate : today;

  const choice = await chooseOption<WallClockString | null>({
    title: scheduleStrings.reminder,
    selected: reminderAt,
    options: [
      ...listLeadOptions(schedule),
      {
        result: PICK_TIME,
        label: scheduleStrings.chooseTime,
        value: getRuntimeDateFormatter(runtime).formatRelativeDay(defaultDay),
      },
      { result: PICK_DAY_AND_TIME, label: scheduleStrings.chooseDayAndTime },
      { result: null, label: scheduleStrings.reminderOff },
    ],
  });
  if (choice !== PICK_TIME && choice !== PICK_DAY_AND_TIME) return choice;

  const day = choice === PICK_TIME ? defaultDay : await pickDay(runtime, defaultDay);
  if (day === undefined) return undefined;

  const time = await pickTime(
    runtime,
    scheduleStrings.reminder,
    reminderAt === null ? dueTime : splitWallClock(reminderAt).time,
  );
  return time && joinWallClock(day, time);
}
