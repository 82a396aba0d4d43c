import type { ReactNode } from 'react';
import { FreshStartCard } from '../freshStart/FreshStartCard';
import { ReminderPermissionCard } from '../reminders/ReminderPermissionCard';
import { ReviewOfferCard } from '../review/ReviewOfferCard';

/** Today shows one offer at a time, the most time-sensitive first. */
export function OfferCard(): ReactNode {
  return <ReminderPermissionCard fallback={<ReviewOfferCard fallback={<FreshStartCard />} />} />;
}
