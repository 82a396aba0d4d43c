import { MAX_NOTES_LENGTH, MAX_STEP_COUNT, MAX_TITLE_LENGTH } from '@dayfern/core/domain/task';

export const taskStrings = {
  fromEarlier: 'from earlier',
  priorities: { none: 'None', low: 'Low', high: 'High' },
  formatStepProgress: (doneCount: number, stepCount: number): string =>
    `${doneCount} of ${stepCount} ${stepCount === 1 ? 'step' : 'steps'}`,
  formatDeleted: (taskCount: number): string =>
    taskCount === 1 ? 'Task deleted.' : `${taskCount} tasks deleted.`,
  formatMoved: (destination: string): string => `Moved to ${destination}.`,
  formatMoveLabel: (title: string): string => `Move ${title}`,
  moveToDay: 'Move to day',
  titleErrors: {
    empty: 'Give the task a title.',
    tooLong: `A title can have up to ${MAX_TITLE_LENGTH} characters.`,
  },
};

export const quickAddStrings = {
  field: 'Add a task',
  add: 'Add task',
  capture: 'Capture',
  formatAdded: (destination: string): string => `Added to ${destination}.`,
  formatChipLabel: (value: string): string => `${value}, keep as text`,
};

export const scheduleStrings = {
  list: 'List',
  noList: 'No list',
  newList: 'New list',
  day: 'Day',
  noDay: 'No day',
  chooseDate: 'Choose a date',
  time: 'Time',
  noTime: 'No time',
  chooseTime: 'Choose a time',
  reminder: 'Reminder',
  reminderOff: 'Off',
  reminderLeads: [
    { label: 'At the time', minuteCount: 0 },
    { label: '10 minutes before', minuteCount: 10 },
    { label: '1 hour before', minuteCount: 60 },
  ],
  chooseDayAndTime: 'Choose a day and time',
  reminderPassed: 'This time has passed.',
  repeat: 'Repeat',
  never: 'Never',
  stopRepeating: 'Stop repeating',
  custom: 'Custom',
  every: 'Every',
  lessOften: 'Less often',
  moreOften: 'More often',
  unit: 'Unit',
  units: { day: 'Days', week: 'Weeks', month: 'Months', year: 'Years' },
  onWeekdays: 'On',
  afterCompletion: 'After I finish it',
  afterCompletionHint: 'Counts from the day you tick it.',
};

export const taskDetailStrings = {
  title: 'Task',
  titleField: 'Title',
  notesField: 'Notes',
  notesTooLong: `Notes can have up to ${MAX_NOTES_LENGTH} characters.`,
  priority: 'Priority',
  steps: 'Steps',
  addStep: 'Add a step',
  stepTooLong: `A step can have up to ${MAX_TITLE_LENGTH} characters.`,
  stepLimit: `A task can have up to ${MAX_STEP_COUNT} steps.`,
  formatStepLabel: (stepNumber: number): string => `Step ${stepNumber}`,
  formatRemoveStep: (title: string): string => `Remove ${title}`,
  skip: 'Skip this time',
  formatSkipped: (day: string): string => `Skipped. Next: ${day}.`,
  deleteTask: 'Delete task',
  missing: 'This task is no longer here.',
};
