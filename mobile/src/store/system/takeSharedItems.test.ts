import { createCaptureRuntime } from '@dayfern/test/support/captureRuntime';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { expect, test, vi } from 'vitest';
import { listUnfinishedJobs } from '../capture/captureJobs';
import { takeSharedItems } from './takeSharedItems';

const IMAGE = { kind: 'image', value: 'file:///group/screenshot.png' };
const TEXT = { kind: 'text', value: 'Pay rent' };

async function createRuntimeWithShare(items) {
  const shareInbox = {
    items,
    readItems: () => shareInbox.items,
    clearItems: () => void (shareInbox.items = []),
  };
  const { runtime } = await createCaptureRuntime();
  runtime.services.shareInbox = shareInbox;
  return runtime;
}

test('each item becomes a job, and the share is cleared', async () => {
  const runtime = await createRuntimeWithShare([IMAGE, TEXT]);
  await takeSharedItems(runtime);
  expect(listUnfinishedJobs(runtime)).toMatchObject([
    { kind: 'image', status: 'queued' },
    { kind: 'text', status: 'review' },
  ]);
  expect(runtime.services.shareInbox.items).toEqual([]);
});

test('an unsupported item is counted and does not block the next', async () => {
  const runtime = await createRuntimeWithShare([{ kind: 'unsupported', value: 'clip.mov' }, TEXT]);
  expect(await takeSharedItems(runtime)).toBe(1);
  expect(listUnfinishedJobs(runtime)).toMatchObject([{ kind: 'text' }]);
});

test('a kill between reading a share and clearing it leaves one job', async () => {
  const runtime = await createRuntimeWithShare([IMAGE]);
  vi.spyOn(runtime.services.shareInbox, 'clearItems').mockThrowOnce(new Error('killed'));
  await expect(takeSharedItems(runtime)).rejects.toThrow('killed');

  const restarted = await createTestRuntime(runtime.services);
  await takeSharedItems(restarted);
  expect(listUnfinishedJobs(restarted)).toHaveLength(1);
});

test('a share that replaces the one being copied is taken too', async () => {
  const runtime = await createRuntimeWithShare([IMAGE]);
  const { shareInbox, captureFiles } = runtime.services;
  vi.spyOn(captureFiles, 'storeFile').mockImplementationOnce(async () => {
    shareInbox.items = [TEXT];
  });
  await takeSharedItems(runtime);
  expect(listUnfinishedJobs(runtime)).toMatchObject([{ kind: 'image' }, { kind: 'text' }]);
});

test('a share is kept while its job cannot be stored', async () => {
  const runtime = await createRuntimeWithShare([TEXT]);
  vi.spyOn(runtime.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(takeSharedItems(runtime)).rejects.toThrow();
  expect(runtime.services.shareInbox.items).toEqual([TEXT]);
});
