import type { TaskList } from '@dayfern/core/domain/taskList';
import { isDueAfter } from '@dayfern/core/logic/tasks/views';
import { getLastWeekDay } from '@dayfern/core/logic/days';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRecords, useToday } from '../../store/hooks';
import { selectLists, selectOpenTasks } from '../../store/records/selectors';
import { commonStrings } from '../../strings/common';
import { historyStrings, listStrings } from '../../strings/planner';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FormCard, FormRow } from '../../ui/FormCard';
import { IconButton } from '../../ui/IconButton';
import { ListDot } from '../../ui/ListDot';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { navigationRef } from '../routes';
import { SearchButton } from '../search/SearchButton';
import { openNewListSheet } from './ListSheet';

function ListRow({ list }: { list: TaskList }): ReactNode {
  const openCount = useRecords(
    (state) => selectOpenTasks(state).filter((task) => task.listId === list.id).length,
  );
  return (
    <FormRow
      leading={<ListDot color={list.color} />}
      label={list.name}
      value={String(openCount)}
      onPress={() => navigationRef.navigate('ListDetail', { listId: list.id })}
    />
  );
}

function LaterRow(): ReactNode {
  const lastWeekDay = getLastWeekDay(useToday());
  const laterCount = useRecords(
    (state) => selectOpenTasks(state).filter((task) => isDueAfter(task, lastWeekDay)).length,
  );
  return (
    <FormRow
      icon={CalendarClock}
      label={listStrings.later}
      value={laterCount > 0 ? String(laterCount) : undefined}
      onPress={() => navigationRef.navigate('Later')}
    />
  );
}

export function ListsScreen(): ReactNode {
  const lists = useRecords(selectLists);
  return (
    <Screen
      isTab
      title={commonStrings.tabs.Lists}
      subtitle={listStrings.subtitle}
      headerActions={
        <>
          <SearchButton />
          <IconButton
            variant="header"
            icon={Plus}
            label={listStrings.newList}
            onPress={openNewListSheet}
          />
        </>
      }
    >
      <ScreenScrollView>
        {lists.length > 0 ? (
          <FormCard>
            {lists.map((list) => (
              <ListRow key={list.id} list={list} />
            ))}
          </FormCard>
        ) : (
          <Card isPadded={false}>
            <EmptyState
              message={listStrings.empty}
              action={{ label: listStrings.createFirstList, onPress: openNewListSheet }}
            />
          </Card>
        )}
        <SectionHeader title={listStrings.more} />
        <FormCard>
          <LaterRow />
          <FormRow
            icon={CircleCheck}
            label={historyStrings.done}
            onPress={() => navigationRef.navigate('Done')}
          />
          <FormRow
            icon={NotebookPen}
            label={listStrings.reviews}
            onPress={() => navigationRef.navigate('Reviews')}
          />
          <FormRow
            icon={Trash}
            label={historyStrings.deleted}
            onPress={() => navigationRef.navigate('RecentlyDeleted')}
          />
        </FormCard>
      </ScreenScrollView>
    </Screen>
  );
}
