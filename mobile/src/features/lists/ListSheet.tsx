import { LIST_COLORS, type TaskList } from '@dayfern/core/domain/taskList';
import { pickChangedFields } from '@dayfern/core/logic/records/pickChangedFields';
import type { ReactNode } from 'react';
import { useRecords } from '../../store/hooks';
import { selectLists } from '../../store/records/selectors';
import { useRuntime } from '../../store/runtime';
import { addList, deleteList, updateList } from '../../store/tasks/listActions';
import { listStrings } from '../../strings/planner';
import { Button } from '../../ui/Button';
import { openSheet, openSheetForResult, useCloseSheet } from '../../ui/sheet/sheetStore';
import { showUndoToast } from '../../ui/toast/toastStore';
import { openTab } from '../routes';
import { ListForm } from './ListForm';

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
