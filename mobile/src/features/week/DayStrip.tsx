import type { DayString } from '@dayfern/core/domain/time';
import { toLocalDate } from '@dayfern/core/logic/days';
import { listTasksForDay } from '@dayfern/core/logic/tasks/views';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter, useRecords, useToday } from '../../store/hooks';
import { selectOpenTasks } from '../../store/records/selectors';
import { formatTaskCount } from '../../strings/common';
import { Text } from '../../ui/Text';
import {
  contentColumn,
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDropTarget } from './weekDrag';

const MAX_DOT_COUNT = 3;

function DayButton({
  day,
  isSelected,
  onPress,
}: {
  day: DayString;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const dates = useDateFormatter();
  const taskCount = useRecords(
    (state) => listTasksForDay(selectOpenTasks(state), day, today).length,
  );
  const [targetRef, isHovered] = useDropTarget(day);

  return (
    <View ref={targetRef} collapsable={false} style={styles.target}>
      <Touchable
        label={`${dates.formatDay(day, 'full')}, ${formatTaskCount(taskCount)}`}
        onPress={onPress}
        style={[styles.day, isHovered && styles.hovered, isSelected && styles.selected]}
      >
        <Text
          variant="caption"
          color={isSelected ? 'onAccent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {dates.formatDay(day, 'shortWeekday')}
        </Text>
        <Text
          variant="heading"
          color={isSelected ? 'onAccent' : 'ink'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {toLocalDate(day).getDate()}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(taskCount, MAX_DOT_COUNT) }, (_, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </Touchable>
    </View>
  );
}

type Props = {
  days: readonly DayString[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

export function DayStrip({ days, selectedIndex, onSelect }: Props): ReactNode {
  return (
    <View style={useStyles().strip}>
      {days.map((day, index) => (
        <DayButton
          key={day}
          day={day}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    ...contentColumn,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  target: { flex: 1, minWidth: sizes.touchTarget },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.canvas,
  },
  hovered: { borderColor: colors.accent, backgroundColor: colors.softFill },
  selected: { backgroundColor: colors.accent },
  dots: { height: sizes.smallDot, flexDirection: 'row', gap: spacing.xxs, marginTop: spacing.xxs },
  dot: { width: sizes.smallDot, borderRadius: radii.full, backgroundColor: colors.muted },
  selectedDot: { backgroundColor: colors.onAccent },
}));
