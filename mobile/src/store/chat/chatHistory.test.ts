import { createChatMessage } from '@dayfern/core/domain/chatMessage';
import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getChatHistory } from './chatHistory';

let runtime;
let history;

function buildMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) =>
    createChatMessage({ id: `message${index}`, role: 'user', text: `Hello ${index}` }, index),
  );
}

async function restartApp() {
  await runtime.database.flush();
  runtime = await createTestRuntime(runtime.services);
  history = getChatHistory(runtime);
}

async function restartWithMessages(messageCount) {
  buildMessages(messageCount).forEach(history.appendMessage);
  await restartApp();
}

async function loadMessages() {
  await history.loadOlderMessages();
  return history.state.getState().messages;
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  history = getChatHistory(runtime);
  await history.loadOlderMessages();
});

afterEach(() => vi.restoreAllMocks());

test('each load prepends older messages until the thread is complete', async () => {
  await restartWithMessages(50);
  expect(await loadMessages()).toEqual(buildMessages(50).slice(20));
  expect(await loadMessages()).toEqual(buildMessages(50));
  expect(await loadMessages()).toHaveLength(50);
});

test('concurrent loads read a page once', async () => {
  await restartWithMessages(5);
  const [messages] = await Promise.all([loadMessages(), loadMessages()]);
  expect(messages).toEqual(buildMessages(5));
});

test('opening a thread of 5,000 messages reads only the page count and the last page', async () => {
  await restartWithMessages(5000);
  const readValues = vi.spyOn(runtime.database, 'readValues');
  await loadMessages();
  expect(readValues.mock.calls.flat(2)).toEqual(['chat/pageCount', 'chat/249']);
});

test('an append to a long thread writes one page', async () => {
  await restartWithMessages(110);
  await loadMessages();
  const writeValue = vi.spyOn(runtime.database, 'writeValue');
  history.appendMessage(buildMessages(111).at(-1));
  expect(writeValue.mock.calls).toEqual([['chat/5', buildMessages(111).slice(100)]]);
});

test('an update on an older page survives a restart', async () => {
  buildMessages(25).forEach(history.appendMessage);
  history.updateMessage('message0', (message) => ({ ...message, text: 'Edited' }));
  await restartApp();
  expect((await loadMessages())[0].text).toBe('Edited');
});

test('a removal survives a restart', async () => {
  buildMessages(2).forEach(history.appendMessage);
  history.removeMessage('message1');
  await restartApp();
  expect(await loadMessages()).toEqual(buildMessages(1));
});

test('a kill between writing the page count and its new page keeps the earlier pages', async () => {
  buildMessages(20).forEach(history.appendMessage);
  runtime.database.writeValue('chat/pageCount', 2);
  await restartApp();
  expect(await loadMessages()).toEqual(buildMessages(20));
});

test('a damaged page count loses no message', async () => {
  await restartWithMessages(30);
  await runtime.services.storage.setItem('dayfern/chat/pageCount', '{"form');
  expect(await loadMessages()).toEqual(buildMessages(30));
  expect(runtime.database.health.getState().hasDamagedValue).toBe(true);
});

test('clearing also removes the pages that are not loaded', async () => {
  await restartWithMessages(100);
  await loadMessages();
  history.clearMessages();
  await runtime.database.flush();
  const keys = await runtime.services.storage.getAllKeys();
  expect(keys.filter((key) => key.includes('chat'))).toEqual([]);
});

test('a load that finishes after a clear restores nothing', async () => {
  await restartWithMessages(100);
  await loadMessages();
  const pendingMessages = loadMessages();
  history.clearMessages();
  expect(await pendingMessages).toEqual([]);
});

test('erasing the device empties the thread', async () => {
  buildMessages(3).forEach(history.appendMessage);
  await runtime.database.eraseAll();
  expect(await loadMessages()).toEqual([]);
});

async function failFirstLoad() {
  await restartWithMessages(3);
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  vi.spyOn(runtime.database, 'readValues').mockRejectedValueOnce(new Error('Read failed'));
  await loadMessages();
}

test('an append after a failed load is refused, so that it overwrites no page', async () => {
  await failFirstLoad();
  expect(() => history.appendMessage(buildMessages(1)[0])).toThrow('not loaded');
});

test('a failed load is reported until a retry succeeds', async () => {
  await failFirstLoad();
  expect(history.state.getState().hasLoadFailed).toBe(true);
  await loadMessages();
  expect(history.state.getState()).toMatchObject({
    hasLoadFailed: false,
    messages: buildMessages(3),
  });
});
