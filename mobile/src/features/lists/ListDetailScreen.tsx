import { findTaskList } from '@dayfern/core/logic/tasks/views';
import { useRoute, type RouteProp } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useRecords } from '../../store/hooks';
import { listStrings } from '../../strings/planner';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { QuickAddBar } from '../quickAdd/QuickAddBar';
import { useScrollToAddedTask } from '../quickAdd/useScrollToAddedTask';
import type { StackParams } from '../routes';
import { useOpenTaskIds } from '../task/displayedTasks';
import { TaskFlatList } from '../task/TaskFlatList';
import { TaskRow } from '../task/TaskRow';
import { openEditListSheet } from './ListSheet';

export function ListDetailScreen(): ReactNode {
  const { listId } = useRoute<RouteProp<StackParams, 'ListDetail'>>().params;
  const list = useRecords((state) => findTaskList({ listId }, state.lists));
  const taskIds = useOpenTaskIds((tasks) => tasks.filter((task) => task.listId === listId));
  const { scrollToAddedTask, listProps } = useScrollToAddedTask(taskIds.length);

  if (!list)
    return (
      <Screen title={listStrings.missingTitle}>
        <EmptyState message={listStrings.missing} />
      </Screen>
    );

  return (
    <Screen
      title={list.name}
      headerActions={
        <IconButton
          variant="header"
          icon={Pencil}
          label={listStrings.editList}
          onPress={() => openEditListSheet(list)}
        />
      }
      footer={<QuickAddBar listId={listId} onAddedHere={scrollToAddedTask} />}
    >
      <TaskFlatList
        {...listProps}
        items={taskIds}
        emptyMessage={listStrings.emptyList}
        renderTask={(taskId) => <TaskRow taskId={taskId} implied="list" />}
      />
    </Screen>
  );
}
