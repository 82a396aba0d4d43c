import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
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
        {isChecked && <Icon icon={Check} color="onAccent" size="smallIcon" />}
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
}));
