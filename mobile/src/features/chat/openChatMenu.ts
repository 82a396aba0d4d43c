import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { getChatHistory } from '../../store/chat/chatHistory';
import type { Runtime } from '../../store/runtime';
import { chatStrings } from '../../strings/chat';
import { memoryStrings } from '../../strings/memory';
import { listStrings } from '../../strings/planner';
import { chooseOption, type Option } from '../../ui/sheet/chooseOption';
import { confirmAction } from '../../ui/sheet/confirmAction';
import { navigationRef } from '../routes';

export async function openChatMenu(runtime: Runtime, onClear: () => void): Promise<void> {
  const options: Option<'Memory' | 'Reviews' | 'clear'>[] = [
    { result: 'Reviews', icon: NotebookPen, label: listStrings.reviews },
    { result: 'Memory', icon: Bookmark, label: memoryStrings.title },
  ];
  if (getChatHistory(runtime).state.getState().messages.length > 0)
    options.push({ result: 'clear', icon: Trash, label: chatStrings.clear });

  const choice = await chooseOption({ title: chatStrings.options, options });
  if (choice === undefined) return;
  if (choice !== 'clear') return navigationRef.navigate(choice);

  const isConfirmed = await confirmAction({
    ...chatStrings.clearConfirmation,
    confirmLabel: chatStrings.clear,
    isDestructive: true,
  });
  if (isConfirmed) onClear();
}
