import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { selectLists } from '../../store/records/selectors';
import type { Runtime } from '../../store/runtime';
import { scheduleStrings } from '../../strings/task';
import { ListDot } from '../../ui/ListDot';
import { chooseOption } from '../../ui/sheet/chooseOption';
import { openNewListSheet } from '../lists/ListSheet';

const CREATE_LIST = 'createList';

/** Resolves with a list id, null for "No list", or undefined on cancel. */
export async function chooseList(
  runtime: Runtime,
  currentListId: string | null,
): Promise<string | null | undefined> {
  const listOptions = selectLists(runtime.records.state.getState()).map((list) => ({
    result: list.id,
    label: list.name,
    leading: <ListDot color={list.color} />,
  }));
  const choice = await chooseOption<string | null>({
    title: scheduleStrings.list,
    selected: currentListId,
    options: [
      ...listOptions,
      { result: null, label: scheduleStrings.noList, icon: X },
      { result: CREATE_LIST, label: scheduleStrings.newList, icon: Plus },
    ],
  });
  return choice === CREATE_LIST ? openNewListSheet() : choice;
}
