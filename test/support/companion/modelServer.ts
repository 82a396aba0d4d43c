import { LOOPBACK_HOST } from '@dayfern/dev/addresses';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

const PROPOSED_TASK = {
  sourceText: 'call the dentist',
  title: 'Call the dentist',
  dueDate: null,
  dueTime: null,
  repeat: null,
};

/** A well-formed reply for each `json_schema.name`. */
export const MODEL_REPLIES = {
  capture: { tasks: [PROPOSED_TASK] },
  order: { taskIds: ['1'], reason: 'It is the only one.' },
  chat: { text: 'Shall we add it?', proposedTasks: [PROPOSED_TASK], proposedMemory: null },
  review: { noteText: 'A steady day.' },
  steps: { stepTitles: ['Find the number', 'Make the call'] },
};

export function createCompletion(content, { finishReason = 'stop', refusal = null } = {}) {
  const message = { role: 'assistant', content, refusal };
  return { body: JSON.stringify({ choices: [{ finish_reason: finishReason, message }] }) };
}

function createWellFormedResponse({ json }) {
  if (!json) return { body: JSON.stringify({ text: 'call the dentist' }) };
  return createCompletion(JSON.stringify(MODEL_REPLIES[json.response_format.json_schema.name]));
}

/** An OpenAI-compatible server on loopback that records its requests. It stops with the test. */
export async function startModelServer(createResponse = createWellFormedResponse) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const { url, headers } = incoming;
    const bytes = await buffer(incoming);
    const json = headers['content-type'] === 'application/json' ? JSON.parse(bytes) : undefined;
    const request = { url, headers, bytes, json, closed: once(outgoing, 'close') };
    requests.push(request);

    const { status = 200, contentType = 'application/json', body } = await createResponse(request);
    outgoing.writeHead(status, { 'content-type': contentType }).end(body);
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });

  const settings = {
    MODEL_URL: `http://${LOOPBACK_HOST}:${server.address().port}/v1`,
    MODEL_NAME: 'text-model',
    SPEECH_MODEL_NAME: 'speech-model',
  };
  return { settings, requests, dropConnections: () => server.closeAllConnections() };
}
