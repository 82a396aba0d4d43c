import {
  setOnline,
  startDevicePair,
  TEST_UID,
  waitUntilIdle,
} from '@dayfern/test/support/syncedDevice';
import {
  createPickedFile,
  importFile,
  listTaskTitles,
} from '@dayfern/test/support/transferRuntime';
import { expect, test, vi } from 'vitest';
import { undoImport } from './importActions';

const LIST_FILE = createPickedFile('list.txt', 'Alpha\nBeta');

/** Holds the requests of `device` until the returned function is called. */
function pauseNetwork(device) {
  let resumeNetwork;
  const networkDelay = new Promise((resolve) => (resumeNetwork = resolve));
  device.remote.waitForNetwork = () => networkDelay;
  return resumeNetwork;
}

/** Takes `device` offline between the server's next commit and the reply. */
function dropNextPushReply(server, device) {
  const account = server.getAccount(TEST_UID);
  const { counter } = account;
  device.remote.waitForNetwork = async () => {
    if (account.counter === counter) return;
    device.remote.waitForNetwork = async () => {};
    device.remote.setOnline(false);
  };
}

test('an import, its Undo and a second import each reach another device', async () => {
  const { deviceA, deviceB } = await startDevicePair();
  const appliedImport = await importFile(deviceA.runtime, LIST_FILE);
  await waitUntilIdle();
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Alpha', 'Beta', 'Buy milk']);

  await undoImport(deviceA.runtime, appliedImport);
  await waitUntilIdle();
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Buy milk']);

  await importFile(deviceA.runtime, LIST_FILE);
  await waitUntilIdle();
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Alpha', 'Beta', 'Buy milk']);
});

test('an Undo made while the import is being pushed is not reverted by the push', async () => {
  const { deviceA, deviceB } = await startDevicePair();
  const resumeNetwork = pauseNetwork(deviceA);
  const appliedImport = await importFile(deviceA.runtime, LIST_FILE);
  await waitUntilIdle();
  await undoImport(deviceA.runtime, appliedImport);
  resumeNetwork();
  await waitUntilIdle();
  expect(listTaskTitles(deviceA.runtime)).toEqual(['Buy milk']);
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Buy milk']);
});

test('an offline Undo removes an import whose push was committed without a reply', async () => {
  const { server, deviceA, deviceB } = await startDevicePair();
  dropNextPushReply(server, deviceA);
  const appliedImport = await importFile(deviceA.runtime, LIST_FILE);
  await waitUntilIdle();
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Alpha', 'Beta', 'Buy milk']);

  await undoImport(deviceA.runtime, appliedImport);
  await setOnline([deviceA], true);
  expect(listTaskTitles(deviceA.runtime)).toEqual(['Buy milk']);
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Buy milk']);
});

test('an offline Undo is not reverted by a retry that started before it', async () => {
  const { deviceA } = await startDevicePair();
  await setOnline([deviceA], false);
  const appliedImport = await importFile(deviceA.runtime, LIST_FILE);
  await waitUntilIdle();
  const resumeNetwork = pauseNetwork(deviceA);
  void deviceA.engine.pushNow();
  await waitUntilIdle();

  await undoImport(deviceA.runtime, appliedImport);
  await setOnline([deviceA], true);
  resumeNetwork();
  await waitUntilIdle();
  expect(listTaskTitles(deviceA.runtime)).toEqual(['Buy milk']);
});

test('Undo removes an import that is pushed between two of its time slices', async ({
  onTestFinished,
}) => {
  const { deviceA, deviceB } = await startDevicePair();
  await setOnline([deviceA], false);
  const appliedImport = await importFile(deviceA.runtime, LIST_FILE);
  await waitUntilIdle();
  let elapsedMs = 0;
  const clockSpy = vi.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 1000));
  onTestFinished(() => clockSpy.mockRestore());

  await undoImport(deviceA.runtime, appliedImport, {
    onProgress: () => deviceA.remote.setOnline(true),
  });
  await waitUntilIdle();
  expect(listTaskTitles(deviceB.runtime)).toEqual(['Buy milk']);
});

test("an offline Undo keeps another device's import of the same file", async () => {
  const { deviceA, deviceB } = await startDevicePair();
  await setOnline([deviceA], false);
  await importFile(deviceB.runtime, LIST_FILE);
  await undoImport(deviceA.runtime, await importFile(deviceA.runtime, LIST_FILE));
  await setOnline([deviceA], true);
  expect(listTaskTitles(deviceA.runtime)).toEqual(['Alpha', 'Beta', 'Buy milk']);
});
