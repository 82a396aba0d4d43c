import type { DayString } from '@dayfern/core/domain/time';
import { getLastWeekDay, listWeekDays } from '@dayfern/core/logic/days';
import { useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDateFormatter, useToday } from '../../store/hooks';
import { commonStrings } from '../../strings/common';
import { weekStrings } from '../../strings/planner';
import { Screen } from '../../ui/Screen';
import { sizes, spacing } from '../../ui/theme';
import { QuickAddBar } from '../quickAdd/QuickAddBar';
import { SearchButton } from '../search/SearchButton';
import { DayColumn } from './DayColumn';
import { DayStrip } from './DayStrip';
import { DragPreview } from './DragPreview';

const COLUMN_GAP = spacing.sm;
const TABLET_COLUMN_COUNT = 3;

function WeekBoard({ onAdd }: { onAdd: (day: DayString) => void }): ReactNode {
  const days = listWeekDays(useToday());
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const animated = !useReducedMotion();
  const scrollRef = useRef<FlatList<DayString>>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  // On a tablet, the first columns line up with the content column.
  const gutter = spacing.lg + Math.max(0, windowWidth - sizes.maxContentWidth) / 2;
  const fittedWidth = (windowWidth - 2 * gutter + COLUMN_GAP) / TABLET_COLUMN_COUNT - COLUMN_GAP;
  // Columns widen with the system text size, so that words are not broken.
  const columnWidth = Math.min(
    Math.max(fittedWidth, sizes.weekColumn * Math.max(1, fontScale)),
    windowWidth - 2 * spacing.xl,
  );
  // The scroll range is divided evenly among the days, so that the last days can be selected too.
  const contentWidth = days.length * (columnWidth + COLUMN_GAP) - COLUMN_GAP + 2 * gutter;
  const scrollPerDay = Math.max(1, contentWidth - windowWidth) / (days.length - 1);

  function selectScrolledDay({ contentOffset }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / scrollPerDay);
    setSelectedIndex(Math.min(Math.max(index, 0), days.length - 1));
  }

  return (
    <>
      <DayStrip
        days={days}
        selectedIndex={selectedIndex}
        onSelect={(index) =>
          scrollRef.current?.scrollToOffset({ offset: index * scrollPerDay, animated })
        }
      />
      <FlatList
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => selectScrolledDay(nativeEvent)}
        contentContainerStyle={[styles.columns, { paddingHorizontal: gutter }]}
        data={days}
        keyExtractor={(day) => day}
        renderItem={({ item }) => <DayColumn day={item} width={columnWidth} onAdd={onAdd} />}
        initialNumToRender={Math.round(windowWidth / columnWidth)}
        maxToRenderPerBatch={1}
      />
    </>
  );
}

export function WeekScreen(): ReactNode {
  const today = useToday();
  const dates = useDateFormatter();
  const [requestedDay, setRequestedDay] = useState<DayString | null>(null);
  const quickAddDay = requestedDay !== null && requestedDay < today ? today : requestedDay;

  return (
    <View style={styles.container}>
      <Screen
        isTab
        title={commonStrings.tabs.Week}
        subtitle={dates.formatDayRange(today, getLastWeekDay(today))}
        headerActions={<SearchButton />}
        footer={
          quickAddDay !== null && (
            <QuickAddBar
              autoFocus
              dueDate={quickAddDay}
              placeholder={weekStrings.formatPlaceholder(dates.formatRelativeDay(quickAddDay))}
            />
          )
        }
      >
        <WeekBoard onAdd={setRequestedDay} />
      </Screen>
      <DragPreview />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingBottom: spacing.md },
});
