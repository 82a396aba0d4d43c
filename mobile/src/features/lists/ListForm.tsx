import { createRequiredTextSchema } from '@dayfern/core/domain/fieldSchemas';
import { LIST_COLORS, MAX_LIST_NAME_LENGTH, type TaskList } from '@dayfern/core/domain/taskList';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { commonStrings } from '../../strings/common';
import { listStrings } from '../../strings/planner';
import { SectionHeader } from '../../ui/SectionHeader';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCloseSheet } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { useTextFieldProps } from '../../ui/useTextFieldProps';
import { ColorPicker } from './ColorPicker';

type ListFields = Pick<TaskList, 'name' | 'color'>;

const listFieldsSchema = v.object({
  name: createRequiredTextSchema(MAX_LIST_NAME_LENGTH, listStrings.nameErrors),
  color: v.picklist(LIST_COLORS),
});

type Props = {
  title: string;
  initialFields: ListFields;
  onSave: (fields: ListFields) => void;
  children?: ReactNode;
};

export function ListForm({ title, initialFields, onSave, children }: Props): ReactNode {
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, formState } = useForm<ListFields>({
    defaultValues: initialFields,
    resolver: valibotResolver(listFieldsSchema),
  });
  const nameField = useTextFieldProps(control, 'name');
  const cancelEditing = useGuardedClose(formState.isDirty);

  const submitForm = handleSubmit((fields) => {
    onSave(fields);
    closeSheet();
  });

  return (
    <Sheet
      title={title}
      onCancel={cancelEditing}
      action={{ label: commonStrings.save, onPress: submitForm }}
    >
      <TextField
        {...nameField}
        label={listStrings.name}
        autoFocus={initialFields.name === ''}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <SectionHeader title={listStrings.color} />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      {children}
    </Sheet>
  );
}
