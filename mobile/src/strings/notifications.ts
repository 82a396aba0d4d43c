import type { NudgeTexts } from '@dayfern/core/logic/nudges/planNudges';

export const reminderStrings = {
  channelName: 'Task reminders',
  undatedBody: 'You asked to be reminded.',
  done: 'Done',
  snooze: 'Snooze',
  completed: 'Marked as done.',
  formatSnoozed: (time: string): string => `Snoozed until ${time}.`,
};

export const permissionStrings = {
  reminderWarning: 'Notifications are off, so this reminder will not appear.',
  cardTitle: 'Reminders are silent',
  cardMessage: 'Some tasks have reminders, but notifications are off on this device.',
  allow: 'Allow notifications',
  dismissCard: 'Dismiss the note about reminders',
};

export const nudgeStrings: NudgeTexts = {
  title: 'Lisa',
  tones: {
    gentle: {
      formatMorning: (title) =>
        `Good morning. When you are ready, you could begin with “${title}”.`,
      evening: 'The day is winding down. Shall we look back on it together?',
      weekly: 'The week is coming to a close. Shall we look back on it together?',
    },
    direct: {
      formatMorning: (title) => `Plan your day. First is “${title}”.`,
      evening: 'Time to review your day.',
      weekly: 'Time to review your week.',
    },
    playful: {
      formatMorning: (title) => `A new day unfurls, and “${title}” is first in line.`,
      evening: 'The day is putting its slippers on. Fancy a quick look back?',
      weekly: 'Another week for the scrapbook. Fancy a leaf through it?',
    },
  },
};
