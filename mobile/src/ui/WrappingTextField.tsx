import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A single paragraph that wraps. Return submits instead of adding a line break. */
export function WrappingTextField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      variant="bare"
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      blurOnSubmit
      enterKeyHint="done"
      {...props}
    />
  );
}
