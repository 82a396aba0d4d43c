import { MAX_REVIEW_NOTE_LENGTH, type ReviewKind } from '@dayfern/core/domain/review';
import type { Tone } from '@dayfern/core/domain/settings';
import type { ReviewPeriod } from '@dayfern/core/logic/reviews/reviewPeriods';
import { formatTaskCount } from './common';
import type { DateFormatter } from './dates';

export function describeReviewPeriod(
  { kind, periodStart, periodEnd }: ReviewPeriod,
  dates: DateFormatter,
): string {
  return kind === 'weekly'
    ? dates.formatDayRange(periodStart, periodEnd)
    : dates.formatDay(periodStart, 'full');
}

export const reviewStrings = {
  titles: { evening: 'Evening review', weekly: 'Weekly review' },
  empty: {
    evening: 'A quiet day, with no tasks to look back on.',
    weekly: 'A quiet week, with no tasks to look back on.',
  },
  done: 'Done',
  moved: 'Moved',
  stillOpen: 'Still open',
  carry: 'Carry to tomorrow',
  formatCarried: (taskCount: number): string =>
    `${formatTaskCount(taskCount)} carried to tomorrow.`,
};

export const reviewNoteStrings = {
  note: 'Note',
  invitations: {
    evening: 'Would you like a few words about the day?',
    weekly: 'Would you like a few words about the week?',
  },
  askLisa: 'Ask Lisa',
  askAgain: 'Ask again',
  writeOwn: 'Write my own',
  edit: 'Edit note',
  tooLong: `A note can have up to ${MAX_REVIEW_NOTE_LENGTH} characters.`,
};

export const reviewListStrings = {
  subtitle: 'A moment to look back.',
  past: 'Earlier',
  formatReadyFrom: (startTime: string): string => `Ready from ${startTime}`,
  plus: 'Plus',
  empty: 'Reviews with a note are kept here.',
};

export const reviewOfferStrings = {
  open: 'Look back',
  dismiss: 'Dismiss review',
  tones: {
    gentle: {
      evening: 'When you are ready, take a minute to put the day down.',
      weekly: 'When you have a quiet moment, your week is here to look back on.',
    },
    direct: {
      evening: 'See what is done and decide on the rest.',
      weekly: 'See what the week covered and what is left.',
    },
    playful: {
      evening: 'The day is curling up. Shall we tuck it in?',
      weekly: 'Another week has unfurled. Shall we see what grew?',
    },
  } satisfies Record<Tone, Record<ReviewKind, string>>,
};

export const movePromptStrings = {
  label: 'Moved a few times',
  question: 'That happens. Would one of these help?',
  dismiss: 'Keep it',
  removeDate: 'Take its date off',
  letGo: 'Let it go',
};
