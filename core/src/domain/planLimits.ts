import { hasPlus, type AccountStatus } from './account';
import type { DayString, Timestamp } from './time';

export const AI_FEATURES = [
  'voice',
  'image',
  'order',
  'chat',
  'eveningReview',
  'weeklyReview',
] as const;
export type AiFeature = (typeof AI_FEATURES)[number];

type PlanLimits = {
  /** Uses per local day. 0 means that the plan excludes the feature. */
  dailyUses: Record<AiFeature, number>;
  recordingSeconds: number;
};

export const FREE_LIMITS: PlanLimits = {
  dailyUses: { voice: 3, image: 0, order: 3, chat: 10, eveningReview: 1, weeklyReview: 0 },
  recordingSeconds: 60,
};

export const PLUS_LIMITS: PlanLimits = {
  dailyUses: { voice: 100, image: 100, order: 100, chat: 500, eveningReview: 20, weeklyReview: 20 },
  recordingSeconds: 300,
};

export function getPlanLimits(status: AccountStatus, now: Timestamp): PlanLimits {
  return hasPlus(status, now) ? PLUS_LIMITS : FREE_LIMITS;
}

/** The usage day only moves forward: a `today` before `aiUsage.date` does not reset the counts. */
export function countRemainingUses(
  status: AccountStatus,
  feature: AiFeature,
  today: DayString,
  now: Timestamp,
): number {
  const useCount = today > status.aiUsage.date ? 0 : status.aiUsage[`${feature}Count`];
  return Math.max(0, getPlanLimits(status, now).dailyUses[feature] - useCount);
}
