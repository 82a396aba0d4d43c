import { MINUTE_MS, type DayString, type TimeString } from '@dayfern/core/domain/time';
import { toDayString, toTimeString } from '@dayfern/core/logic/days';
import type { Device, Unsubscribe } from '@dayfern/core/ports/device';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ClockState = { today: DayString; time: TimeString; timeZone: string };

export interface Clock {
  state: StoreApi<ClockState>;
  /** Updates the state at each minute boundary and on resume. */
  start(): Unsubscribe;
}

function readClock(device: Device): ClockState {
  const now = device.getNow();
  return { today: toDayString(now), time: toTimeString(now), timeZone: device.getTimeZone() };
}

export function createClock(device: Device): Clock {
  const state = createStore(() => readClock(device));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateState(): void {
    clearTimeout(timer);
    timer = setTimeout(updateState, MINUTE_MS - (device.getNow() % MINUTE_MS));
    state.setState(readClock(device));
  }

  return {
    state,
    start() {
      updateState();
      const unsubscribe = device.subscribeToResume(updateState);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
