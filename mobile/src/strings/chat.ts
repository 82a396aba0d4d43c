import type { Tone } from '@dayfern/core/domain/settings';
import { MAX_CHAT_MESSAGE_LENGTH } from '@dayfern/core/ports/companion';

function formatRemainingMessages(messageCount: number): string {
  if (messageCount === 0) return 'Your free messages return at midnight.';
  return `${messageCount} free ${messageCount === 1 ? 'message' : 'messages'} left today`;
}

export const chatStrings = {
  subtitle: 'Here when you want her.',
  thread: 'Conversation',
  empty: {
    gentle: 'Tell Lisa what is on your mind. She adds nothing until you say so.',
    direct: 'Ask about your day, or say what needs doing.',
    playful: 'Tip out the whole tangle. Lisa likes finding the ends.',
  } satisfies Record<Tone, string>,
  loadFailed: 'Earlier messages could not be read just now. Nothing was lost.',
  field: 'Message Lisa',
  send: 'Send',
  tooLong: `A message can have up to ${MAX_CHAT_MESSAGE_LENGTH} characters.`,
  starters: ['Plan my day', 'What can wait?'],
  formatRemainingMessages,
  speakers: { user: 'You', companion: 'Lisa' },
  unanswered: 'Not answered',
  options: 'Chat options',
  clear: 'Clear chat',
  clearConfirmation: {
    title: 'Clear this chat?',
    message: 'The messages are removed from this device. Your tasks and what Lisa remembers stay.',
    declineLabel: 'Keep chat',
  },
};

export const proposalStrings = {
  suggestedTask: 'Suggested task',
  add: 'Add',
  edit: 'Edit',
  editTitle: 'New task',
  formatDetail: (scheduleParts: string[], sourceText: string): string =>
    scheduleParts.join(' · ') + (sourceText === '' ? '' : `\n“${sourceText}”`),
  taskOutcomes: { accepted: 'Added', dismissed: 'Dismissed' },
  rememberThis: 'Remember this?',
  remember: 'Remember',
  remembered: 'Remembered',
};
