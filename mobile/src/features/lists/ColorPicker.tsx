import { LIST_COLORS, type ListColor } from '@dayfern/core/domain/taskList';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { listStrings } from '../../strings/planner';
import { ListDot } from '../../ui/ListDot';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function ColorPicker({
  value,
  onChange,
}: {
  value: ListColor;
  onChange: (color: ListColor) => void;
}): ReactNode {
  const styles = useStyles();
  const fitsOneRow =
    useWindowDimensions().width >= LIST_COLORS.length * sizes.touchTarget + 2 * spacing.lg;
  const columnCount = fitsOneRow ? LIST_COLORS.length : LIST_COLORS.length / 2;

  return (
    <View role="radiogroup" aria-label={listStrings.color} style={styles.group}>
      {LIST_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          label={listStrings.colors[color]}
          onPress={() => onChange(color)}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View style={[styles.swatch, color === value && styles.selected]}>
            <ListDot color={color} size="pill" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, alignItems: 'center', borderRadius: radii.full },
  swatch: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: spacing.xxs,
    borderColor: colors.canvas,
  },
  selected: { borderColor: colors.ink },
}));
