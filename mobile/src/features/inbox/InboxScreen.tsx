import type { Task } from '@dayfern/core/domain/task';
import { isInInbox } from '@dayfern/core/logic/tasks/views';
import type { ReactElement, ReactNode } from 'react';
import { useRuntime } from '../../store/runtime';
import { commonStrings } from '../../strings/common';
import { inboxStrings } from '../../strings/planner';
import { taskStrings } from '../../strings/task';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { QuickAddBar } from '../quickAdd/QuickAddBar';
import { useScrollToAddedTask } from '../quickAdd/useScrollToAddedTask';
import { SearchButton } from '../search/SearchButton';
import { useOpenTaskIds } from '../task/displayedTasks';
import { MenuIcon } from '../task/rowIcons';
import { TaskFlatList } from '../task/TaskFlatList';
import { TaskRow } from '../task/TaskRow';
import { openInboxMenu } from './openInboxMenu';

function MenuButton({ task }: { task: Task }): ReactNode {
  const runtime = useRuntime();
  return (
    <IconButton
      icon={MenuIcon}
      label={taskStrings.formatMoveLabel(task.title)}
      onPress={() => openInboxMenu(runtime, task)}
    />
  );
}

function renderMenuButton(task: Task): ReactNode {
  return <MenuButton task={task} />;
}

function renderInboxRow(taskId: string): ReactElement {
  return <TaskRow taskId={taskId} renderTrailing={renderMenuButton} />;
}

export function InboxScreen(): ReactNode {
  const taskIds = useOpenTaskIds((tasks, { lists }) =>
    tasks.filter((task) => isInInbox(task, lists)),
  );
  const { scrollToAddedTask, listProps } = useScrollToAddedTask(taskIds.length);
  return (
    <Screen
      isTab
      title={commonStrings.tabs.Inbox}
      subtitle={inboxStrings.subtitle}
      headerActions={<SearchButton />}
      footer={<QuickAddBar onAddedHere={scrollToAddedTask} />}
    >
      <TaskFlatList
        {...listProps}
        items={taskIds}
        emptyMessage={inboxStrings.empty}
        renderTask={renderInboxRow}
      />
    </Screen>
  );
}
