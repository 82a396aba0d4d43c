import type { Task } from '@dayfern/core/domain/task';
import type { ListColor } from '@dayfern/core/domain/taskList';
import { splitWallClock } from '@dayfern/core/logic/days';
import { findTaskList, isOverdue } from '@dayfern/core/logic/tasks/views';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter, useRecords, useToday } from '../../store/hooks';
import type { DateFormatter } from '../../strings/dates';
import { describeRepeat } from '../../strings/repeat';
import { taskStrings } from '../../strings/task';
import { Icon, type IconComponent } from '../../ui/Icon';
import { ListDot } from '../../ui/ListDot';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

type TaskAttribute = {
  text: string;
  icon?: IconComponent;
  listColor?: ListColor;
  isOverdue?: boolean;
};

/** The attribute that the surrounding screen already states. */
export type ImpliedAttribute = 'day' | 'list';

function describeTime(
  { dueDate, dueTime, reminderAt }: Task,
  dates: DateFormatter,
): TaskAttribute | undefined {
  if (dueTime !== null)
    return { text: dates.formatTime(dueTime), icon: reminderAt === null ? undefined : Bell };
  if (reminderAt === null) return undefined;

  const { day, time } = splitWallClock(reminderAt);
  return {
    text: day === dueDate ? dates.formatTime(time) : dates.formatWallClock(reminderAt),
    icon: Bell,
  };
}

export function useTaskAttributes(task: Task, implied?: ImpliedAttribute): TaskAttribute[] {
  const today = useToday();
  const dates = useDateFormatter();
  const list = useRecords((state) => findTaskList(task, state.lists));
  const listAttributes =
    list && implied !== 'list' ? [{ text: list.name, listColor: list.color }] : [];
  if (task.status !== 'open') return listAttributes;

  const attributes: TaskAttribute[] = [];
  if (isOverdue(task, today)) attributes.push({ text: taskStrings.fromEarlier, isOverdue: true });
  else if (task.dueDate !== null && implied !== 'day')
    attributes.push({ text: dates.formatRelativeDay(task.dueDate) });

  const time = describeTime(task, dates);
  if (time) attributes.push(time);
  if (task.repeat) attributes.push({ text: describeRepeat(task.repeat, dates), icon: Repeat });
  if (task.priority !== 'none')
    attributes.push({ text: taskStrings.priorities[task.priority], icon: Flag });
  if (task.steps.length > 0) {
    const doneCount = task.steps.filter((step) => step.done).length;
    attributes.push({ text: taskStrings.formatStepProgress(doneCount, task.steps.length) });
  }
  return [...attributes, ...listAttributes];
}

export function TaskAttributes({
  attributes,
  isCompact,
}: {
  attributes: TaskAttribute[];
  isCompact?: boolean;
}): ReactNode {
  if (attributes.length === 0) return null;
  return (
    <View style={styles.line}>
      {attributes.map((attribute, index) => (
        <View key={index} style={styles.attribute}>
          {attribute.icon && <Icon icon={attribute.icon} size="smallIcon" />}
          {attribute.listColor && <ListDot color={attribute.listColor} size="dot" />}
          <Text
            variant="meta"
            color={attribute.isOverdue ? 'earlier' : 'muted'}
            numberOfLines={isCompact ? 1 : undefined}
            style={styles.text}
          >
            {attribute.text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: spacing.xxs },
  attribute: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
