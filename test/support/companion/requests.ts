import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** Has a JPEG's start and end markers, and nothing that a decoder accepts. */
export const JPEG_MARKERS = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9]);

export function readAudioFixture(fileName) {
  return readFileSync(new URL(`../../fixtures/audio/${fileName}`, import.meta.url));
}

export function createSharedTask(id, title, fields = {}) {
  return { id, title, notes: '', dueDate: '2027-01-07', dueTime: null, ...fields };
}

const USER_CONTEXT = { localDateTime: '2027-01-07T09:00', locale: 'en-US', tone: 'gentle' };

/** What a handler passes to the assistant. The day is a Thursday. */
export function createJobContext(fields = {}) {
  return { ...USER_CONTEXT, memory: null, signal: new AbortController().signal, ...fields };
}

const task = createSharedTask('1', 'Pay rent');

const REQUEST_FIELDS = {
  transcribeVoice: { audioBase64: readAudioFixture('silence-2s.m4a').toString('base64') },
  extractFromImage: { jpegBase64: JPEG_MARKERS.toString('base64') },
  suggestOrder: { tasks: [task] },
  chat: { turns: [{ role: 'user', text: 'Plan my day' }], tasks: [task] },
  generateReview: {
    kind: 'evening',
    periodStart: '2027-01-07',
    periodEnd: '2027-01-07',
    completedTasks: [],
    movedTasks: [],
    openTasks: [task],
  },
  splitTask: { task },
};

/** A valid request with a new id. `fields` and `fields.context` override the defaults. */
export function createCompanionRequest(callableName, fields = {}) {
  if (!(callableName in REQUEST_FIELDS)) return fields;
  const context = {
    ...USER_CONTEXT,
    requestId: randomUUID(),
    timeZone: 'UTC',
    memoryOn: false,
    memory: [],
    ...fields.context,
  };
  return { ...REQUEST_FIELDS[callableName], ...fields, context };
}
