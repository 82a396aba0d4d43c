import type { ReactNode } from 'react';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { createThemedStyles, radii, sizes } from './theme';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'muted', header: 'onBand', filled: 'onAccent' } as const;

type Props = Action & { icon: IconComponent; variant?: keyof typeof ICON_COLORS };

export function IconButton({
  label,
  icon,
  onPress,
  isDisabled,
  variant = 'plain',
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon
        icon={icon}
        color={ICON_COLORS[variant]}
        size={variant === 'plain' ? 'icon' : 'largeIcon'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radii.full },
  filled: { width: sizes.control, height: sizes.control, backgroundColor: colors.accent },
}));
