import { listOfferablePeriods } from '@dayfern/core/logic/reviews/reviewOffers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useClock, useRecords, useSettings } from '../../store/hooks';
import { useHasPlus } from '../../store/plus/useHasPlus';
import {
  getSeenReviews,
  markReviewSeen,
  selectOfferedPeriod,
} from '../../store/review/reviewOffers';
import { useRuntime } from '../../store/runtime';
import { reviewOfferStrings, reviewStrings } from '../../strings/review';
import { DismissibleCard } from '../../ui/DismissibleCard';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { openReview } from './openReview';

export function ReviewOfferCard({ fallback }: { fallback: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const settings = useSettings();
  const isPlus = useHasPlus();
  const { today, time } = useClock((clock) => clock);
  const { value: seenReviews, isLoaded } = useStore(getSeenReviews(runtime).state);
  const periods = listOfferablePeriods({ today, time, settings, isPlus, seenReviews });
  const period = useRecords((state) => selectOfferedPeriod(state, periods));
  if (!isLoaded || !period) return fallback;

  return (
    <DismissibleCard
      title={reviewStrings.titles[period.kind]}
      dismissLabel={reviewOfferStrings.dismiss}
      onDismiss={() => markReviewSeen(runtime, period)}
      actions={
        <Pill
          isFilled
          icon={NotebookPen}
          label={reviewOfferStrings.open}
          onPress={() => openReview(period)}
        />
      }
    >
      <Text>{reviewOfferStrings.tones[settings.tone][period.kind]}</Text>
    </DismissibleCard>
  );
}
