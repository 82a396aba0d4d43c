import isEqual from 'fast-deep-equal';

export function pickChangedFields<Fields extends object>(
  initial: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in edited) {
    if (!isEqual(initial[field], edited[field])) changes[field] = edited[field];
  }
  return changes;
}
