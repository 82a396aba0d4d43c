import { CallError } from '@dayfern/core/ports/callable';

export function readCountSetting(
  settings: NodeJS.Dict<string>,
  name: string,
  defaultCount: number,
): number {
  const value = settings[name];
  if (!value) return defaultCount;
  if (!/^\d{1,12}$/.test(value)) {
    throw new CallError('notConfigured', `Setting ${name} is "${value}"; expected a whole number`);
  }
  return Number(value);
}
