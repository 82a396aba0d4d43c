import type { Task } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { shiftDay, toLocalDate } from '../days';
import { listDoneTasks } from '../tasks/views';
import { EVENING_END_TIME, type ReviewPeriod } from './reviewPeriods';

const MOVE_PROMPT_THRESHOLD = 4;

/** A review's day runs from 05:00 to 05:00, so each instant is in one period. `end` is exclusive. */
function getPeriodBounds(period: ReviewPeriod): { start: Timestamp; end: Timestamp } {
  return {
    start: toLocalDate(period.periodStart, EVENING_END_TIME).getTime(),
    end: toLocalDate(shiftDay(period.periodEnd, 1), EVENING_END_TIME).getTime(),
  };
}

function isDueByPeriodEnd({ dueDate }: Task, { periodEnd }: ReviewPeriod): boolean {
  return dueDate !== null && dueDate <= periodEnd;
}

/** In order of completion. */
export function listCompletedTasks(tasks: readonly Task[], period: ReviewPeriod): Task[] {
  const { start, end } = getPeriodBounds(period);
  const tasksInPeriod = tasks.filter(
    ({ completedAt }) => completedAt !== null && completedAt >= start && completedAt < end,
  );
  return listDoneTasks(tasksInPeriod).reverse();
}

/** Tasks now undated or due after the period, moved during it or, later, from one of its days. */
export function listMovedTasks(openTasks: readonly Task[], period: ReviewPeriod): Task[] {
  const { start, end } = getPeriodBounds(period);
  return openTasks.filter((task) => {
    const { movedAt, movedFrom } = task;
    if (movedAt === null || movedFrom === null || isDueByPeriodEnd(task, period)) return false;
    return movedAt >= start && (movedAt < end || movedFrom <= period.periodEnd);
  });
}

export function listUnfinishedTasks(openTasks: readonly Task[], period: ReviewPeriod): Task[] {
  return openTasks.filter((task) => isDueByPeriodEnd(task, period));
}

/** Whether the evening review should ask what to do with a task that keeps being moved. */
export function needsMovePrompt({ moveCount, movePromptAnswered, dueDate }: Task): boolean {
  return moveCount >= MOVE_PROMPT_THRESHOLD && !movePromptAnswered && dueDate !== null;
}
