import { CallError } from '../ports/callable';

/** Call this when the setting is needed, not at start-up, so that unrelated features keep working. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new CallError('notConfigured', `Setting ${name} is missing`);
  return value;
}
