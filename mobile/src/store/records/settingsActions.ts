import type { CompanionSettings } from '@dayfern/core/domain/settings';
import type { Runtime } from '../runtime';
import { selectSettings } from './selectors';

export function updateSettings({ records }: Runtime, changes: Partial<CompanionSettings>): void {
  records.save({ settings: [{ ...selectSettings(records.state.getState()), ...changes }] });
}
