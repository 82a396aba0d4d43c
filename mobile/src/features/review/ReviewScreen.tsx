import {
  listCompletedTasks,
  listMovedTasks,
  listUnfinishedTasks,
} from '@dayfern/core/logic/reviews/reviewGroups';
import {
  createReviewPeriod,
  getReviewId,
  isPeriodDue,
  type ReviewPeriod,
} from '@dayfern/core/logic/reviews/reviewPeriods';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClock, useDateFormatter } from '../../store/hooks';
import { selectAllTasks } from '../../store/records/selectors';
import { markReviewSeen } from '../../store/review/reviewOffers';
import { useRuntime } from '../../store/runtime';
import { describeReviewPeriod, reviewStrings } from '../../strings/review';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { HistoryLoader } from '../history/HistoryLoader';
import type { StackParams } from '../routes';
import { createSection } from '../task/createSection';
import { useDoneTaskIds, useOpenTaskIds } from '../task/displayedTasks';
import { TaskFlatList } from '../task/TaskFlatList';
import { CarryButton } from './CarryButton';
import { MovePromptCard } from './MovePromptCard';
import { ReviewNote } from './ReviewNote';

function useRoutePeriod(): ReviewPeriod {
  const { kind, periodStart } = useRoute<RouteProp<StackParams, 'Review'>>().params;
  return useMemo(() => createReviewPeriod(kind, periodStart), [kind, periodStart]);
}

export function ReviewScreen(): ReactNode {
  const runtime = useRuntime();
  const dates = useDateFormatter();
  const period = useRoutePeriod();
  const isDue = useClock(({ today, time }) => isPeriodDue(period, today, time));
  const completedIds = useDoneTaskIds((state) => listCompletedTasks(selectAllTasks(state), period));
  // These two groups describe the present, so a past review omits them.
  const movedIds = useOpenTaskIds((tasks) => (isDue ? listMovedTasks(tasks, period) : []));
  const unfinishedIds = useOpenTaskIds((tasks) =>
    isDue ? listUnfinishedTasks(tasks, period) : [],
  );

  useEffect(() => {
    if (isDue) markReviewSeen(runtime, period);
  }, [runtime, period, isDue]);

  const hasOpenTasks = movedIds.length + unfinishedIds.length > 0;
  const items = [
    ...createSection(reviewStrings.done, completedIds),
    ...createSection(reviewStrings.moved, movedIds),
    ...createSection(reviewStrings.stillOpen, unfinishedIds),
  ];

  return (
    <Screen
      key={getReviewId(period)}
      title={reviewStrings.titles[period.kind]}
      subtitle={describeReviewPeriod(period, dates)}
      footer={hasOpenTasks && <CarryButton period={period} />}
    >
      <TaskFlatList
        items={items}
        emptyMessage={isDue ? reviewStrings.empty[period.kind] : undefined}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReviewNote period={period} canAskLisa={isDue && items.length > 0} />
            {isDue && period.kind === 'evening' && <MovePromptCard />}
            {!isDue && <HistoryLoader />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
