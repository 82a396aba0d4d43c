import { MAX_MEMORY_TEXT_LENGTH } from '@dayfern/core/domain/memoryItem';
import { MAX_SHARED_MEMORY_COUNT } from '@dayfern/core/ports/companion';

export const memoryStrings = {
  title: 'What Lisa remembers',
  subtitle: 'Only what you have agreed to.',
  empty: 'Nothing yet. Lisa always asks before she remembers.',
  off: 'Memory is off. Nothing here is sent to Lisa, and nothing is added.',
  turnOn: 'Turn on',
  needsPlus: 'Lisa uses what is here when you have Dayfern Plus.',
  seePlus: 'See Plus',
  overLimit: `Lisa uses the newest ${MAX_SHARED_MEMORY_COUNT} of these.`,
  add: 'Add something to remember',
  addTitle: 'Remember',
  field: 'What should Lisa remember?',
  textErrors: {
    empty: 'Write something for Lisa to remember.',
    tooLong: `This can have up to ${MAX_MEMORY_TEXT_LENGTH} characters.`,
  },
  sources: { chat: 'From chat', settings: 'Added by you' },
  formatDeleteLabel: (text: string): string => `Delete ${text}`,
  formatDeleted: (itemCount: number): string =>
    itemCount === 1 ? 'Forgotten.' : `${itemCount} things forgotten.`,
};
