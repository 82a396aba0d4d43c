import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Button';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { FieldError, TextField, type TextFieldProps } from './TextField';
import { spacing } from './theme';

type Props = Omit<TextFieldProps, 'variant'> & { button: Action & { icon: IconComponent } };

/** A round text field beside a round button. The field keeps focus after a submit. */
export function ComposerBar({ button, error, ...fieldProps }: Props): ReactNode {
  return (
    <View>
      <FieldError message={error} />
      <View style={styles.bar}>
        <View style={styles.field}>
          <TextField variant="round" submitBehavior="submit" blurOnSubmit={false} {...fieldProps} />
        </View>
        <IconButton variant="filled" {...button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
});
