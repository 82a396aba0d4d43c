import type { CollectionName, RecordTypes } from '@dayfern/core/domain/collections';
import {
  getBucketIndex,
  getBucketKey,
  type BucketLayout,
} from '@dayfern/core/logic/storage/bucketLayout';
import { ROW_CODECS } from '@dayfern/core/logic/storage/recordRows';
import type { LocalDatabase } from '../storage/localDatabase';
import type { WriteOrder } from '../storage/writeQueue';

export type StoredBucket<Item> = { bucketIndex: number; items: Item[]; isDamaged: boolean };

/** The stored buckets of one collection, and a copy in memory of those that are loaded. */
export interface BucketTable<Item> {
  /** Reads the given buckets, except those already loaded. Pass the result to `loadBuckets`. */
  readBuckets(bucketIndexes: readonly number[]): Promise<StoredBucket<Item>[]>;
  /**
   * Returns the newly loaded records and rewrites damaged buckets. It is synchronous, so that the
   * caller can publish the records before any commit sees their bucket as loaded.
   */
  loadBuckets(storedBuckets: readonly StoredBucket<Item>[]): Item[];
  /** Undefined unless the bucket is loaded. */
  getBucket(bucketIndex: number): readonly Item[] | undefined;
  putRecords(records: readonly Item[], order: WriteOrder): void;
  removeRecords(records: readonly Item[]): void;
  /** Marks every bucket as loaded and empty. It writes nothing. */
  clearBuckets(): void;
}

export function createBucketTable<Name extends CollectionName>(
  database: LocalDatabase,
  name: Name,
  layout: BucketLayout,
  onDamage: () => void,
): BucketTable<RecordTypes[Name]> {
  type Item = RecordTypes[Name];
  const { encodeRow, decodeRow } = ROW_CODECS[name];
  // Each array is immutable, so a queued write keeps the snapshot that it was given.
  const buckets = new Array<readonly Item[] | undefined>(layout.bucketCount);

  function writeBucket(bucketIndex: number, items: readonly Item[], order: WriteOrder): void {
    buckets[bucketIndex] = items;
    database.writeRows(getBucketKey(layout, bucketIndex), () => items.map(encodeRow), order);
  }

  function groupByBucket(records: readonly Item[]): Map<number, Map<string, Item>> {
    const groups = new Map<number, Map<string, Item>>();
    for (const record of records) {
      const bucketIndex = getBucketIndex(layout, record.id);
      groups.set(bucketIndex, (groups.get(bucketIndex) ?? new Map()).set(record.id, record));
    }
    return groups;
  }

  function listOtherItems(bucketIndex: number, excluded: Map<string, Item>): Item[] {
    const items = buckets[bucketIndex];
    if (!items) throw new Error(`Bucket "${getBucketKey(layout, bucketIndex)}" is not loaded`);
    return items.filter((item) => !excluded.has(item.id));
  }

  return {
    async readBuckets(bucketIndexes) {
      const unloadedIndexes = bucketIndexes.filter((bucketIndex) => !buckets[bucketIndex]);
      const keys = unloadedIndexes.map((bucketIndex) => getBucketKey(layout, bucketIndex));
      const results = await database.readRows(keys, decodeRow);
      return unloadedIndexes.map((bucketIndex, index) => ({
        bucketIndex,
        ...(results[index] ?? { items: [], isDamaged: false }),
      }));
    },
    loadBuckets(storedBuckets) {
      const newBuckets = storedBuckets.filter(({ bucketIndex }) => !buckets[bucketIndex]);
      for (const { bucketIndex, items, isDamaged } of newBuckets) {
        buckets[bucketIndex] = items;
        if (isDamaged) {
          onDamage();
          writeBucket(bucketIndex, items, 'inOrder');
        }
      }
      return newBuckets.flatMap(({ items }) => items);
    },
    getBucket: (bucketIndex) => buckets[bucketIndex],
    putRecords(records, order) {
      for (const [bucketIndex, group] of groupByBucket(records)) {
        writeBucket(bucketIndex, [...listOtherItems(bucketIndex, group), ...group.values()], order);
      }
    },
    removeRecords(records) {
      for (const [bucketIndex, group] of groupByBucket(records)) {
        writeBucket(bucketIndex, listOtherItems(bucketIndex, group), 'inOrder');
      }
    },
    clearBuckets: () => void buckets.fill([]),
  };
}
