import { hasPlus, type AccountStatus } from '../../domain/account';
import type { Review, ReviewKind } from '../../domain/review';
import type { CompanionSettings, Tone } from '../../domain/settings';
import type { Task } from '../../domain/task';
import type { DayString, Timestamp, TimeString } from '../../domain/time';
import type { Nudge } from '../../ports/notificationServices';
import { joinWallClock, shiftDay, shiftWallClock, splitWallClock, toDayString } from '../days';
import { isQuietTime } from '../quietTime';
import { NUDGE_DAY_COUNT } from '../reminders/notificationLimits';
import { resolveWallClock } from '../reminders/resolveWallClock';
import { createReviewPeriod, getDueWeeklyPeriod, getReviewId } from '../reviews/reviewPeriods';
import { listTasksForDay } from '../tasks/views';

const MORNING_TIME: TimeString = '08:00';
const EARLIEST_EVENING_TIME: TimeString = '20:00';
const LATEST_EVENING_TIME: TimeString = '23:00';
const TIMED_TASK_MINUTES = 60;

export type NudgeTexts = {
  title: string;
  tones: Record<Tone, Record<ReviewKind, string> & { formatMorning(firstTitle: string): string }>;
};

type NudgeInput = {
  openTasks: readonly Task[];
  hasTasksDoneToday: boolean;
  reviews: ReadonlyMap<string, Review>;
  settings: CompanionSettings;
  account: AccountStatus;
  now: Timestamp;
  texts: NudgeTexts;
};

type NudgeDraft = Pick<Nudge, 'id' | 'body' | 'review'> & { time: TimeString };

/** Waits for the day's last timed task to end, so that Lisa does not review a day still under way. */
function getEveningTime(day: DayString, dayTasks: readonly Task[]): TimeString {
  let wallClock = joinWallClock(day, EARLIEST_EVENING_TIME);
  for (const { dueDate, dueTime } of dayTasks) {
    if (dueDate !== day || dueTime === null) continue;
    const taskEnd = shiftWallClock(joinWallClock(day, dueTime), TIMED_TASK_MINUTES);
    if (taskEnd > wallClock) wallClock = taskEnd;
  }
  const isTooLate = wallClock > joinWallClock(day, LATEST_EVENING_TIME);
  return isTooLate ? LATEST_EVENING_TIME : splitWallClock(wallClock).time;
}

function draftMorningNudge(
  day: DayString,
  [firstTask]: readonly Task[],
  { settings, texts }: NudgeInput,
): NudgeDraft | null {
  if (!firstTask || settings.morningCardDismissedOn === day) return null;
  return {
    id: `nudge-morning-${day}`,
    time: MORNING_TIME,
    body: texts.tones[settings.tone].formatMorning(firstTask.title),
    review: null,
  };
}

function draftEveningNudge(
  day: DayString,
  dayTasks: readonly Task[],
  { hasTasksDoneToday, reviews, settings, account, now, texts }: NudgeInput,
): NudgeDraft | null {
  const hasTasksToReview = dayTasks.length > 0 || (hasTasksDoneToday && day === toDayString(now));
  const weeklyPeriod = getDueWeeklyPeriod(day);
  const offersWeeklyReview = weeklyPeriod.periodEnd === day && hasPlus(account, now);
  const period = offersWeeklyReview ? weeklyPeriod : createReviewPeriod('evening', day);
  if (!hasTasksToReview || reviews.has(getReviewId(period))) return null;
  return {
    id: `nudge-evening-${day}`,
    time: getEveningTime(day, dayTasks),
    body: texts.tones[settings.tone][period.kind],
    review: { kind: period.kind, periodStart: period.periodStart },
  };
}

function planNudgesForDay(day: DayString, input: NudgeInput): Nudge[] {
  const dayTasks = listTasksForDay(input.openTasks, day, day);
  return [draftMorningNudge(day, dayTasks, input), draftEveningNudge(day, dayTasks, input)]
    .filter((draft) => draft !== null)
    .filter(({ time }) => !isQuietTime(time, input.settings))
    .map(({ time, ...fields }) => ({
      ...fields,
      kind: 'nudge',
      title: input.texts.title,
      fireAt: resolveWallClock(joinWallClock(day, time)),
      keepsLocalTime: true,
    }));
}

/** The nudges that should be pending at `now`. One that falls in quiet time is dropped. */
export function planNudges(input: NudgeInput): Nudge[] {
  if (!input.settings.proactiveOn) return [];
  const today = toDayString(input.now);
  return Array.from({ length: NUDGE_DAY_COUNT }, (_, dayOffset) => shiftDay(today, dayOffset))
    .flatMap((day) => planNudgesForDay(day, input))
    .filter((nudge) => nudge.fireAt > input.now);
}
