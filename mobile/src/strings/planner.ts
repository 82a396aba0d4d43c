import type { Tone } from '@dayfern/core/domain/settings';
import { DELETED_RETENTION_DAYS } from '@dayfern/core/domain/task';
import { MAX_LIST_NAME_LENGTH } from '@dayfern/core/domain/taskList';

export const todayStrings = {
  empty: 'Nothing planned — add one thing.',
  allDone: 'That is everything for today.',
  toDo: 'To do',
  move: 'Move',
  moveToTop: 'Move to top',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moveToBottom: 'Move to bottom',
};

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function formatThings(count: number): string {
  return `${COUNT_WORDS[count] ?? count} ${count === 1 ? 'thing is' : 'things are'}`;
}

type MorningText = {
  empty: string;
  /** The first task's title follows. */ formatLead: (openCount: number) => string;
};

export const morningCardStrings = {
  dismiss: 'Dismiss greeting',
  greetings: { morning: 'Good morning.', afternoon: 'Good afternoon.', evening: 'Good evening.' },
  tones: {
    gentle: {
      empty: 'Take the day at your own pace.',
      formatLead: (count) => `${formatThings(count)} open today. A good place to begin is `,
    },
    direct: {
      empty: 'Your day is clear.',
      formatLead: (count) => `${formatThings(count)} open. Start with `,
    },
    playful: {
      empty: 'The day is all yours.',
      formatLead: (count) => `${formatThings(count)} ready to unfurl. First in line is `,
    },
  } satisfies Record<Tone, MorningText>,
};

export const inboxStrings = {
  subtitle: 'No day, no list, no hurry.',
  empty: 'Your Inbox is clear.',
  file: 'Move',
  giveDate: 'Give it a date',
  moveToList: 'Move to a list',
};

export const weekStrings = {
  add: 'Add',
  formatAddLabel: (day: string): string => `Add to ${day}`,
  formatPlaceholder: (day: string): string => `Add a task to ${day}`,
};

export const listStrings = {
  subtitle: 'A place for everything.',
  empty: 'Lists keep related tasks together.',
  createFirstList: 'Create a list',
  newList: 'New list',
  editList: 'Edit list',
  name: 'Name',
  nameErrors: {
    empty: 'Give the list a name.',
    tooLong: `A name can have up to ${MAX_LIST_NAME_LENGTH} characters.`,
  },
  color: 'Colour',
  colors: {
    green: 'Green',
    blue: 'Blue',
    amber: 'Amber',
    purple: 'Purple',
    teal: 'Teal',
    pink: 'Pink',
    brown: 'Brown',
    gray: 'Grey',
  },
  deleteList: 'Delete list',
  deleted: 'List deleted. Its tasks are in the Inbox.',
  emptyList: 'Nothing in this list yet.',
  missingTitle: 'List',
  missing: 'This list is no longer here.',
  more: 'More',
  later: 'Later',
  laterSubtitle: 'Beyond the next seven days.',
  laterEmpty: 'Nothing is planned beyond this week.',
  reviews: 'Reviews',
};

export const historyStrings = {
  done: 'Done',
  doneSubtitle: 'What you have finished.',
  doneEmpty: 'Finished tasks gather here.',
  loadFailed: 'Older tasks could not be read just now. Nothing was lost.',
  deleted: 'Recently deleted',
  deletedSubtitle: `Kept for ${DELETED_RETENTION_DAYS} days.`,
  deletedEmpty: 'Nothing has been deleted lately.',
  restore: 'Restore',
  formatRestoreLabel: (title: string): string => `Restore ${title}`,
  formatRestored: (destination: string): string => `Restored to ${destination}.`,
};
