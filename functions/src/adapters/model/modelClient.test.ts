import { createCompletion, startModelServer } from '@dayfern/test/support/companion/modelServer';
import { expect, test } from 'vitest';
import { requestCompletion, requestTranscription } from './modelClient';
import { getSpeechEndpoint, getTextEndpoint } from './modelEndpoints';
import { CAPTURE_FORMAT, ORDER_FORMAT } from './replyFormats';

const USER_TEXT = 'Pay rent';
const ORDER_REPLY = { taskIds: ['2', '1'], reason: USER_TEXT };
const ORDER_JSON = JSON.stringify(ORDER_REPLY);
const ERROR_BODY = JSON.stringify({ error: { message: `Cannot process "${USER_TEXT}"` } });

function sendRequest({ settings }, format = ORDER_FORMAT, signal = new AbortController().signal) {
  return requestCompletion(getTextEndpoint(settings), [], format, signal);
}

test.each([
  ['a code fence', `Here it is:\n\`\`\`json\n${ORDER_JSON}\n\`\`\``],
  ['reasoning', `<think>Perhaps {"taskIds": []}</think>${ORDER_JSON}`],
  ['numeric ids', JSON.stringify({ ...ORDER_REPLY, taskIds: [2, 1] })],
  ['an extra key', JSON.stringify({ ...ORDER_REPLY, deleteIds: ['1'] })],
])('a reply with %s is parsed', async (_variation, content) => {
  const server = await startModelServer(() => createCompletion(content));
  expect(await sendRequest(server)).toEqual(ORDER_REPLY);
});

test('a task survives missing and mistyped optional fields', async () => {
  const content = JSON.stringify({ tasks: [{ title: USER_TEXT, dueDate: 7, repeat: 'weekly' }] });
  const server = await startModelServer(() => createCompletion(content));
  expect(await sendRequest(server, CAPTURE_FORMAT)).toEqual({
    tasks: [{ title: USER_TEXT, sourceText: '', dueDate: null, dueTime: null, repeat: null }],
  });
});

test.each([
  ['free text', 'modelFailed', createCompletion(`Start with ${USER_TEXT}.`)],
  ['malformed JSON', 'modelFailed', createCompletion(`{"reason": ${USER_TEXT}}`)],
  ['the wrong shape', 'modelFailed', createCompletion(`{"taskIds": "${USER_TEXT}"}`)],
  ['no content', 'modelFailed', createCompletion(null)],
  ['truncation', 'modelFailed', createCompletion(ORDER_JSON, { finishReason: 'length' })],
  ['a refusal', 'modelFailed', createCompletion(ORDER_JSON, { refusal: USER_TEXT })],
  [
    'a content filter',
    'modelFailed',
    createCompletion(ORDER_JSON, { finishReason: 'content_filter' }),
  ],
  ['no choices', 'modelFailed', { body: '{"choices": []}' }],
  ['an incomplete body', 'modelFailed', { body: `{"choices": ["${USER_TEXT}` }],
  ['an HTML page', 'modelFailed', { contentType: 'text/html', body: `<p>${USER_TEXT}</p>` }],
  ['status 401', 'modelFailed', { status: 401, body: ERROR_BODY }],
  ['status 429', 'serviceBusy', { status: 429, body: ERROR_BODY }],
  ['status 500', 'modelFailed', { status: 500, body: ERROR_BODY }],
  ['status 503', 'serviceBusy', { status: 503, body: ERROR_BODY }],
])('a response with %s is %s, with no retry and no user text', async (_fault, code, response) => {
  const server = await startModelServer(() => response);
  await expect(sendRequest(server)).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining(USER_TEXT),
  });
  expect(server.requests).toHaveLength(1);
});

test('a dropped connection is modelFailed', async () => {
  const server = await startModelServer(() => new Promise(() => server.dropConnections()));
  await expect(sendRequest(server)).rejects.toMatchObject({ code: 'modelFailed' });
});

test('aborting a slow request closes its connection', async () => {
  const controller = new AbortController();
  const server = await startModelServer(() => new Promise(() => controller.abort()));

  await expect(sendRequest(server, ORDER_FORMAT, controller.signal)).rejects.toThrow();

  await expect(server.requests[0].closed).resolves.toEqual([]);
});

test.each([
  ['no text', 'modelFailed', { body: '{}' }],
  ['status 429', 'serviceBusy', { status: 429, body: ERROR_BODY }],
])('a transcription response with %s is %s', async (_fault, code, response) => {
  const { settings } = await startModelServer(() => response);
  const recording = {
    bytes: Buffer.from('audio'),
    fileName: 'recording.m4a',
    mimeType: 'audio/mp4',
  };
  await expect(requestTranscription(getSpeechEndpoint(settings), recording)).rejects.toMatchObject({
    code,
  });
});
