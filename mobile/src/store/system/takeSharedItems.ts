import { deriveSharedItemId } from '@dayfern/core/logic/system/sharedItemId';
import isEqual from 'fast-deep-equal';
import { enqueueSharedImage, enqueueSharedText } from '../capture/sharedCaptures';
import type { Runtime } from '../runtime';

/**
 * Stores a capture job for each shared item, and only then clears the share. Resolves with the
 * count of unsupported items. A storage failure rejects and keeps the share for the next attempt.
 */
export async function takeSharedItems(runtime: Runtime): Promise<number> {
  const { shareInbox } = runtime.services;
  const items = shareInbox.readItems();
  if (items.length === 0) return 0;

  for (const item of items) {
    const id = deriveSharedItemId(item);
    if (item.kind === 'image') await enqueueSharedImage(runtime, { id, uri: item.value });
    if (item.kind === 'text') await enqueueSharedText(runtime, { id, text: item.value });
  }

  const unsupportedCount = items.filter((item) => item.kind === 'unsupported').length;
  const wasReplaced = !isEqual(shareInbox.readItems(), items);
  if (wasReplaced) return unsupportedCount + (await takeSharedItems(runtime));

  shareInbox.clearItems();
  return unsupportedCount;
}
