import type { Task } from '@dayfern/core/domain/task';
import type { DayString } from '@dayfern/core/domain/time';
import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { create } from 'zustand';

type Pointer = { absoluteX: number; absoluteY: number };
type WeekDrag = { task: Task; pointer: Pointer; hoveredDay: DayString | undefined };

export const useWeekDrag = create<{ drag: WeekDrag | null }>(() => ({ drag: null }));

const daysByTargetRef = new Map<RefObject<View | null>, DayString>();
let measuredTargets: (LayoutRectangle & { day: DayString })[] = [];

/** Returns the ref for a view that accepts drops for `day`, and whether a drag is over that day. */
export function useDropTarget(day: DayString): [RefObject<View | null>, boolean] {
  const isHovered = useWeekDrag(({ drag }) => drag?.hoveredDay === day);
  const ref = useRef<View>(null);

  useEffect(() => {
    daysByTargetRef.set(ref, day);
    return () => void daysByTargetRef.delete(ref);
  }, [day]);

  return [ref, isHovered];
}

function findDayAt({ absoluteX, absoluteY }: Pointer): DayString | undefined {
  return measuredTargets.find(
    ({ x, y, width, height }) =>
      absoluteX >= x && absoluteX < x + width && absoluteY >= y && absoluteY < y + height,
  )?.day;
}

/** The columns do not scroll during a drag, so one measurement at its start is enough. */
export function measureDropTargets(): void {
  measuredTargets = [];
  for (const [ref, day] of daysByTargetRef) {
    ref.current?.measure((_left, _top, width, height, x, y) =>
      measuredTargets.push({ day, x, y, width, height }),
    );
  }
}

export function updateDrag(task: Task, pointer: Pointer): void {
  useWeekDrag.setState({ drag: { task, pointer, hoveredDay: findDayAt(pointer) } });
}

/** Returns the day under `pointer`, if any. */
export function endDrag(pointer: Pointer): DayString | undefined {
  useWeekDrag.setState({ drag: null });
  return findDayAt(pointer);
}
