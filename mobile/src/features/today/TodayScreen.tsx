import { listTasksForDay } from '@dayfern/core/logic/tasks/views';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter, useToday } from '../../store/hooks';
import { selectTasksDoneOn } from '../../store/records/selectors';
import { commonStrings } from '../../strings/common';
import { todayStrings } from '../../strings/planner';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { sizes, spacing } from '../../ui/theme';
import { createDeferredComponent } from '../deferred';
import { QuickAddBar } from '../quickAdd/QuickAddBar';
import { useScrollToAddedTask } from '../quickAdd/useScrollToAddedTask';
import { navigationRef } from '../routes';
import { SearchButton } from '../search/SearchButton';
import { StorageNotice } from '../storage/StorageNotice';
import { useDoneTaskIds, useOpenTaskIds } from '../task/displayedTasks';
import type { TaskListItem } from '../task/TaskFlatList';
import { DoneToggle } from './DoneToggle';
import { MorningCard } from './MorningCard';
import type { TodayListProps } from './ReorderableTaskList';
import { StaticTaskList } from './StaticTaskList';

const AccountNotice = createDeferredComponent((modules) => modules.AccountNotice);
const OfferCard = createDeferredComponent((modules) => modules.OfferCard);
const TodayList = createDeferredComponent<TodayListProps>(
  (modules) => modules.ReorderableTaskList,
  StaticTaskList,
);
const SuggestOrderPill = createDeferredComponent((modules) => modules.SuggestOrderPill);
const SyncNotice = createDeferredComponent((modules) => modules.SyncNotice);

function ListHeader({ openTaskIds }: { openTaskIds: readonly string[] }): ReactNode {
  return (
    <View style={styles.listHeader}>
      <StorageNotice />
      <MorningCard openTaskIds={openTaskIds} />
      <AccountNotice />
      <SyncNotice />
      <OfferCard />
      {openTaskIds.length > 0 && (
        <View style={styles.toDoHeader}>
          <SectionHeader title={todayStrings.toDo}>
            {openTaskIds.length > 1 && <SuggestOrderPill />}
          </SectionHeader>
        </View>
      )}
    </View>
  );
}

export function TodayScreen(): ReactNode {
  const today = useToday();
  const dates = useDateFormatter();
  const openTaskIds = useOpenTaskIds((tasks) => listTasksForDay(tasks, today, today));
  const doneTaskIds = useDoneTaskIds((records) => selectTasksDoneOn(records, today));
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const { scrollToAddedTask, listProps } = useScrollToAddedTask(openTaskIds.length);

  const items: TaskListItem[] = [...openTaskIds];
  if (doneTaskIds.length > 0) {
    if (openTaskIds.length === 0)
      items.push({ key: 'allDone', element: <EmptyState message={todayStrings.allDone} /> });
    items.push({
      key: 'doneToggle',
      element: <DoneToggle isExpanded={isDoneExpanded} onChange={setIsDoneExpanded} />,
    });
    if (isDoneExpanded) items.push(...doneTaskIds);
  }

  return (
    <Screen
      isTab
      title={commonStrings.tabs.Today}
      subtitle={dates.formatDay(today, 'full')}
      headerActions={
        <>
          <SearchButton />
          <IconButton
            variant="header"
            icon={Settings}
            label={commonStrings.settings}
            onPress={() => navigationRef.navigate('Settings')}
          />
        </>
      }
      footer={
        <QuickAddBar dueDate={today} onAddedHere={isDoneExpanded ? undefined : scrollToAddedTask} />
      }
    >
      <TodayList
        {...listProps}
        items={items}
        reorderableCount={openTaskIds.length}
        emptyMessage={todayStrings.empty}
        header={<ListHeader openTaskIds={openTaskIds} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
  // Reserves the height of the deferred pill, so that the rows do not shift when it appears.
  toDoHeader: { minHeight: sizes.touchTarget, justifyContent: 'center', marginTop: -spacing.xs },
});
