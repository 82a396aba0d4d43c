import type { RecordBatch, RecordMaps } from '@dayfern/core/domain/collections';
import { checkFile } from '@dayfern/core/logic/import/fileChecks';
import type { ImportResult } from '@dayfern/core/logic/import/importResult';
import { scaleProgress } from '@dayfern/core/logic/import/job';
import { planImport } from '@dayfern/core/logic/import/planImport';
import { planUndo } from '@dayfern/core/logic/import/planUndo';
import { readImportBytes } from '@dayfern/core/logic/import/readImport';
import { summarizeImport, type ImportSummary } from '@dayfern/core/logic/import/summarizeImport';
import type { PickedFile } from '@dayfern/core/ports/transferServices';
import type { Runtime } from '../runtime';
import { getSentRecords } from '../sync/sentRecords';
import { commitPlan, loadSnapshot } from './recordSnapshot';
import { runJobInSlices, type JobObserver } from './runJobInSlices';

export type ImportPreview = { fileName: string; result: ImportResult; summary: ImportSummary };

export type AppliedImport = {
  records: Required<RecordBatch>;
  previousRecords: RecordMaps;
  /** False if a write failed. The records are then in memory, and the write queue retries. */
  isStored: boolean;
};

/** The share of the preview's progress that reading the file takes. */
const READ_SHARE = 0.9;

/** Reads `file` and counts what importing it would change. It saves nothing. */
export async function previewImport(
  runtime: Runtime,
  file: PickedFile,
  observer: JobObserver = {},
): Promise<ImportPreview> {
  checkFile(file.name, file.byteCount);
  const { device } = runtime.services;
  const now = device.getNow();
  const { today } = runtime.clock.state.getState();

  const options = { now: new Date(now), timeZone: device.getTimeZone() };
  const readJob = readImportBytes(file.name, await file.readBytes(), options);
  const result = await runJobInSlices(scaleProgress(readJob, 0, READ_SHARE), observer);

  const snapshot = await loadSnapshot(runtime);
  const planJob = planImport(result, snapshot, { now, today, keepsPastDates: true });
  const plan = await runJobInSlices(scaleProgress(planJob, READ_SHARE, 1), observer);
  return { fileName: file.name, result, summary: summarizeImport(result, plan, snapshot, today) };
}

/** An aborted import leaves nothing behind: it stops before the one commit, or is undone after it. */
export async function applyImport(
  runtime: Runtime,
  result: ImportResult,
  { keepsPastDates, ...observer }: { keepsPastDates: boolean } & JobObserver,
): Promise<AppliedImport> {
  const previousRecords = await loadSnapshot(runtime);
  const now = runtime.services.device.getNow();
  const { today } = runtime.clock.state.getState();
  const records = await runJobInSlices(
    planImport(result, previousRecords, { now, today, keepsPastDates }),
    observer,
  );

  commitPlan(runtime, records, previousRecords);
  const isStored = await runtime.database.flush().then(
    () => true,
    () => false,
  );
  const appliedImport = { records, previousRecords, isStored };
  if (observer.signal?.aborted) await undoImport(runtime, appliedImport);
  return appliedImport;
}

function wasImportSent(runtime: Runtime, { records }: AppliedImport): boolean {
  const sentRecords = getSentRecords(runtime);
  return Object.values(records)
    .flat()
    .some((record) => sentRecords.has(record));
}

export async function undoImport(
  runtime: Runtime,
  appliedImport: AppliedImport,
  observer: JobObserver = {},
): Promise<void> {
  const snapshot = await loadSnapshot(runtime);
  const wasSent = wasImportSent(runtime, appliedImport);
  const job = planUndo(appliedImport.records, {
    before: appliedImport.previousRecords,
    current: snapshot,
    now: runtime.services.device.getNow(),
    wasSent,
  });
  const plan = await runJobInSlices(job, observer);

  // The first push of the import can start between two slices, which invalidates the plan.
  if (wasSent === wasImportSent(runtime, appliedImport)) commitPlan(runtime, plan, snapshot);
  else await undoImport(runtime, appliedImport, observer);
}
