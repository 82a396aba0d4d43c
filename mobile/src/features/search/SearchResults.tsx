import { findMatchExcerpt, searchTasks } from '@dayfern/core/logic/search/searchTasks';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FlatList } from 'react-native';
import { useRecords } from '../../store/hooks';
import { selectTask } from '../../store/records/selectors';
import { searchDoneTasks } from '../../store/search/taskSearch';
import { historyStrings, todayStrings } from '../../strings/planner';
import { searchStrings } from '../../strings/search';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { createSection } from '../task/createSection';
import { useDoneTaskIds, useOpenTaskIds } from '../task/displayedTasks';
import { TaskFlatList, type TaskListItem } from '../task/TaskFlatList';
import { TaskRow } from '../task/TaskRow';

/** A keystroke stops scanning after one page, however many tasks match. */
const PAGE_SIZE = 20;
const ITEM_COUNT_ABOVE_KEYBOARD = 6;

function MatchExcerpt({ taskId, query }: { taskId: string; query: string }): ReactNode {
  const task = useRecords((state) => selectTask(state, taskId));
  const excerpt = task && findMatchExcerpt(task, query);
  if (excerpt === undefined) return null;
  return (
    <View style={styles.excerpt}>
      <Icon icon={CornerDownRight} size="smallIcon" />
      <Text variant="meta" color="muted" numberOfLines={1} style={styles.excerptText}>
        {excerpt}
      </Text>
    </View>
  );
}

function getEmptyMessage(query: string, isHistoryLoaded: boolean): string {
  if (query === '') return searchStrings.prompt;
  return isHistoryLoaded ? searchStrings.noMatches : searchStrings.noRecentMatches;
}

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const listRef = useRef<FlatList<TaskListItem>>(null);
  const isHistoryLoaded = useRecords((state) => state.isHistoryLoaded);
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;

  const openTaskIds = useOpenTaskIds((openTasks) => searchTasks(openTasks, query, limit));
  const doneTaskIds = useDoneTaskIds((records) =>
    searchDoneTasks(records, query, limit - openTaskIds.length),
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function loadNextPage(): void {
    if (openTaskIds.length + doneTaskIds.length === limit)
      setPaging({ query, limit: limit + PAGE_SIZE });
  }

  return (
    <TaskFlatList
      ref={listRef}
      role="region"
      aria-label={searchStrings.results}
      items={[
        ...createSection(todayStrings.toDo, openTaskIds),
        ...createSection(historyStrings.done, doneTaskIds),
      ]}
      renderTask={(taskId) => (
        <>
          <TaskRow taskId={taskId} />
          <MatchExcerpt taskId={taskId} query={query} />
        </>
      )}
      emptyMessage={getEmptyMessage(query, isHistoryLoaded)}
      initialNumToRender={ITEM_COUNT_ABOVE_KEYBOARD}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  excerpt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  excerptText: { flex: 1 },
});
