import type { DayString, Timestamp } from './time';

/** Uses of each AI feature on one local day. Only the server changes these counts. */
export type AiUsage = {
  date: DayString;
  voiceCount: number;
  imageCount: number;
  orderCount: number;
  chatCount: number;
  eveningReviewCount: number;
  weeklyReviewCount: number;
};

/** The part of the server-written `users/{uid}` document that the app caches. */
export type AccountStatus = {
  /** Set only after the address is verified; null for a guest. */
  email: string | null;
  plusActive: boolean;
  plusExpiresAt: Timestamp | null;
  aiUsage: AiUsage;
};

export const GUEST_ACCOUNT_STATUS: AccountStatus = {
  email: null,
  plusActive: false,
  plusExpiresAt: null,
  aiUsage: {
    date: '1970-01-01',
    voiceCount: 0,
    imageCount: 0,
    orderCount: 0,
    chatCount: 0,
    eveningReviewCount: 0,
    weeklyReviewCount: 0,
  },
};

export function hasPlus(
  status: Pick<AccountStatus, 'plusActive' | 'plusExpiresAt'>,
  now: Timestamp,
): boolean {
  return status.plusActive && status.plusExpiresAt !== null && status.plusExpiresAt > now;
}
