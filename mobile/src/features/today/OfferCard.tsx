import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CaptureJobsCard } from '../capture/CaptureJobsCard';
import { FreshStartCard } from '../freshStart/FreshStartCard';
import { ReminderPermissionCard } from '../reminders/ReminderPermissionCard';
import { ReviewOfferCard } from '../review/ReviewOfferCard';

/** In a shorter window, the greeting and two cards would push the first task off the screen. */
const MIN_HEIGHT_FOR_TWO_CARDS = 640;

/** The waiting captures, and one offer at a time, the most time-sensitive first. */
export function OfferCard(): ReactNode {
  const { height } = useWindowDimensions();
  const offer = (
    <ReminderPermissionCard fallback={<ReviewOfferCard fallback={<FreshStartCard />} />} />
  );
  if (height < MIN_HEIGHT_FOR_TWO_CARDS) return <CaptureJobsCard fallback={offer} />;
  return (
    <>
      <CaptureJobsCard fallback={null} />
      {offer}
    </>
  );
}
