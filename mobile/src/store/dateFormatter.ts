import { getDateFormatter, type DateFormatter } from '../strings/dates';
import type { Runtime } from './runtime';

/** For event handlers. Components call useDateFormatter, which also re-renders at midnight. */
export function getRuntimeDateFormatter({ services: { device }, clock }: Runtime): DateFormatter {
  return getDateFormatter(
    device.getLocale(),
    device.getUses24HourClock(),
    clock.state.getState().today,
  );
}
