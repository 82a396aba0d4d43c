import {
  buildRecordBatch,
  getBatchRecords,
  type CollectionName,
  type RecordBatch,
  type RecordTypes,
} from '@dayfern/core/domain/collections';
import type { Timestamp } from '@dayfern/core/domain/time';
import { revertRecord } from '@dayfern/core/logic/records/revertRecord';
import { stampRecord } from '@dayfern/core/logic/records/stampRecord';
import type { Device } from '@dayfern/core/ports/device';
import type { LocalDatabase } from '../storage/localDatabase';
import { createRecordRepository, type RecordRepository } from './recordRepository';
import type { RecordState } from './recordState';
import { selectSettings, selectTask } from './selectors';

export type Undo = () => void;

export interface RecordStore extends RecordRepository {
  /**
   * Stamps and commits local edits; unchanged records are skipped. The returned Undo reverts the
   * records that existed before, and leaves newly created ones.
   */
  save(batch: RecordBatch, now?: Timestamp): Undo;
}

const RECORD_FINDERS: {
  [Name in CollectionName]: (state: RecordState, id: string) => RecordTypes[Name] | undefined;
} = {
  tasks: selectTask,
  lists: (state, id) => state.lists.get(id),
  reviews: (state, id) => state.reviews.get(id),
  memory: (state, id) => state.memory.get(id),
  settings: selectSettings,
};

/** Settings that were never saved are found as DEFAULT_SETTINGS. */
export function findRecord<Name extends CollectionName>(
  state: RecordState,
  name: Name,
  id: string,
): RecordTypes[Name] | undefined {
  return RECORD_FINDERS[name](state, id);
}

export function createRecordStore(database: LocalDatabase, device: Device): RecordStore {
  const repository = createRecordRepository(database, device);

  function saveRecords(batch: RecordBatch, now = device.getNow()): Undo {
    const stateBefore = repository.state.getState();
    const saved = buildRecordBatch((name) =>
      getBatchRecords(batch, name)
        .map((edited) => stampRecord(name, findRecord(stateBefore, name, edited.id), edited, now))
        .filter((record) => record !== null),
    );
    repository.commit(saved);

    return () => {
      const reverted = buildRecordBatch((name) =>
        getBatchRecords(saved, name).flatMap((after) => {
          const before = findRecord(stateBefore, name, after.id);
          const current = findRecord(repository.state.getState(), name, after.id);
          return before && current ? [revertRecord(before, after, current)] : [];
        }),
      );
      saveRecords(reverted);
    };
  }

  return { ...repository, save: saveRecords };
}
