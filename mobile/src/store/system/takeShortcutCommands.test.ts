import { DAY_MS } from '@dayfern/core/domain/time';
import { createTestRuntime, restartRuntime } from '@dayfern/test/support/testRuntime';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { selectAllTasks } from '../records/selectors';
import { completeTask } from '../tasks/taskActions';
import { takeShortcutCommands } from './takeShortcutCommands';

const COMMAND_JSON = JSON.stringify({ id: randomUUID(), title: 'Email report' });

function createRuntimeWithCommands(...jsonTexts) {
  const files = new Map(jsonTexts.map((json, index) => [String(index), json]));
  return createTestRuntime({
    shortcutQueue: {
      readCommands: async () => [...files].map(([key, json]) => ({ key, json })),
      removeCommand: (key) => void files.delete(key),
    },
  });
}

function listTitles(runtime) {
  return selectAllTasks(runtime.records.state.getState()).map((task) => task.title);
}

test('a malformed command is removed and does not block the next', async () => {
  const runtime = await createRuntimeWithCommands('{', COMMAND_JSON);
  expect(await takeShortcutCommands(runtime)).toEqual({ addedCount: 1, malformedCount: 1 });
  expect(await runtime.services.shortcutQueue.readCommands()).toEqual([]);
});

test('a kill between reading a command and removing it adds one task', async () => {
  const runtime = await createRuntimeWithCommands(COMMAND_JSON);
  vi.spyOn(runtime.services.shortcutQueue, 'removeCommand').mockThrowOnce(new Error('killed'));
  await expect(takeShortcutCommands(runtime)).rejects.toThrow('killed');

  const restarted = await createTestRuntime(runtime.services);
  expect(await takeShortcutCommands(restarted)).toMatchObject({ addedCount: 0 });
  expect(listTitles(restarted)).toEqual(['Email report']);
});

test('a command that is read again does not reopen its archived task', async () => {
  const runtime = await createRuntimeWithCommands(COMMAND_JSON);
  vi.spyOn(runtime.services.shortcutQueue, 'removeCommand').mockReturnValueOnce(undefined);
  await takeShortcutCommands(runtime);
  completeTask(runtime, JSON.parse(COMMAND_JSON).id);
  runtime.services.device.now += 20 * DAY_MS;
  await runtime.records.archiveTasks();

  const restarted = await restartRuntime(runtime);
  expect(await takeShortcutCommands(restarted)).toMatchObject({ addedCount: 0 });
});

test('a command stays queued while its task cannot be stored', async () => {
  const runtime = await createRuntimeWithCommands(COMMAND_JSON);
  vi.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(takeShortcutCommands(runtime)).rejects.toThrow();
  expect(await runtime.services.shortcutQueue.readCommands()).toHaveLength(1);
});
