import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { commonStrings } from '../../strings/common';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { useTextFieldProps } from '../../ui/useTextFieldProps';

type Props = {
  title: string;
  fieldLabel: string;
  initialText?: string;
  textSchema: v.GenericSchema<string>;
  /** Not called if the text still equals `initialText`. */
  onSave: (text: string) => void;
};

export function TextEditorSheet({
  title,
  fieldLabel,
  initialText = '',
  textSchema,
  onSave,
}: Props): ReactNode {
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: initialText },
    resolver: valibotResolver(v.object({ text: textSchema })),
  });
  const textField = useTextFieldProps(control, 'text');
  const cancelEditing = useGuardedClose(formState.isDirty);

  const submitForm = handleSubmit(({ text }) => {
    if (text !== initialText) onSave(text);
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      onCancel={cancelEditing}
      action={{ label: commonStrings.save, onPress: submitForm }}
    >
      <TextField {...textField} multiline autoFocus scrollEnabled={false} label={fieldLabel} />
    </Sheet>
  );
}
