// Start-up checks thousands of stored records, so these replace the slower valibot schemas there.

type Guard = (value: unknown) => boolean;
export type FieldGuards<Fields> = { [Field in keyof Fields]-?: Guard };

export const isString = (value: unknown): value is string => typeof value === 'string';
export const isNumber = (value: unknown): value is number => typeof value === 'number';
export const isBoolean = (value: unknown): value is boolean => typeof value === 'boolean';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function createPatternGuard(pattern: RegExp): (value: unknown) => value is string {
  return (value): value is string => isString(value) && pattern.test(value);
}

export const isDay = createPatternGuard(/^\d+-\d\d-\d\d$/);
export const isTime = createPatternGuard(/^\d\d:\d\d$/);
export const isWallClock = createPatternGuard(/^\d+-\d\d-\d\dT\d\d:\d\d$/);

export function createEnumGuard(options: readonly unknown[]): Guard {
  return (value) => options.includes(value);
}

export function createNullableGuard(guard: Guard): Guard {
  return (value) => value === null || guard(value);
}

export function createArrayGuard(itemGuard: Guard): Guard {
  return (value) => Array.isArray(value) && value.every(itemGuard);
}

export function createObjectGuard<Fields>(
  guards: FieldGuards<Fields>,
): (value: unknown) => value is Fields {
  const entries = Object.entries<Guard>(guards);
  return (value): value is Fields =>
    isObject(value) && entries.every(([field, guard]) => guard(value[field]));
}
