import type { Candidate } from './candidate';
import type { Timestamp } from './time';

export type ProposalStatus = 'pending' | 'accepted' | 'dismissed';

/** `id` becomes the id of the task, so accepting twice creates one task. */
export type TaskProposal = Candidate & { id: string; status: ProposalStatus };

/** `id` becomes the id of the memory item. */
export type MemoryProposal = {
  id: string;
  /** Empty unless `status` is pending, so deleting the memory item leaves no copy in the chat. */
  text: string;
  status: ProposalStatus;
};

/** Stored on the device only. */
export type ChatMessage = {
  id: string;
  role: 'user' | 'companion';
  text: string;
  proposedTasks: TaskProposal[];
  proposedMemory: MemoryProposal | null;
  createdAt: Timestamp;
};

export function createChatMessage(
  fields: Pick<ChatMessage, 'id' | 'role' | 'text'> & Partial<ChatMessage>,
  now: Timestamp,
): ChatMessage {
  return { proposedTasks: [], proposedMemory: null, createdAt: now, ...fields };
}
