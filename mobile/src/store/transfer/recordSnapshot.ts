import {
  buildRecordBatch,
  getBatchRecords,
  type RecordBatch,
  type RecordMaps,
} from '@dayfern/core/domain/collections';
import { mergeRecords } from '@dayfern/core/logic/records/mergeRecords';
import type { Runtime } from '../runtime';

function takeSnapshot({ records }: Runtime): RecordMaps {
  const state = records.state.getState();
  return { ...state, tasks: new Map([...state.historyTasks, ...state.tasks]) };
}

/** Every record on the device, archived tasks included. */
export async function loadSnapshot(runtime: Runtime): Promise<RecordMaps> {
  await runtime.records.loadHistory();
  return takeSnapshot(runtime);
}

/** Commits records planned against `snapshot`. A record that has changed since then is merged. */
export function commitPlan(runtime: Runtime, plan: RecordBatch, snapshot: RecordMaps): void {
  const current = takeSnapshot(runtime);
  runtime.records.commit(
    buildRecordBatch((name) =>
      getBatchRecords(plan, name).map((record) => {
        const currentRecord = current[name].get(record.id);
        const hasChanged = currentRecord && currentRecord !== snapshot[name].get(record.id);
        return hasChanged ? mergeRecords(name, record, currentRecord) : record;
      }),
    ),
  );
}
