import { writeBackup } from '@dayfern/core/logic/backup/writeBackup';
import type { Runtime } from '../runtime';
import { loadSnapshot } from './recordSnapshot';
import { runJobInSlices, type JobObserver } from './runJobInSlices';

/** Rejects if the history cannot be read, so that a backup is never incomplete. */
export async function exportBackup(runtime: Runtime, observer: JobObserver = {}): Promise<void> {
  const { services, clock, database } = runtime;
  const eraseSignal = database.getEraseSignal();
  const job = writeBackup(await loadSnapshot(runtime), services.device.getNow());
  const json = await runJobInSlices(job, observer);
  if (eraseSignal.aborted) return;
  await services.shareJsonFile(`dayfern-backup-${clock.state.getState().today}.json`, json);
}
