import type { Review } from '@dayfern/core/domain/review';
import { getReviewId, listDuePeriods } from '@dayfern/core/logic/reviews/reviewPeriods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClock, useDateFormatter, useRecords } from '../../store/hooks';
import { selectWrittenReviews } from '../../store/review/reviewNotes';
import { listStrings } from '../../strings/planner';
import { describeReviewPeriod, reviewListStrings, reviewStrings } from '../../strings/review';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createSection } from '../task/createSection';
import { TaskFlatList } from '../task/TaskFlatList';
import { DueReviewsCard } from './DueReviewsCard';
import { openReview } from './openReview';

function PastReviewRow({ review }: { review: Review }): ReactNode {
  const title = reviewStrings.titles[review.kind];
  const periodName = describeReviewPeriod(review, useDateFormatter());
  return (
    <Touchable
      label={`${title}, ${periodName}`}
      onPress={() => openReview(review)}
      style={styles.row}
    >
      <Card style={styles.card}>
        <Text variant="sectionLabel" color="muted">
          {title}
        </Text>
        <Text variant="task">{periodName}</Text>
        <Text color="muted" numberOfLines={2}>
          {review.noteText}
        </Text>
      </Card>
    </Touchable>
  );
}

export function ReviewsScreen(): ReactNode {
  const dueIds = useClock(({ today, time }) => listDuePeriods(today, time).map(getReviewId));
  const items = useRecords(selectWrittenReviews)
    .filter((review) => !dueIds.includes(review.id))
    .map((review) => ({ key: review.id, element: <PastReviewRow review={review} /> }));

  return (
    <Screen title={listStrings.reviews} subtitle={reviewListStrings.subtitle}>
      <TaskFlatList
        items={createSection(reviewListStrings.past, items)}
        emptyMessage={reviewListStrings.empty}
        ListHeaderComponent={DueReviewsCard}
        ListHeaderComponentStyle={styles.header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  row: { borderRadius: radii.card },
  card: { gap: spacing.xxs },
});
