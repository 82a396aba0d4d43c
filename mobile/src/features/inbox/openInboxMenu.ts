import type { Task } from '@dayfern/core/domain/task';
import { applyTaskChanges, changeDueDate } from '@dayfern/core/logic/tasks/rescheduleTask';
import Calendar from 'lucide-react-native/icons/calendar';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import type { Runtime } from '../../store/runtime';
import { editTasks, updateTask } from '../../store/tasks/taskActions';
import { commonStrings } from '../../strings/common';
import { inboxStrings } from '../../strings/planner';
import { taskStrings } from '../../strings/task';
import { chooseOption } from '../../ui/sheet/chooseOption';
import { showUndoToast } from '../../ui/toast/toastStore';
import { chooseList } from '../schedule/chooseList';
import { chooseDay } from '../schedule/dayAndTimeMenus';
import { deleteTaskWithUndo, describeTaskLocation } from '../task/taskFeedback';

async function assignDay(runtime: Runtime, task: Task): Promise<void> {
  const dueDate = await chooseDay(runtime, task.dueDate);
  if (dueDate === undefined) return;
  // An Inbox task can still refer to a deleted list, which would keep it in the Inbox.
  const undo = editTasks(runtime, [task.id], (current, now) =>
    applyTaskChanges(current, { ...changeDueDate(current, dueDate), listId: null }, now),
  );
  if (dueDate !== null)
    showUndoToast(
      taskStrings.formatMoved(describeTaskLocation(runtime, { dueDate, listId: null })),
      undo,
    );
}

async function assignList(runtime: Runtime, task: Task): Promise<void> {
  const listId = await chooseList(runtime, null);
  if (!listId) return;
  const undo = updateTask(runtime, task.id, { listId });
  showUndoToast(
    taskStrings.formatMoved(describeTaskLocation(runtime, { dueDate: null, listId })),
    undo,
  );
}

export async function openInboxMenu(runtime: Runtime, task: Task): Promise<void> {
  const runChoice = await chooseOption<() => void>({
    title: inboxStrings.file,
    options: [
      { label: inboxStrings.giveDate, icon: Calendar, result: () => assignDay(runtime, task) },
      { label: inboxStrings.moveToList, icon: List, result: () => assignList(runtime, task) },
      {
        label: commonStrings.delete,
        icon: Trash,
        result: () => deleteTaskWithUndo(runtime, task.id),
      },
    ],
  });
  runChoice?.();
}
