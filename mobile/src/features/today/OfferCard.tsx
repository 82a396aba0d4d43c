import type { ReactNode } from 'react';
import { CaptureJobsCard } from '../capture/CaptureJobsCard';
import { FreshStartCard } from '../freshStart/FreshStartCard';
import { ReminderPermissionCard } from '../reminders/ReminderPermissionCard';
import { ReviewOfferCard } from '../review/ReviewOfferCard';

/** One card at a time, the most time-sensitive first, so that a small screen still shows a task. */
export function OfferCard(): ReactNode {
  return (
    <CaptureJobsCard
      fallback={
        <ReminderPermissionCard fallback={<ReviewOfferCard fallback={<FreshStartCard />} />} />
      }
    />
  );
}
