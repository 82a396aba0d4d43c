import type { CompanionSettings } from '@dayfern/core/domain/settings';
import type { DayString } from '@dayfern/core/domain/time';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DateFormatter } from '../strings/dates';
import type { ClockState } from './clock';
import { getRuntimeDateFormatter } from './dateFormatter';
import type { RecordState } from './records/recordState';
import { selectSettings } from './records/selectors';
import { useRuntime } from './runtime';
import { useScreenStore } from './screenUpdates';

/** Re-renders only when the selected value changes under a shallow comparison. */
export function useRecords<Selected>(select: (state: RecordState) => Selected): Selected {
  return useScreenStore(useRuntime().records.state, select);
}

export function useSettings(): CompanionSettings {
  return useRecords(selectSettings);
}

export function useClock<Selected>(select: (state: ClockState) => Selected): Selected {
  return useStore(useRuntime().clock.state, useShallow(select));
}

export function useToday(): DayString {
  return useClock((clock) => clock.today);
}

export function useDateFormatter(): DateFormatter {
  const runtime = useRuntime();
  return useStore(runtime.clock.state, () => getRuntimeDateFormatter(runtime));
}
