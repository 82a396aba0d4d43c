export const commonStrings = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  dismiss: 'Dismiss',
  done: 'Done',
  none: 'None',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  retry: 'Retry',
  save: 'Save',
  search: 'Search',
  settings: 'Settings',
  undo: 'Undo',
  lisaIsThinking: 'Lisa is thinking',
  discardChanges: {
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    keepEditing: 'Keep editing',
  },
  unexpectedError: 'Something went wrong on this screen. Your tasks are safe.',
  tabs: { Today: 'Today', Inbox: 'Inbox', Lists: 'Lists', Week: 'Week', Lisa: 'Lisa' },
};

export function formatTaskCount(taskCount: number): string {
  return taskCount === 1 ? '1 task' : `${taskCount.toLocaleString()} tasks`;
}
