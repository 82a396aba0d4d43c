import type { ReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { navigationRef } from '../routes';

export function openReview({ kind, periodStart }: ReviewPeriod): void {
  navigationRef.navigate('Review', { kind, periodStart });
}
