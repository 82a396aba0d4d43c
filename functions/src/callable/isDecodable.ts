const MAX_NESTING_DEPTH = 16;

/**
 * Whether the callable protocol's decoder accepts `value`. It runs before any handler, overflows
 * the stack on deep nesting, and logs the whole object that has an `@type` key it does not know.
 */
export function isDecodable(value: unknown, remainingDepth = MAX_NESTING_DEPTH): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (remainingDepth === 0 || '@type' in value) return false;
  return Object.values(value).every((child) => isDecodable(child, remainingDepth - 1));
}
