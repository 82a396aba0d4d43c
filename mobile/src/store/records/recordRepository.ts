import {
  COLLECTION_NAMES,
  getBatchRecords,
  type CollectionName,
  type RecordBatch,
  type RecordMaps,
  type RecordTypes,
} from '@dayfern/core/domain/collections';
import { memoizeAsync } from '@dayfern/core/logic/memoize';
import type { Task } from '@dayfern/core/domain/task';
import {
  ACTIVE_LAYOUTS,
  getBucketIndex,
  getBucketKey,
  HISTORY_LAYOUT,
  isArchivable,
  listBucketIndexes,
} from '@dayfern/core/logic/storage/bucketLayout';
import { listOpenTasks } from '@dayfern/core/logic/tasks/views';
import type { Device } from '@dayfern/core/ports/device';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NewerFormatError, type LocalDatabase } from '../storage/localDatabase';
import { createBucketTable, type BucketTable } from './bucketTable';
import { createRecordManifest, MANIFEST_KEY } from './recordManifest';
import { INITIAL_RECORD_STATE, updateRecordMap, type RecordState } from './recordState';
import { createTaskArchive, listInactiveSuccessorIds } from './taskArchive';

/** Keeps the records in memory and in storage the same. */
export interface RecordRepository {
  state: StoreApi<RecordState>;
  /** Reads what the planner needs. A failure is reported through `loadStatus`; call again to retry. */
  load(): Promise<void>;
  /** Reviews accumulate, so start-up does not wait for them. A failure also sets `loadStatus`. */
  loadReviews(): Promise<void>;
  /** Reads all that `load` omits: the reviews, and the archived tasks into `historyTasks`. */
  loadHistory(): Promise<void>;
  /** Reads the reviews, and only the history buckets that may hold a dirty task. */
  loadUnsyncedHistory(): Promise<void>;
  /** Reads only the history buckets that would hold `taskIds`. */
  loadArchivedTasks(taskIds: readonly string[]): Promise<void>;
  /** Reads the archived successor of each reopened occurrence of a repeat. */
  loadArchivedSuccessors(): Promise<void>;
  /** The one way in for every change: updates memory at once and queues the write. */
  commit(batch: RecordBatch): void;
  /** Moves old completed tasks and tombstones out of the buckets that start-up reads. */
  archiveTasks(): Promise<void>;
  /** Rises each time a damaged bucket is rewritten without its unreadable records. */
  getRepairCount(): number;
  /** Removes every record from memory and storage. */
  erase(): Promise<void>;
}

type ActiveTables = { [Name in CollectionName]: BucketTable<RecordTypes[Name]> };

const START_UP_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'reviews');

function listRecordKeys(): string[] {
  const bucketKeys = [...Object.values(ACTIVE_LAYOUTS), HISTORY_LAYOUT].flatMap((layout) =>
    listBucketIndexes(layout).map((bucketIndex) => getBucketKey(layout, bucketIndex)),
  );
  return [MANIFEST_KEY, ...bucketKeys];
}

export function createRecordRepository(database: LocalDatabase, device: Device): RecordRepository {
  const state = createStore(() => INITIAL_RECORD_STATE);
  const manifest = createRecordManifest(database);
  const tables = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      createBucketTable(database, name, ACTIVE_LAYOUTS[name], manifest.recordRepair),
    ]),
  ) as ActiveTables;
  const historyTable = createBucketTable(database, 'tasks', HISTORY_LAYOUT, manifest.recordRepair);
  const archive = createTaskArchive(tables.tasks, historyTable, manifest);

  // A repair updates the manifest, so every table waits for it.
  const loadManifest = memoizeAsync(manifest.load);

  async function loadCollection<Name extends CollectionName>(
    name: Name,
    table: ActiveTables[Name],
  ): Promise<void> {
    const [buckets] = await Promise.all([
      table.readBuckets(listBucketIndexes(ACTIVE_LAYOUTS[name])),
      loadManifest(),
    ]);
    const maps: RecordMaps = state.getState();
    state.setState({ [name]: updateRecordMap(maps[name], table.loadBuckets(buckets)) });
  }

  function reportLoadFailure(error: unknown): void {
    console.warn('Failed to load the records', error);
    state.setState({
      loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed',
    });
  }

  const loadReviews = memoizeAsync(async () => {
    try {
      await loadCollection('reviews', tables.reviews);
      state.setState({ areReviewsLoaded: true });
    } catch (error) {
      reportLoadFailure(error);
      throw error;
    }
  });

  async function loadHistoryBuckets(bucketIndexes: readonly number[]): Promise<void> {
    const buckets = await historyTable.readBuckets(bucketIndexes);
    if (buckets.length === 0) return;
    state.setState(archive.loadHistoryBuckets(state.getState(), buckets, device.getNow()));
  }

  async function loadReviewsAndHistory(bucketIndexes: readonly number[]): Promise<void> {
    assertLoaded();
    await loadHistoryBuckets(bucketIndexes);
    await loadReviews();
  }

  function loadArchivedTasks(taskIds: readonly string[]): Promise<void> {
    return loadHistoryBuckets([
      ...new Set(taskIds.map((id) => getBucketIndex(HISTORY_LAYOUT, id))),
    ]);
  }

  function loadArchivedSuccessors(): Promise<void> {
    return loadArchivedTasks(listInactiveSuccessorIds(state.getState().tasks));
  }

  function assertLoaded(): void {
    const { loadStatus } = state.getState();
    if (loadStatus !== 'ready') throw new Error(`loadStatus is "${loadStatus}", expected "ready"`);
  }

  function storeRecords<Name extends CollectionName>(
    name: Name,
    batch: RecordBatch,
  ): ReadonlyMap<string, RecordTypes[Name]> {
    const records = getBatchRecords(batch, name);
    const maps: RecordMaps = state.getState();
    tables[name].putRecords(records, 'anyOrder');
    return updateRecordMap(maps[name], records);
  }

  function commitRecords(batch: RecordBatch): void {
    if (COLLECTION_NAMES.every((name) => getBatchRecords(batch, name).length === 0)) return;
    assertLoaded();
    state.setState({
      settings: storeRecords('settings', batch),
      lists: storeRecords('lists', batch),
      memory: storeRecords('memory', batch),
      reviews: storeRecords('reviews', batch),
      ...archive.storeTasks(state.getState(), getBatchRecords(batch, 'tasks'), device.getNow()),
    });
  }

  function listArchivableTasks(): Task[] {
    const now = device.getNow();
    return [...state.getState().tasks.values()].filter((task) => isArchivable(task, now));
  }

  function clearMemory(): void {
    for (const table of [...Object.values(tables), historyTable]) table.clearBuckets();
    manifest.clear();
    state.setState({
      ...INITIAL_RECORD_STATE,
      loadStatus: 'ready',
      isHistoryLoaded: true,
      areReviewsLoaded: true,
    });
  }

  database.subscribeToErase(clearMemory);

  return {
    state,
    commit: commitRecords,
    getRepairCount: manifest.getRepairCount,
    loadReviews,
    loadArchivedTasks,
    loadArchivedSuccessors,
    async load() {
      try {
        await Promise.all(
          START_UP_COLLECTION_NAMES.map((name) => loadCollection(name, tables[name])),
        );
        state.setState(({ tasks }) => ({ sortedOpenTasks: listOpenTasks(tasks.values()) }));
        await loadArchivedSuccessors();
        state.setState({ loadStatus: 'ready' });
      } catch (error) {
        reportLoadFailure(error);
      }
    },
    loadHistory: memoizeAsync(async () => {
      await loadReviewsAndHistory(listBucketIndexes(HISTORY_LAYOUT));
      state.setState({ isHistoryLoaded: true });
    }),
    loadUnsyncedHistory: () =>
      loadReviewsAndHistory(
        listBucketIndexes(HISTORY_LAYOUT).filter((index) => !manifest.isBucketSynced(index)),
      ),
    async archiveTasks() {
      await loadArchivedTasks(listArchivableTasks().map((task) => task.id));
      commitRecords({ tasks: listArchivableTasks() });
    },
    async erase() {
      database.removeValues(listRecordKeys());
      clearMemory();
      await database.flush();
    },
  };
}
