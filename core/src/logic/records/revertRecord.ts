import isEqual from 'fast-deep-equal';

/**
 * Undoes the edit that turned `before` into `after`. A field that has changed again since then
 * keeps its `current` value, so Undo never discards a later local or remote edit.
 */
export function revertRecord<Fields extends object>(
  before: Fields,
  after: Fields,
  current: Fields,
): Fields {
  const reverted = { ...current };
  for (const field in before) {
    if (isEqual(current[field], after[field])) reverted[field] = before[field];
  }
  return reverted;
}
