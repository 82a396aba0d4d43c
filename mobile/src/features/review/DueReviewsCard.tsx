import {
  EVENING_START_TIME,
  findDueEveningPeriod,
  getDueWeeklyPeriod,
} from '@dayfern/core/logic/reviews/reviewPeriods';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { readAllowance } from '../../store/companion/allowance';
import { useClock, useDateFormatter, useRecords, useToday } from '../../store/hooks';
import { useHasPlus } from '../../store/plus/useHasPlus';
import { selectReview } from '../../store/review/reviewNotes';
import { useRuntime } from '../../store/runtime';
import { describeReviewPeriod, reviewListStrings, reviewStrings } from '../../strings/review';
import { FormCard, FormRow } from '../../ui/FormCard';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { openReview } from './openReview';

function EveningRow(): ReactNode {
  const dates = useDateFormatter();
  const period = useClock(({ today, time }) => findDueEveningPeriod(today, time));
  const details = period
    ? { hint: describeReviewPeriod(period, dates), onPress: () => openReview(period) }
    : { hint: reviewListStrings.formatReadyFrom(dates.formatTime(EVENING_START_TIME)) };
  return <FormRow icon={Moon} label={reviewStrings.titles.evening} {...details} />;
}

function WeeklyRow(): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const period = getDueWeeklyPeriod(useToday());
  const isPlus = useHasPlus();
  // A review that was written before Plus expired stays readable.
  const isWritten = useRecords((state) => selectReview(state, period) !== undefined);
  const requiresUpgrade = !isPlus && !isWritten;

  async function upgradeAndOpen(): Promise<void> {
    await openUpgradeSheet('weeklyReview');
    if ((await readAllowance(runtime, 'weeklyReview')).isPlus) openReview(period);
  }

  return (
    <FormRow
      icon={CalendarDays}
      label={reviewStrings.titles.weekly}
      value={requiresUpgrade ? reviewListStrings.plus : undefined}
      hint={describeReviewPeriod(period, dates)}
      onPress={requiresUpgrade ? upgradeAndOpen : () => openReview(period)}
    />
  );
}

export function DueReviewsCard(): ReactNode {
  return (
    <FormCard>
      <EveningRow />
      <WeeklyRow />
    </FormCard>
  );
}
