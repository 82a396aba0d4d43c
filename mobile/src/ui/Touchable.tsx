import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from './theme';

type Props = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: an accessible name, a full-size touch target and press feedback. */
export function Touchable({ label, role = 'button', style, disabled, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
