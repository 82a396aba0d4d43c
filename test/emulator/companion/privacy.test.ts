import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { toSharedTask } from '@dayfern/core/logic/sharedTasks';
import {
  extractFromImageCallable,
  splitTaskCallable,
  transcribeVoiceCallable,
} from '@dayfern/core/ports/companion';
import { createModelAssistant } from '@dayfern/functions/src/adapters/model/createModelAssistant';
import { fetchOrderSuggestion } from '@dayfern/mobile/src/store/order/orderActions';
import { getServerStateCache } from '@dayfern/mobile/src/store/account/serverClient';
import { appendUserMessage, requestChatReply } from '@dayfern/mobile/src/store/chat/chatActions';
import { getChatHistory } from '@dayfern/mobile/src/store/chat/chatHistory';
import { askCompanion } from '@dayfern/mobile/src/store/companion/askCompanion';
import { getCompanionConsent } from '@dayfern/mobile/src/store/companion/consent';
import { addMemoryItem } from '@dayfern/mobile/src/store/memory/memoryItems';
import { updateSettings } from '@dayfern/mobile/src/store/records/settingsActions';
import { generateReviewNote } from '@dayfern/mobile/src/store/review/reviewNotes';
import { addList } from '@dayfern/mobile/src/store/tasks/listActions';
import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createCompanionUser,
  createTestServices,
  PLUS_ACCOUNT,
} from '../../support/companion/companionUser';
import { startModelServer } from '../../support/companion/modelServer';
import { JPEG_MARKERS, readAudioFixture } from '../../support/companion/requests';
import { createTestRuntime } from '../../support/testRuntime';

const ACCOUNT = { ...GUEST_ACCOUNT_STATUS, ...PLUS_ACCOUNT, email: 'rowan@example.com' };
const LIST_NAME = 'Divorce paperwork';
const MEMORY_TEXT = 'Swims before breakfast.';
const TITLE = 'Sign the lease';
const NOTES = 'Bring two copies';
const MESSAGE = 'Where should I begin';
const TODAY = '2027-01-07';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

async function createSignedInRuntime(user) {
  const backend = {
    callFunction: (functionName, data) => user.sendRequest(functionName.split('-')[1], data),
  };
  const runtime = await createTestRuntime({ loadServer: async () => ({ backend }) });
  await getCompanionConsent(runtime).update(() => true);
  await getServerStateCache(runtime).update((state) => ({ ...state, account: ACCOUNT }));
  await getChatHistory(runtime).loadOlderMessages();
  return runtime;
}

/** Runs each job from the app's store, and returns the full text of each request to the model. */
async function runEveryJob({ memoryOn }) {
  const { settings, requests } = await startModelServer();
  const services = createTestServices({ assistant: createModelAssistant(settings) });
  const user = await createCompanionUser({ services, account: ACCOUNT });
  const runtime = await createSignedInRuntime(user);

  const listId = addList(runtime, { name: LIST_NAME, color: 'fern' }).id;
  const [task] = addTasks(runtime, [
    { title: TITLE, notes: NOTES, listId, dueDate: TODAY, priority: 'high', source: 'typed' },
  ]);
  addMemoryItem(runtime, { id: randomUUID(), text: MEMORY_TEXT, source: 'settings' });
  updateSettings(runtime, { memoryOn });
  appendUserMessage(runtime, MESSAGE);

  const { signal } = new AbortController();
  const audioBase64 = readAudioFixture('silence-2s.m4a').toString('base64');
  await askCompanion(runtime, transcribeVoiceCallable, { audioBase64 });
  await askCompanion(runtime, extractFromImageCallable, {
    jpegBase64: JPEG_MARKERS.toString('base64'),
  });
  await fetchOrderSuggestion(runtime, signal);
  await requestChatReply(runtime, signal);
  await generateReviewNote(
    runtime,
    { kind: 'evening', periodStart: TODAY, periodEnd: TODAY },
    signal,
  );
  await askCompanion(runtime, splitTaskCallable, { task: toSharedTask(task) });

  const requestTexts = requests.map(
    ({ url, headers, bytes }) => `${url}\n${JSON.stringify(headers)}\n${bytes}`,
  );
  return { user, requestTexts };
}

test('no job sends the model an email, uid, record id, priority or list name', async () => {
  const { user, requestTexts } = await runEveryJob({ memoryOn: true });

  expect(requestTexts).toHaveLength(7);
  expect(requestTexts.filter((text) => text.includes(TITLE) && text.includes(NOTES))).toHaveLength(
    4,
  );
  const sentText = requestTexts.join('\n');
  for (const secret of [ACCOUNT.email, user.uid, LIST_NAME, UUID_PATTERN, /priority|\bhigh\b/i]) {
    expect(sentText).not.toMatch(secret);
  }
});

test.each([
  [true, 6],
  [false, 0],
])('with memoryOn %s, %i jobs send memory', async (memoryOn, expectedCount) => {
  const { requestTexts } = await runEveryJob({ memoryOn });
  expect(requestTexts.filter((text) => text.includes(MEMORY_TEXT))).toHaveLength(expectedCount);
});

test('the account document keeps no text from a request or a reply', async () => {
  const { user } = await runEveryJob({ memoryOn: true });
  const storedText = JSON.stringify((await user.accountReference.get()).data());
  for (const text of [TITLE, NOTES, MESSAGE, MEMORY_TEXT, 'dentist']) {
    expect(storedText).not.toContain(text);
  }
});
