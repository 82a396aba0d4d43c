import {
  buildRecordBatch,
  COLLECTION_NAMES,
  getBatchRecords,
  type CollectionName,
  type RecordBatch,
  type RecordMaps,
  type RecordTypes,
} from '@dayfern/core/domain/collections';
import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import type { Timestamp } from '@dayfern/core/domain/time';
import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { revertRecord } from '@dayfern/core/logic/records/revertRecord';
import { stampRecord } from '@dayfern/core/logic/records/stampRecord';
import type { Device } from '@dayfern/core/ports/device';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../storage/localDatabase';
import { INITIAL_RECORD_STATE, type RecordState } from './recordState';
import { selectSettings, selectTask } from './selectors';

export type Undo = () => void;

export interface RecordStore {
  state: StoreApi<RecordState>;
  /** Reads the active records. A failure is reported through `loadStatus`; call again to retry. */
  load(): Promise<void>;
  /** Reads the archived tasks into `historyTasks`. */
  loadHistory(): Promise<void>;
  /** The one way in for every change: updates memory at once and queues the write. */
  commit(batch: RecordBatch): void;
  /**
   * Stamps and commits local edits; unchanged records are skipped. The returned Undo reverts the
   * records that existed before, and leaves newly created ones.
   */
  save(batch: RecordBatch, now?: Timestamp): Undo;
  /** Removes every record from memory and storage. */
  erase(): Promise<void>;
}

type RecordFinders = {
  [Name in CollectionName]: (state: RecordState, id: string) => RecordTypes[Name] | undefined;
};

const RECORD_FINDERS: RecordFinders = {
  tasks: selectTask,
  lists: (state, id) => state.lists.get(id),
  reviews: (state, id) => state.reviews.get(id),
  memory: (state, id) => state.memory.get(id),
  settings: selectSettings,
};

export function createRecordStore(database: LocalDatabase, device: Device): RecordStore {
  const state = createStore(() => INITIAL_RECORD_STATE);

  function commit(batch: RecordBatch): void {
    const maps: RecordMaps = state.getState();
    const changedMaps: Record<string, Map<string, SyncedRecord>> = {};
    for (const name of COLLECTION_NAMES) {
      const records = getBatchRecords(batch, name);
      if (records.length === 0) continue;
      const map = new Map<string, SyncedRecord>(maps[name]);
      for (const record of records) map.set(record.id, record);
      changedMaps[name] = map;
      database.writeValue(name, [...map.values()]);
    }
    state.setState(changedMaps);
  }

  function save(batch: RecordBatch, now = device.getNow()): Undo {
    const stateBefore = state.getState();
    const saved = buildRecordBatch((name) =>
      getBatchRecords(batch, name)
        .map((edited) =>
          stampRecord(name, RECORD_FINDERS[name](stateBefore, edited.id), edited, now),
        )
        .filter((record) => record !== null),
    );
    commit(saved);

    return () => {
      const reverted = buildRecordBatch((name) =>
        getBatchRecords(saved, name).flatMap((after) => {
          const before = RECORD_FINDERS[name](stateBefore, after.id);
          const current = RECORD_FINDERS[name](state.getState(), after.id);
          return before && current ? [revertRecord(before, after, current)] : [];
        }),
      );
      save(reverted);
    };
  }

  database.subscribeToErase(() => state.setState({ ...INITIAL_RECORD_STATE, loadStatus: 'ready' }));

  return {
    state,
    commit,
    save,
    load: memoizeAsync(async () => {
      const values = await database.readValues<SyncedRecord[]>(COLLECTION_NAMES);
      const maps = COLLECTION_NAMES.map((name, index) => [
        name,
        new Map(values[index]?.map((record) => [record.id, record])),
      ]);
      state.setState({ ...Object.fromEntries(maps), loadStatus: 'ready' });
    }),
    loadHistory: async () => state.setState({ isHistoryLoaded: true }),
    async erase() {
      state.setState({ ...INITIAL_RECORD_STATE, loadStatus: 'ready' });
      database.removeValues(COLLECTION_NAMES);
      await database.flush();
    },
  };
}
