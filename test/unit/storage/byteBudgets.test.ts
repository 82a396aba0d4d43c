import { DAY_MS } from '@dayfern/core/domain/time';
import { toDayString } from '@dayfern/core/logic/days';
import { ORDER_GAP } from '@dayfern/core/logic/ordering';
import { selectOpenTasks } from '@dayfern/mobile/src/store/records/selectors';
import { completeTask } from '@dayfern/mobile/src/store/tasks/taskActions';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { SAMPLE_RECORDS } from '../../support/sampleRecords';
import { createTasks } from '../../support/syncedDevice';
import {
  createMemoryStorage,
  createStartUpRuntime,
  createTestRuntime,
  TEST_NOW,
} from '../../support/testRuntime';

const BROWSER_QUOTA_LENGTH = 5_000_000;
const IDS = fc.sample(fc.noBias(fc.uuid({ version: 4 })), { numRuns: 10_000, seed: 1 });

/** Days since completion, or null for an open task. */
const SHAPES = {
  history: (index) => (index < 200 ? null : (index - 200) / 15),
  manyOpenTasks: (index) => (index % 10 < 3 ? null : index % 28),
};

function sumLengths(entries) {
  return [...entries].reduce((totalLength, [, text]) => totalLength + (text?.length ?? 0), 0);
}

async function importTasks(shape, taskCount) {
  const { records, database, services } = await createTestRuntime();
  const setItem = vi.spyOn(services.storage, 'setItem');
  const tasks = createTasks(taskCount, (index) => {
    const dayCount = SHAPES[shape](index);
    const completedAt = dayCount === null ? null : Math.round(TEST_NOW - dayCount * DAY_MS);
    return {
      id: IDS[index],
      title: `Call the dentist about visit ${index}`,
      order: index * ORDER_GAP,
      listId: index % 2 ? null : IDS[0],
      dueDate: toDayString(completedAt ?? TEST_NOW),
      completedAt,
      stamps: completedAt ? { done: { version: 2, updatedAt: completedAt } } : {},
    };
  });
  await records.loadHistory();
  records.save({ tasks });
  await database.flush();
  return { values: services.storage.values, writtenLength: sumLengths(setItem.mock.calls) };
}

async function measureLargestEdit({ values }) {
  const runtime = await createTestRuntime({ storage: createMemoryStorage(new Map(values)) });
  const setItem = vi.spyOn(runtime.services.storage, 'setItem');
  let maxLength = 0;
  for (const task of selectOpenTasks(runtime.records.state.getState()).slice(0, 30)) {
    setItem.mockClear();
    completeTask(runtime, task.id);
    await runtime.database.flush();
    maxLength = Math.max(maxLength, sumLengths(setItem.mock.calls));
  }
  return maxLength;
}

async function measureStartUpRead({ values }) {
  const storage = createMemoryStorage(new Map(values));
  const multiGet = vi.spyOn(storage, 'multiGet');
  await createStartUpRuntime({ storage });
  return sumLengths(multiGet.mock.settledResults.flatMap(({ value }) => value));
}

const smallHistory = await importTasks('history', 1000);
const largeHistory = await importTasks('history', 10_000);
const manyOpenTasks = await importTasks('manyOpenTasks', 10_000);

test('10,000 tasks take less than half of the storage of a browser', () => {
  expect(sumLengths(largeHistory.values)).toBeLessThan(BROWSER_QUOTA_LENGTH / 2);
});

test('an import writes each task about once', () => {
  expect(manyOpenTasks.writtenLength).toBeLessThan(1.1 * sumLengths(manyOpenTasks.values));
});

test('an edit with a long history writes at most 8 KB', async () => {
  expect(await measureLargestEdit(largeHistory)).toBeLessThanOrEqual(8000);
});

test('an edit with 3,000 open tasks writes at most 1/30 of the state', async () => {
  expect(await measureLargestEdit(manyOpenTasks)).toBeLessThanOrEqual(
    sumLengths(manyOpenTasks.values) / 30,
  );
});

test('start-up reads no more with ten times the history', async () => {
  expect(await measureStartUpRead(largeHistory)).toBeLessThanOrEqual(
    await measureStartUpRead(smallHistory),
  );
});

test('start-up reads no review note', async () => {
  const { records, database, services } = await createTestRuntime();
  records.commit({ reviews: [SAMPLE_RECORDS.reviews] });
  await database.flush();
  expect(await measureStartUpRead(services.storage)).toBe(0);
});
