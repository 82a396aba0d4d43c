import { formatTaskCount } from './common';

export const systemStrings = {
  malformedLink: 'Dayfern could not open that link. Nothing was changed.',
  malformedCommand: 'A task from Shortcuts could not be read. Please add it again.',
  unreadableShare: 'Dayfern could not read something you shared. Try an image or selected text.',
  formatAddedFromShortcuts: (taskCount: number) =>
    `${formatTaskCount(taskCount)} added from Shortcuts.`,
  completedFromActivity: 'Task done.',
};

export const widgetStrings = {
  heading: 'Next',
  following: 'Then:',
  done: 'Done',
  add: 'Add a task',
  empty: 'Nothing more for today.',
  inProgress: 'Now',
  openApp: 'Open Dayfern to see what is next.',
};
