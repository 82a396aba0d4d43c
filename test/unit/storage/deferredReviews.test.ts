import { createReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { hasLocalContent } from '@dayfern/mobile/src/store/account/accountActions';
import { startMaintenance } from '@dayfern/mobile/src/store/records/startMaintenance';
import { saveEditedNote, selectReview } from '@dayfern/mobile/src/store/review/reviewNotes';
import { selectOfferedPeriod } from '@dayfern/mobile/src/store/review/reviewOffers';
import { getSyncEngine } from '@dayfern/mobile/src/store/sync/syncEngine';
import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { beforeEach, expect, test, vi } from 'vitest';
import { waitUntilIdle } from '../../support/syncedDevice';
import { createStartUpRuntime, createTestRuntime } from '../../support/testRuntime';
import { exportToFile } from '../../support/transferRuntime';

const PERIOD = createReviewPeriod('evening', '2027-01-07');

/** Its storage holds one review, which is not loaded. */
let runtime;

beforeEach(async () => {
  const previousRuntime = await createTestRuntime();
  saveEditedNote(previousRuntime, PERIOD, 'A quiet day');
  await previousRuntime.database.flush();
  runtime = await createStartUpRuntime(previousRuntime.services);
});

test('maintenance loads the reviews', async () => {
  startMaintenance(runtime);
  await waitUntilIdle();
  expect(selectReview(runtime.records.state.getState(), PERIOD).noteText).toBe('A quiet day');
});

test('no review is offered before the reviews are loaded', () => {
  addTasks(runtime, [{ title: 'Buy milk', source: 'typed', dueDate: PERIOD.periodStart }]);
  expect(selectOfferedPeriod(runtime.records.state.getState(), [PERIOD])).toBeUndefined();
});

test('a review is offered again after an erase', async () => {
  await runtime.records.loadReviews();
  await runtime.database.eraseAll();
  addTasks(runtime, [{ title: 'Buy milk', source: 'typed', dueDate: PERIOD.periodStart }]);
  expect(selectOfferedPeriod(runtime.records.state.getState(), [PERIOD])).toBe(PERIOD);
});

test('an unloaded review counts as unsynced', async () => {
  expect(await getSyncEngine(runtime).countUnsyncedRecords()).toBe(1);
});

test('an unloaded review counts as local content', async () => {
  expect(await hasLocalContent(runtime)).toBe(true);
});

test('a backup includes an unloaded review', async () => {
  const file = await exportToFile(runtime);
  expect(JSON.parse(await file.readBytes()).reviews).toMatchObject([{ noteText: 'A quiet day' }]);
});

test('a failed read of the reviews is reported instead of showing none', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  vi.spyOn(runtime.services.storage, 'multiGet').mockRejectedValueOnce(new Error('Read failed'));
  await expect(runtime.records.loadReviews()).rejects.toThrow('Read failed');
  expect(runtime.records.state.getState().loadStatus).toBe('readFailed');
});
