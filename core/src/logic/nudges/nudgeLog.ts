import { DAY_MS, type Timestamp } from '../../domain/time';
import type { Nudge } from '../../ports/notificationServices';

const RETENTION_MS = 2 * DAY_MS;

/** The nudges that were last planned. An entry whose `fireAt` has passed counts as sent. */
export type NudgeLog = Pick<Nudge, 'id' | 'fireAt'>[];

/**
 * A new timed task or a change of zone can move a nudge that was already sent back into the future.
 * Omitting those keeps the limit of two a day.
 */
export function omitSentNudges(
  planned: readonly Nudge[],
  log: NudgeLog,
  now: Timestamp,
): { nudges: Nudge[]; nextLog: NudgeLog } {
  const sentEntries = log.filter(({ fireAt }) => fireAt <= now && fireAt > now - RETENTION_MS);
  const nudges = planned.filter((nudge) => !sentEntries.some(({ id }) => id === nudge.id));
  return { nudges, nextLog: [...sentEntries, ...nudges.map(({ id, fireAt }) => ({ id, fireAt }))] };
}
