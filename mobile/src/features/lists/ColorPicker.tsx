import { LIST_COLORS, type ListColor } from '@dayfern/core/domain/taskList';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listStrings } from '../../strings/planner';
import { ListDot } from '../../ui/ListDot';
import { createThemedStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function ColorPicker({
  value,
  onChange,
}: {
  value: ListColor;
  onChange: (color: ListColor) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={listStrings.color} style={styles.group}>
      {LIST_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          label={listStrings.colors[color]}
          onPress={() => onChange(color)}
          style={[styles.swatch, color === value && styles.selected]}
        >
          <ListDot color={color} size="pill" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: spacing.xxs,
    borderColor: colors.canvas,
  },
  selected: { borderColor: colors.ink },
}));
