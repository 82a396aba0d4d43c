import { CallError } from '@dayfern/core/ports/callable';
import { transcribeVoiceCallable } from '@dayfern/core/ports/companion';
import { createCaptureRuntime, PLUS_ACCOUNT } from '@dayfern/test/support/captureRuntime';
import { restartRuntime } from '@dayfern/test/support/testRuntime';
import { parse } from 'valibot';
import { expect, test, vi } from 'vitest';
import { addMemoryItem } from '../memory/memoryItems';
import { updateSettings } from '../records/settingsActions';
import { refundAbandonedRequests } from './abandonedRequests';
import { askCompanion } from './askCompanion';

function sendRecording(runtime, signal) {
  return askCompanion(runtime, transcribeVoiceCallable, { audioBase64: 'AAAA' }, signal);
}

function getLastRequest(backend) {
  return backend.handleRequest.mock.lastCall[0];
}

test('nothing is sent before consent', async () => {
  const { runtime, backend } = await createCaptureRuntime({ hasConsent: false });
  await expect(sendRecording(runtime)).rejects.toMatchObject({ code: 'consentRequired' });
  expect(backend.handleRequest).not.toHaveBeenCalled();
});

test('the request passes the server’s schema, with the tone and local time', async () => {
  const { runtime, backend } = await createCaptureRuntime();
  updateSettings(runtime, { tone: 'playful' });
  await sendRecording(runtime);
  const { context } = parse(transcribeVoiceCallable.requestSchema, getLastRequest(backend));
  expect(context).toMatchObject({ tone: 'playful', localDateTime: '2027-01-07T09:00' });
});

test.each([
  ['is sent for Plus with memory on', PLUS_ACCOUNT, true, ['Prefers mornings']],
  ['is not sent for Plus with memory off', PLUS_ACCOUNT, false, []],
  ['is not sent on the free plan', undefined, true, []],
])('memory %s', async (_name, account, memoryOn, expectedMemory) => {
  const { runtime, backend } = await createCaptureRuntime({ account });
  addMemoryItem(runtime, { id: 'memory-1', text: 'Prefers mornings', source: 'settings' });
  updateSettings(runtime, { memoryOn });
  await sendRecording(runtime);
  expect(getLastRequest(backend).context.memory).toEqual(expectedMemory);
});

test('a request that timed out is reported for a refund', async () => {
  const { runtime, backend } = await createCaptureRuntime();
  backend.handleRequest.mockRejectedValue(new CallError('timeout', 'Timed out'));
  await expect(sendRecording(runtime)).rejects.toMatchObject({ code: 'timeout' });
  const { requestId } = getLastRequest(backend).context;
  await vi.waitFor(() => expect(backend.handleRefund).toHaveBeenCalledWith([requestId]));
});

test('a reply that arrives after an abort is reported for a refund', async () => {
  const { runtime, backend } = await createCaptureRuntime();
  const controller = new AbortController();
  const reply = sendRecording(runtime, controller.signal);
  controller.abort();
  await reply;
  const { requestId } = getLastRequest(backend).context;
  await vi.waitFor(() => expect(backend.handleRefund).toHaveBeenCalledWith([requestId]));
});

test('a refusal by the server is not reported for a refund', async () => {
  const { runtime, backend } = await createCaptureRuntime();
  backend.handleRequest.mockRejectedValue(new CallError('modelFailed', 'Failed'));
  await expect(sendRecording(runtime)).rejects.toMatchObject({ code: 'modelFailed' });
  await refundAbandonedRequests(runtime);
  expect(backend.handleRefund).not.toHaveBeenCalled();
});

test('a request lost offline is reported once, after a restart', async () => {
  const { runtime, backend } = await createCaptureRuntime();
  backend.isOnline = false;
  await expect(sendRecording(runtime)).rejects.toMatchObject({ code: 'offline' });
  const restartedRuntime = await restartRuntime(runtime);
  backend.isOnline = true;

  await refundAbandonedRequests(restartedRuntime);
  await refundAbandonedRequests(restartedRuntime);

  expect(backend.handleRefund).toHaveBeenCalledOnce();
});

test.each([
  ['arrives', async () => ({ candidates: [] })],
  ['times out', () => Promise.reject(new CallError('timeout', 'Timed out'))],
])('a reply that %s after an erase causes no refund call', async (_name, getReply) => {
  const { runtime, backend } = await createCaptureRuntime();
  backend.handleRequest.mockImplementation(() => runtime.database.eraseAll().then(getReply));
  await Promise.allSettled([sendRecording(runtime, AbortSignal.abort())]);
  await refundAbandonedRequests(runtime);
  expect(backend.handleRefund).not.toHaveBeenCalled();
});
