import { createCaptureJob } from '@dayfern/core/domain/captureJob';
import { createChatMessage } from '@dayfern/core/domain/chatMessage';
import { LIST_COLORS } from '@dayfern/core/domain/taskList';
import { createReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { getCaptureJobs } from '@dayfern/mobile/src/store/capture/captureJobs';
import { appendToPages } from '@dayfern/mobile/src/store/chat/chatPages';
import { addMemoryItem } from '@dayfern/mobile/src/store/memory/memoryItems';
import { updateSettings } from '@dayfern/mobile/src/store/records/settingsActions';
import { saveEditedNote } from '@dayfern/mobile/src/store/review/reviewNotes';
import { addList } from '@dayfern/mobile/src/store/tasks/listActions';
import { addTasks } from '@dayfern/mobile/src/store/tasks/taskActions';
import { randomUUID } from 'node:crypto';
import { createTestDevice, createTestRuntime } from '../support/testRuntime';
import { SEED_TIME } from './sampleData';

function saveRecords(runtime, { lists, tasks, memoryItems, reviewNote }) {
  const listIds = lists.map(
    (name, index) => addList(runtime, { name, color: LIST_COLORS[index] }).id,
  );
  addTasks(
    runtime,
    tasks.map(({ listIndex, ...fields }) => ({
      ...fields,
      listId: listIds[listIndex] ?? null,
      source: 'typed',
    })),
  );
  memoryItems.forEach((text, index) =>
    addMemoryItem(runtime, { id: `memory${index}`, text, source: 'chat' }),
  );
  saveEditedNote(runtime, createReviewPeriod('evening', '2027-01-06'), reviewNote);
  updateSettings(runtime, { proactiveOn: true });
}

export function saveMessages({ database }, messages) {
  let pages = [];
  for (const fields of messages)
    pages = appendToPages(database, pages, createChatMessage(fields, SEED_TIME));
}

function saveChat(runtime, { message, reply, task, memoryText }) {
  saveMessages(runtime, [
    { id: 'message', role: 'user', text: message },
    {
      id: 'reply',
      role: 'companion',
      text: reply,
      proposedTasks: [{ ...task, id: 'proposedTask', status: 'pending' }],
      proposedMemory: { id: 'proposedMemory', text: memoryText, status: 'pending' },
    },
  ]);
}

export function saveCaptureJobs(runtime, jobs) {
  return getCaptureJobs(runtime).update(() =>
    jobs.map((fields) => createCaptureJob(randomUUID(), fields, SEED_TIME)),
  );
}

function saveVoiceJob(runtime, candidates) {
  const drafts = candidates.map((candidate) => ({
    ...candidate,
    isSelected: candidate.dueDate !== null,
  }));
  return saveCaptureJobs(runtime, [{ kind: 'voice', status: 'review', candidates: drafts }]);
}

/** Runs `saveData(runtime)` on the real store, and copies the result into the page's storage. */
export async function seedStorage(page, saveData) {
  const runtime = await createTestRuntime({
    device: { ...createTestDevice(), getNow: () => SEED_TIME },
  });
  await runtime.records.loadHistory();
  await saveData(runtime);
  await runtime.database.flush();
  await page.addInitScript(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    [...runtime.services.storage.values],
  );
}

export function seedSampleData(page, data) {
  return seedStorage(page, (runtime) => {
    saveRecords(runtime, data);
    saveChat(runtime, data.chat);
    return saveVoiceJob(runtime, data.candidates);
  });
}
