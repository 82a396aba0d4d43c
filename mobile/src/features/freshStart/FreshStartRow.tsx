import type { DayString } from '@dayfern/core/domain/time';
import { listWeekDays } from '@dayfern/core/logic/days';
import type { FreshStartMove } from '@dayfern/core/logic/freshStart/freshStart';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter, useToday } from '../../store/hooks';
import { freshStartStrings } from '../../strings/freshStart';
import { describeRepeat } from '../../strings/repeat';
import { scheduleStrings } from '../../strings/task';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PillRadioGroup } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

type Props = {
  move: FreshStartMove;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onDueDateChange: (dueDate: DayString | null) => void;
};

/** The days expand inside the row, so that editing keeps the scroll position of a long preview. */
export function FreshStartRow({
  move: { task, dueDate },
  isExpanded,
  onExpandedChange,
  onDueDateChange,
}: Props): ReactNode {
  const today = useToday();
  const dates = useDateFormatter();

  function formatDueDate(day: DayString | null): string {
    return day === null ? scheduleStrings.noDay : dates.formatRelativeDay(day);
  }

  function listDueDateOptions(): { value: DayString | null; label: string }[] {
    const days = task.repeat ? listWeekDays(today) : [...listWeekDays(today), null];
    return days.map((day) => ({ value: day, label: formatDueDate(day) }));
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        label={`${task.title}, ${formatDueDate(dueDate)}`}
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <Text numberOfLines={isExpanded ? undefined : 2}>{task.title}</Text>
          {task.repeat && (
            <Text variant="meta" color="muted">
              {describeRepeat(task.repeat, dates)}
            </Text>
          )}
        </View>
        <Text variant="pill" color={dueDate === null ? 'muted' : 'accent'}>
          {formatDueDate(dueDate)}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <View style={styles.options}>
          <PillRadioGroup
            label={freshStartStrings.formatDayLabel(task.title)}
            options={listDueDateOptions()}
            value={dueDate}
            onChange={onDueDateChange}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  summary: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  options: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
