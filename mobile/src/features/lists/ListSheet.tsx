import { createRequiredTextSchema } from '@dayfern/core/domain/fieldSchemas';
import { LIST_COLORS, MAX_LIST_NAME_LENGTH, type TaskList } from '@dayfern/core/domain/taskList';
import { pickChangedFields } from '@dayfern/core/logic/records/pickChangedFields';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useRecords } from '../../store/hooks';
import { selectLists } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { addList, deleteList, updateList } from '../../store/tasks/listActions';
import { commonStrings } from '../../strings/common';
import { listStrings } from '../../strings/planner';
import { Button } from '../../ui/Button';
import { SectionHeader } from '../../ui/SectionHeader';
import { useGuardedClose } from '../../ui/sheet/confirmAction';
import { Sheet } from '../../ui/sheet/Sheet';
import { openSheet, openSheetForResult, useCloseSheet } from '../../ui/sheet/sheetStore';
import { TextField } from '../../ui/TextField';
import { showUndoToast } from '../../ui/toast/toastStore';
import { useTextFieldProps } from '../../ui/useTextFieldProps';
import { openTab } from '../routes';
import { ColorPicker } from './ColorPicker';

type ListFields = Pick<TaskList, 'name' | 'color'>;

const listFieldsSchema = v.object({
  name: createRequiredTextSchema(MAX_LIST_NAME_LENGTH, listStrings.nameErrors),
  color: v.picklist(LIST_COLORS),
});

type ListFormProps = {
  title: string;
  initialFields: ListFields;
  onSave: (fields: ListFields) => void;
  children?: ReactNode;
};

function ListForm({ title, initialFields, onSave, children }: ListFormProps): ReactNode {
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

function NewListSheet({ onCreated }: { onCreated: (listId: string) => void }): ReactNode {
  const runtime = useRuntime();
  const lists = useRecords(selectLists);
  const unusedColor = LIST_COLORS.find((color) => lists.every((list) => list.color !== color));
  return (
    <ListForm
      title={listStrings.newList}
      initialFields={{ name: '', color: unusedColor ?? 'green' }}
      onSave={(fields) => onCreated(addList(runtime, fields).id)}
    />
  );
}

function EditListSheet({ list }: { list: TaskList }): ReactNode {
  const runtime = useRuntime();
  const closeSheet = useCloseSheet();
  const initialFields = { name: list.name, color: list.color };

  function deleteAndLeave(): void {
    showUndoToast(listStrings.deleted, deleteList(runtime, list.id));
    closeSheet();
    openTab('Lists');
  }

  return (
    <ListForm
      title={listStrings.editList}
      initialFields={initialFields}
      onSave={(fields) => updateList(runtime, list.id, pickChangedFields(initialFields, fields))}
    >
      <Button variant="destructive" label={listStrings.deleteList} onPress={deleteAndLeave} />
    </ListForm>
  );
}

/** Resolves with the id of the new list, or undefined on cancel. */
export function openNewListSheet(): Promise<string | undefined> {
  return openSheetForResult<string>((setResult) => <NewListSheet onCreated={setResult} />);
}

export function openEditListSheet(list: TaskList): Promise<void> {
  return openSheet(<EditListSheet list={list} />);
}
