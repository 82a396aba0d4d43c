import type { MemoryProposal, TaskProposal } from '@dayfern/core/domain/chatMessage';
import { addMemoryItem } from '../memory/memoryItems';
import type { Runtime } from '../runtime';
import { addTasks } from '../tasks/taskActions';
import { getChatHistory } from './chatHistory';

function saveTaskProposal(runtime: Runtime, messageId: string, proposal: TaskProposal): void {
  getChatHistory(runtime).updateMessage(messageId, (message) => ({
    ...message,
    proposedTasks: message.proposedTasks.map((other) =>
      other.id === proposal.id ? proposal : other,
    ),
  }));
}

function saveMemoryProposal(runtime: Runtime, messageId: string, proposal: MemoryProposal): void {
  getChatHistory(runtime).updateMessage(messageId, (message) => ({
    ...message,
    proposedMemory: proposal,
  }));
}

/** `proposal` may hold the user's edits. */
export function acceptTaskProposal(
  runtime: Runtime,
  messageId: string,
  proposal: TaskProposal,
): void {
  const { id, title, dueDate, dueTime, repeat } = proposal;
  addTasks(runtime, [{ id, title, dueDate, dueTime, repeat, source: 'chat' }]);
  saveTaskProposal(runtime, messageId, { ...proposal, status: 'accepted' });
}

export function dismissTaskProposal(
  runtime: Runtime,
  messageId: string,
  proposal: TaskProposal,
): void {
  saveTaskProposal(runtime, messageId, { ...proposal, status: 'dismissed' });
}

export function acceptMemoryProposal(
  runtime: Runtime,
  messageId: string,
  { id, text }: MemoryProposal,
): void {
  addMemoryItem(runtime, { id, text, source: 'chat' });
  saveMemoryProposal(runtime, messageId, { id, text: '', status: 'accepted' });
}

export function dismissMemoryProposal(
  runtime: Runtime,
  messageId: string,
  { id }: MemoryProposal,
): void {
  saveMemoryProposal(runtime, messageId, { id, text: '', status: 'dismissed' });
}
