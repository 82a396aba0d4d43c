import type { DayString } from '@dayfern/core/domain/time';
import { listTasksForDay } from '@dayfern/core/logic/tasks/views';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter, useToday } from '../../store/hooks';
import { weekStrings } from '../../strings/planner';
import { Pill, PillRow } from '../../ui/Pill';
import { SectionHeader } from '../../ui/SectionHeader';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { useOpenTaskIds } from '../task/displayedTasks';
import { TaskFlatList } from '../task/TaskFlatList';
import { WeekCard } from './WeekCard';
import { useDropTarget } from './weekDrag';

const VISIBLE_CARD_COUNT = 5;

type Props = { day: DayString; width: number; onAdd: (day: DayString) => void };

function renderWeekCard(taskId: string): ReactElement {
  return <WeekCard taskId={taskId} />;
}

export const DayColumn = memo(function DayColumn({ day, width, onAdd }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const dayName = useDateFormatter().formatRelativeDay(day);
  const taskIds = useOpenTaskIds((tasks) => listTasksForDay(tasks, day, today));
  const [targetRef, isHovered] = useDropTarget(day);

  return (
    <View
      ref={targetRef}
      role="region"
      aria-label={dayName}
      style={[styles.column, { width }, isHovered && styles.hovered]}
    >
      <SectionHeader title={dayName} />
      <TaskFlatList
        items={taskIds}
        renderTask={renderWeekCard}
        initialNumToRender={VISIBLE_CARD_COUNT}
        maxToRenderPerBatch={VISIBLE_CARD_COUNT}
        contentContainerStyle={undefined}
        ListFooterComponent={
          <PillRow>
            <Pill
              icon={Plus}
              label={weekStrings.add}
              accessibleName={weekStrings.formatAddLabel(dayName)}
              onPress={() => onAdd(day)}
            />
          </PillRow>
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  column: {
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.softFill,
    backgroundColor: colors.softFill,
  },
  hovered: { borderColor: colors.accent },
}));
