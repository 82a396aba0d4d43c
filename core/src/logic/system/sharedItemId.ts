import { v5 as createNameBasedUuid } from 'uuid';
import type { SharedItem } from '../../ports/systemServices';

/** The capture job id of `item`. A share that is read again after a kill gets the same ids. */
export function deriveSharedItemId(item: SharedItem): string {
  // JSON escapes lone surrogates, which uuid cannot encode.
  return createNameBasedUuid(JSON.stringify(item.value), createNameBasedUuid.URL);
}
