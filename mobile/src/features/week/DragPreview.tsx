import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { createThemedStyles, sizes, spacing } from '../../ui/theme';
import { useWeekDrag } from './weekDrag';

/** Follows the pointer, slightly below it so that the day under the pointer stays visible. */
export function DragPreview(): ReactNode {
  const styles = useStyles();
  const drag = useWeekDrag((state) => state.drag);
  if (!drag) return null;

  const transform = [
    { translateX: drag.pointer.absoluteX },
    { translateY: drag.pointer.absoluteY },
  ];
  return (
    <Card aria-hidden style={[styles.preview, { transform }]}>
      <Text variant="action" numberOfLines={2}>
        {drag.task.title}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    position: 'absolute',
    top: spacing.xl,
    left: -sizes.weekColumn / 2,
    width: sizes.weekColumn,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
