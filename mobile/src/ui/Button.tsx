import type { ReactNode } from 'react';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

export type Action = { label: string; onPress: () => void; isDisabled?: boolean };

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  text: 'accent',
  destructive: 'danger',
} as const;

type Props = Action & { variant?: keyof typeof LABEL_COLORS; isBusy?: boolean };

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
  isBusy,
}: Props): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        variant === 'secondary' && styles.secondary,
      ]}
    >
      {isBusy && <Spinner color={labelColor} />}
      <Text variant="action" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { minHeight: sizes.control, backgroundColor: colors.accent },
  secondary: { minHeight: sizes.control, backgroundColor: colors.softFill },
  label: { flexShrink: 1 },
}));
