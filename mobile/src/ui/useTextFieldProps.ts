import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextFieldProps } from './TextField';

/** Binds a TextField to the form field `name`. */
export function useTextFieldProps<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
): Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'error'> {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return { ref, value, onChangeText: onChange, error: fieldState.error?.message };
}
