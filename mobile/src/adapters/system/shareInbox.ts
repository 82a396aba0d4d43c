import type { SharedItem, ShareInbox } from '@dayfern/core/ports/systemServices';
import { clearSharedPayloads, getSharedPayloads, type ShareType } from 'expo-sharing';

const ITEM_KINDS: Partial<Record<ShareType, SharedItem['kind']>> = {
  image: 'image',
  text: 'text',
  url: 'text',
};

/** Reads the unresolved payloads, because resolving a shared URL would download it. */
export const shareInbox: ShareInbox = {
  readItems: () =>
    getSharedPayloads().map(({ shareType, value }) => ({
      kind: ITEM_KINDS[shareType] ?? 'unsupported',
      value,
    })),
  clearItems: () => clearSharedPayloads(),
};
