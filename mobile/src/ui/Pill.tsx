import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './Touchable';

type PillProps = Action & {
  /** Defaults to `label`. It must contain `label`, for voice control. */
  accessibleName?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Accent fill: the primary action, or the checked state of a radio or checkbox. */
  isFilled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export function Pill({
  label,
  accessibleName = label,
  icon,
  trailingIcon,
  isFilled = false,
  role = 'button',
  isDisabled,
  onPress,
}: PillProps): ReactNode {
  const styles = useStyles();
  const color = isFilled ? 'onAccent' : 'accent';
  return (
    <Touchable
      label={accessibleName}
      role={role}
      aria-checked={role === 'button' ? undefined : isFilled}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isFilled && styles.filled]}>
        {icon && <Icon icon={icon} color={color} size="smallIcon" />}
        <Text variant="pill" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size="smallIcon" />}
      </View>
    </Touchable>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

type PillRadioGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PillRadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: PillRadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().row}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isFilled={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    maxWidth: '100%',
    flexShrink: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.softFill,
  },
  filled: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
