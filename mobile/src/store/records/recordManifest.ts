import {
  createArrayGuard,
  createObjectGuard,
  isNumber,
} from '@dayfern/core/logic/storage/fieldGuards';
import type { LocalDatabase } from '../storage/localDatabase';

export const MANIFEST_KEY = 'recordManifest';

type StoredManifest = {
  /** History buckets that hold no dirty task. If this list is lost, sync reads every bucket. */
  syncedBuckets: number[];
  repairCount: number;
};

export interface RecordManifest {
  load(): Promise<void>;
  isBucketSynced(bucketIndex: number): boolean;
  setBucketsSynced(bucketIndexes: readonly number[], isSynced: boolean): void;
  getRepairCount(): number;
  recordRepair(): void;
  /** Resets the copy in memory. It writes nothing. */
  clear(): void;
}

const isStoredManifest = createObjectGuard<StoredManifest>({
  syncedBuckets: createArrayGuard(isNumber),
  repairCount: isNumber,
});

export function createRecordManifest(database: LocalDatabase): RecordManifest {
  let syncedBuckets = new Set<number>();
  let repairCount = 0;

  function writeManifest(): void {
    const manifest: StoredManifest = { syncedBuckets: [...syncedBuckets], repairCount };
    database.writeValue(MANIFEST_KEY, manifest);
  }

  return {
    async load() {
      const [manifest] = await database.readValues([MANIFEST_KEY]);
      if (!isStoredManifest(manifest)) return;
      syncedBuckets = new Set(manifest.syncedBuckets);
      repairCount = manifest.repairCount;
    },
    isBucketSynced: (bucketIndex) => syncedBuckets.has(bucketIndex),
    setBucketsSynced(bucketIndexes, isSynced) {
      const sizeBefore = syncedBuckets.size;
      for (const bucketIndex of bucketIndexes) {
        if (isSynced) syncedBuckets.add(bucketIndex);
        else syncedBuckets.delete(bucketIndex);
      }
      if (syncedBuckets.size !== sizeBefore) writeManifest();
    },
    getRepairCount: () => repairCount,
    recordRepair() {
      repairCount += 1;
      writeManifest();
    },
    clear() {
      syncedBuckets.clear();
      repairCount = 0;
    },
  };
}
