import { reloadAppAsync } from 'expo';
import { Keyboard } from 'react-native';
import type { Runtime } from '../store/runtime';
import { useSheetStore } from '../ui/sheet/sheetStore';
import { markLaunchUrlHandled } from './system/links';

/**
 * Hermes caches the UTC offset, so `Date` follows a new time zone only in a new JavaScript runtime.
 * The clock notifies every minute, so a reload that would interrupt editing happens later.
 */
export function reloadOnTimeZoneChange({ clock, database }: Runtime): void {
  const launchTimeZone = clock.state.getState().timeZone;

  clock.state.subscribe(({ timeZone }) => {
    const isEditing = Keyboard.isVisible() || useSheetStore.getState().entries.length > 0;
    if (timeZone === launchTimeZone || isEditing) return;
    database
      .flush()
      .then(markLaunchUrlHandled)
      .then(() => reloadAppAsync(`Time zone changed to ${timeZone}`))
      .catch((error: unknown) => console.warn(`Failed to reload for time zone ${timeZone}`, error));
  });
}
