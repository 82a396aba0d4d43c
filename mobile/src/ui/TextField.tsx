import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, radii, sizes, spacing, typography, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = Omit<TextInputProps, 'aria-label'> & {
  /** The accessible name, and the default placeholder. */
  label: string;
  error?: string;
  /** `bare` has no border, for use inside a card. */
  variant?: 'box' | 'round' | 'bare';
  ref?: Ref<TextInput>;
};

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="meta" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

export function TextField({
  label,
  error,
  variant = 'box',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <TextInput
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          variant !== 'bare' && styles.box,
          variant === 'round' && styles.round,
          variant === 'box' && props.multiline && styles.multiline,
          isFocused && styles.focused,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The border and the caret show focus, so the outline is off.
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.lead.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.controlRing,
    backgroundColor: colors.card,
  },
  round: { borderRadius: sizes.control / 2 },
  multiline: { minHeight: sizes.multilineField, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  error: { paddingVertical: spacing.xs },
}));
