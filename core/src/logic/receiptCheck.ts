import { DAY_MS, type Timestamp } from '../domain/time';

/** A current or former subscriber presents the receipt again daily, and once at expiry. */
export function isReceiptCheckDue(
  plusExpiresAt: Timestamp | null,
  checkedAt: Timestamp | null,
  now: Timestamp,
): boolean {
  if (plusExpiresAt === null) return false;
  if (checkedAt === null) return true;

  const hasExpiredSinceCheck = checkedAt < plusExpiresAt && plusExpiresAt <= now;
  // The absolute difference covers a device clock that was set back.
  return hasExpiredSinceCheck || Math.abs(now - checkedAt) >= DAY_MS;
}
