import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from './theme';
import { Touchable } from './Touchable';

type Props = { label: string; isChecked: boolean; onToggle: () => void };

export function CheckRing({ label, isChecked, onToggle }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={() => onToggle()}
      style={styles.target}
    >
      <View style={[styles.ring, isChecked && styles.checked]}>
        <View style={[styles.checkMark, isChecked && styles.visibleCheckMark]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: sizes.control, alignItems: 'center', borderRadius: radii.card },
  ring: {
    width: sizes.ring,
    height: sizes.ring,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.ringBorder,
    borderColor: colors.controlRing,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  // Two borders of a rotated box. It is always mounted, so a tick changes only colors, not layout.
  checkMark: {
    width: sizes.ring / 4,
    height: sizes.ring / 2,
    marginBottom: sizes.ring / 8,
    borderRightWidth: sizes.checkStroke,
    borderBottomWidth: sizes.checkStroke,
    borderColor: 'transparent',
    transform: [{ rotate: '45deg' }],
  },
  visibleCheckMark: { borderColor: colors.onAccent },
}));
