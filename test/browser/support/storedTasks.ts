import { createMemoryStorage, createTestRuntime } from '../../support/testRuntime';

/** The tasks that a restart of the app would load, with the fields that no screen shows. */
export async function readStoredTasks(page) {
  const entries = await page.evaluate(() => Object.entries(localStorage));
  const { records } = await createTestRuntime({ storage: createMemoryStorage(new Map(entries)) });
  return [...records.state.getState().tasks.values()];
}
