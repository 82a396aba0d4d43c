import type { Tone } from '@dayfern/core/domain/settings';
import type { NotificationPermission } from '@dayfern/core/ports/notificationServices';

export const settingsStrings = {
  tone: 'Lisa’s tone',
  tones: { gentle: 'Gentle', direct: 'Direct', playful: 'Playful' } satisfies Record<Tone, string>,
  memory: 'Memory',
  memoryNeedsPlus: 'Part of Dayfern Plus.',
  memoryItems: 'What Lisa remembers',
  proactive: 'Proactive reminders',
  proactiveHint: 'At most two nudges a day.',
  proactiveWarning: 'Notifications are off, so these appear only in the app.',
  notifications: 'Notifications',
  permissions: {
    granted: 'Allowed',
    requestable: 'Not allowed yet',
    denied: 'Off',
  } satisfies Record<NotificationPermission, string>,
  deniedWarning: 'Turn them on in your phone’s settings to get reminders.',
  data: 'Your data',
  consent: 'Share with Lisa',
  consentGiven: 'Only when you ask for her help.',
  consentMissing: 'Nothing is sent. She will ask first.',
  privacy: 'Privacy',
};

export const quietTimeStrings = {
  title: 'Quiet time',
  explanation: 'Lisa stays silent during quiet time. Reminders that you set still arrive.',
  start: 'Start',
  end: 'End',
  off: 'Off',
  sameTimes: 'The same start and end means no quiet time.',
  formatWindow: (start: string, end: string): string => `${start} to ${end}`,
};
