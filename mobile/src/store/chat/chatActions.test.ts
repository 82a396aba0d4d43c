import { chatCallable, MAX_SHARED_TASK_COUNT } from '@dayfern/core/ports/companion';
import { createCompanionRuntime } from '@dayfern/test/support/companionRuntime';
import { parse } from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteMemoryItem, selectMemoryItems } from '../memory/memoryItems';
import { selectOpenTasks } from '../records/selectors';
import { updateSettings } from '../records/settingsActions';
import { addTasks } from '../tasks/taskActions';
import { appendUserMessage, moveMessageToEnd, requestChatReply } from './chatActions';
import { getChatHistory } from './chatHistory';
import {
  acceptMemoryProposal,
  acceptTaskProposal,
  dismissMemoryProposal,
  dismissTaskProposal,
} from './proposalActions';

const TASK_FIELDS = {
  title: 'Call the bank',
  dueDate: '2027-01-08',
  dueTime: '09:00',
  repeat: null,
};
const REPLY = {
  text: 'Answer',
  proposedTasks: [{ ...TASK_FIELDS, sourceText: 'call the bank' }],
  proposedMemory: 'Prefers mornings.',
};

let runtime;
let getReply;

const getMessages = () => getChatHistory(runtime).state.getState().messages;
const listTexts = () => getMessages().map((message) => message.text);
const listTasks = () => selectOpenTasks(runtime.records.state.getState());
const listMemoryItems = () => selectMemoryItems(runtime.records.state.getState());
const requestReply = (signal = new AbortController().signal) => requestChatReply(runtime, signal);

beforeEach(async () => {
  ({ runtime, getReply } = await createCompanionRuntime(REPLY));
  await getChatHistory(runtime).loadOlderMessages();
  appendUserMessage(runtime, 'Question');
});

describe('requestChatReply', () => {
  test('appends the reply', async () => {
    await requestReply();
    expect(listTexts()).toEqual(['Question', 'Answer']);
  });

  test('saves none of the proposals', async () => {
    await requestReply();
    expect([...listTasks(), ...listMemoryItems()]).toEqual([]);
  });

  test('sends the nearest tasks when more are open than fit', async () => {
    const oldTask = { title: 'Old', source: 'typed', dueDate: '2026-01-01' };
    addTasks(runtime, [
      ...Array(MAX_SHARED_TASK_COUNT).fill(oldTask),
      { ...TASK_FIELDS, source: 'typed' },
    ]);
    await requestReply();
    const { tasks } = parse(chatCallable.requestSchema, getReply.mock.lastCall[0]);
    expect(tasks[0].title).toBe(TASK_FIELDS.title);
  });

  test('discards a reply that arrives after a cancel', async () => {
    const abortController = new AbortController();
    const pendingReply = requestReply(abortController.signal);
    abortController.abort();
    await pendingReply;
    expect(listTexts()).toEqual(['Question']);
  });

  test('drops a memory proposal if memory was turned off meanwhile', async () => {
    const pendingReply = requestReply();
    updateSettings(runtime, { memoryOn: false });
    expect((await pendingReply).proposedMemory).toBeNull();
  });
});

test('a retried earlier message appears once, directly before its reply', async () => {
  appendUserMessage(runtime, 'Another');
  moveMessageToEnd(runtime, getMessages()[0]);
  await requestReply();
  expect(listTexts()).toEqual(['Another', 'Question', 'Answer']);
});

describe('proposals', () => {
  let reply;

  beforeEach(async () => {
    reply = await requestReply();
  });

  test('accepting a task twice adds it once', () => {
    acceptTaskProposal(runtime, reply.id, reply.proposedTasks[0]);
    acceptTaskProposal(runtime, reply.id, reply.proposedTasks[0]);
    expect(listTasks()).toMatchObject([{ ...TASK_FIELDS, source: 'chat' }]);
  });

  test('dismissing a task only marks its card', () => {
    dismissTaskProposal(runtime, reply.id, reply.proposedTasks[0]);
    expect(getMessages().at(-1).proposedTasks[0].status).toBe('dismissed');
    expect(listTasks()).toEqual([]);
  });

  test('accepting a memory twice saves it once', () => {
    acceptMemoryProposal(runtime, reply.id, reply.proposedMemory);
    acceptMemoryProposal(runtime, reply.id, reply.proposedMemory);
    expect(listMemoryItems()).toMatchObject([{ text: REPLY.proposedMemory, source: 'chat' }]);
  });

  test('a dismissed memory loses its text', () => {
    dismissMemoryProposal(runtime, reply.id, reply.proposedMemory);
    expect(getMessages().at(-1).proposedMemory).toMatchObject({ text: '', status: 'dismissed' });
  });

  test('deleting an accepted memory leaves no copy in storage', async () => {
    acceptMemoryProposal(runtime, reply.id, reply.proposedMemory);
    deleteMemoryItem(runtime, reply.proposedMemory.id);
    await runtime.database.flush();
    expect([...runtime.services.storage.values.values()].join()).not.toContain(
      REPLY.proposedMemory,
    );
  });
});
