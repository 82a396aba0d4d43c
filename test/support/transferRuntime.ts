import { selectAllTasks } from '@dayfern/mobile/src/store/records/selectors';
import { exportBackup } from '@dayfern/mobile/src/store/transfer/exportBackup';
import { applyImport, previewImport } from '@dayfern/mobile/src/store/transfer/importActions';

export function createPickedFile(name, text) {
  const bytes = Buffer.from(text);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export async function exportToFile(runtime) {
  let file;
  runtime.services.shareJsonFile = async (name, json) => {
    file = createPickedFile(name, json);
  };
  await exportBackup(runtime);
  return file;
}

export async function importFile(runtime, file, options = {}) {
  const { result } = await previewImport(runtime, file);
  return applyImport(runtime, result, { keepsPastDates: false, ...options });
}

/** The sorted titles of all loaded tasks that some screen shows. */
export function listTaskTitles({ records }) {
  return selectAllTasks(records.state.getState())
    .filter((task) => !task.purged)
    .map((task) => task.title)
    .sort();
}
