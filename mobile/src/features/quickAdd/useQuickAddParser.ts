import type { DayString } from '@dayfern/core/domain/time';
import {
  analyzeQuickAdd,
  type QuickAddField,
  type QuickAddResult,
} from '@dayfern/core/logic/quickAdd/parseQuickAdd';
import type { Device } from '@dayfern/core/ports/device';
import { useRuntime } from '../../store/runtime';

export type ParsedEntry = { result: QuickAddResult; typedFields: QuickAddField[] };

type QuickAddParser = (text: string, ignoredFields: readonly QuickAddField[]) => ParsedEntry;

/** Returns a parser bound to the device's clock and locale. Undated text gets `defaultDay`. */
export function createQuickAddParser(device: Device, defaultDay: DayString | null): QuickAddParser {
  return (text, ignoredFields) => {
    const options = {
      now: new Date(device.getNow()),
      locale: device.getLocale(),
      ignoredFields,
      defaultDay,
    };
    const { result, typedFields } = analyzeQuickAdd(text, options);
    return { result: { ...result, dueDate: result.dueDate ?? defaultDay }, typedFields };
  };
}

export function useQuickAddParser(defaultDay: DayString | null): QuickAddParser {
  return createQuickAddParser(useRuntime().services.device, defaultDay);
}
