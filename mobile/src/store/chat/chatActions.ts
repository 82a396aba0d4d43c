import { createChatMessage, type ChatMessage } from '@dayfern/core/domain/chatMessage';
import { listChatTurns } from '@dayfern/core/logic/chat/chatTurns';
import { sortByNearestDueDate } from '@dayfern/core/logic/chat/nearestTasks';
import { toSharedTasks } from '@dayfern/core/logic/sharedTasks';
import { chatCallable } from '@dayfern/core/ports/companion';
import { askCompanion } from '../companion/askCompanion';
import { selectOpenTasks, selectSettings } from '../records/selectors';
import type { Runtime } from '../runtime';
import { getChatHistory } from './chatHistory';

export function appendUserMessage(runtime: Runtime, text: string): void {
  const { device } = runtime.services;
  getChatHistory(runtime).appendMessage(
    createChatMessage({ id: device.createUuid(), role: 'user', text }, device.getNow()),
  );
}

/** Makes an unanswered `message` the last one, so that its reply directly follows it. */
export function moveMessageToEnd(runtime: Runtime, message: ChatMessage): void {
  const history = getChatHistory(runtime);
  if (history.state.getState().messages.at(-1)?.id === message.id) return;
  appendUserMessage(runtime, message.text);
  history.removeMessage(message.id);
}

/** Asks Lisa to answer the last message, and appends her reply unless `signal` has aborted. */
export async function requestChatReply(
  runtime: Runtime,
  signal: AbortSignal,
): Promise<ChatMessage> {
  const {
    records,
    clock,
    services: { device },
  } = runtime;
  const history = getChatHistory(runtime);
  const { messages } = history.state.getState();
  const openTasks = selectOpenTasks(records.state.getState());
  const fields = {
    turns: listChatTurns(messages),
    tasks: toSharedTasks(sortByNearestDueDate(openTasks, clock.state.getState().today)),
  };

  const { text, proposedTasks, proposedMemory } = await askCompanion(
    runtime,
    chatCallable,
    fields,
    signal,
  );

  const { memoryOn } = selectSettings(records.state.getState());
  const reply = createChatMessage(
    {
      id: device.createUuid(),
      role: 'companion',
      text,
      proposedTasks: proposedTasks.map((candidate) => ({
        ...candidate,
        id: device.createUuid(),
        status: 'pending',
      })),
      proposedMemory:
        memoryOn && proposedMemory !== null
          ? { id: device.createUuid(), text: proposedMemory, status: 'pending' }
          : null,
    },
    device.getNow(),
  );
  if (!signal.aborted) history.appendMessage(reply);
  return reply;
}
