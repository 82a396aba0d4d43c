export const reminderStrings = {
  channelName: 'Task reminders',
  done: 'Done',
  snooze: 'Snooze',
};

export const permissionStrings = {
  reminderWarning: 'Notifications are off, so this reminder will not appear.',
};
