import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Calendar from 'lucide-react-native/icons/calendar';
import type { Runtime } from '../../store/runtime';
import { listTodayTasks, moveTodayTaskToIndex } from '../../store/tasks/taskActions';
import { todayStrings } from '../../strings/planner';
import { taskStrings } from '../../strings/task';
import { chooseOption, type Option } from '../../ui/sheet/chooseOption';
import { openMoveToDayMenu } from '../schedule/dayAndTimeMenus';

export async function openMoveMenu(runtime: Runtime, taskId: string): Promise<void> {
  const tasks = listTodayTasks(runtime);
  const index = tasks.findIndex((task) => task.id === taskId);
  const lastIndex = tasks.length - 1;

  const options: Option<number | 'day'>[] = [];
  if (index > 0)
    options.push(
      { label: todayStrings.moveToTop, icon: ArrowUpToLine, result: 0 },
      { label: todayStrings.moveUp, icon: ArrowUp, result: index - 1 },
    );
  if (index < lastIndex)
    options.push(
      { label: todayStrings.moveDown, icon: ArrowDown, result: index + 1 },
      { label: todayStrings.moveToBottom, icon: ArrowDownToLine, result: lastIndex },
    );
  options.push({ label: taskStrings.moveToDay, icon: Calendar, result: 'day' });

  const choice = await chooseOption({ title: todayStrings.move, options });
  if (choice === 'day') await openMoveToDayMenu(runtime, taskId);
  else if (choice !== undefined) moveTodayTaskToIndex(runtime, taskId, choice);
}
