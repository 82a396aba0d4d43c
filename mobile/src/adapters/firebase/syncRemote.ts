// TODO: scaffold, replaced by the feature's implementation.
import type { SyncRemote } from '@dayfern/core/ports/syncRemote';
import type { Firestore } from 'firebase/firestore';

export function createSyncRemote(_getFirestore: () => Firestore): SyncRemote {
  return {};
}
