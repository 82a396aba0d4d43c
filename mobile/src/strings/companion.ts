import { CallError, type CommonErrorCode } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';

const COULD_NOT_ANSWER = 'Lisa could not answer this time. Nothing was lost.';
const VERY_BUSY = 'Lisa is very busy. Please try again later.';

const ERROR_MESSAGES: Record<string, string> = {
  offline: 'Lisa needs a connection',
  timeout: 'Lisa took too long to answer. Nothing was lost.',
  notConfigured: 'Lisa is not available in this version of Dayfern.',
  unauthenticated: COULD_NOT_ANSWER,
  accountDeleted: 'This account has been deleted. Your tasks are still on this device.',
  sessionRevoked: 'You are signed out here. Your tasks are still on this device.',
  invalidRequest: COULD_NOT_ANSWER,
  requestTooLarge: 'That is too large to send to Lisa. Nothing was lost.',
  rateLimited: VERY_BUSY,
  internal: COULD_NOT_ANSWER,
  consentRequired: 'Lisa needs your permission first.',
  plusRequired: 'This is part of Dayfern Plus.',
  dailyLimitReached: 'You have reached today’s limit for this. It resets at midnight.',
  serviceBusy: VERY_BUSY,
  modelFailed: COULD_NOT_ANSWER,
  noSpeechFound: 'Lisa could not hear any words in that recording.',
  noTasksFound: 'Lisa found nothing to do in that.',
  unreadableMedia: 'Lisa could not open that file.',
  recordingTooLong: 'That recording is longer than your plan allows.',
} satisfies Record<CommonErrorCode | CompanionErrorCode | 'consentRequired', string>;

export function getCompanionErrorMessage(code: string): string {
  return ERROR_MESSAGES[code] ?? COULD_NOT_ANSWER;
}

export function describeCompanionError(error: unknown): string {
  return error instanceof CallError ? getCompanionErrorMessage(error.code) : COULD_NOT_ANSWER;
}

export const consentStrings = {
  title: 'Before Lisa helps',
  introduction: 'Lisa is an AI. When you ask for her help, Dayfern sends data to an AI service.',
  sent: {
    label: 'What is sent',
    hint: 'Your recording, image or message; the titles, notes and dates of related tasks; your local time; and what she remembers, if memory is on.',
  },
  neverSent: {
    label: 'What is never sent',
    hint: 'Your email address, list names and priorities.',
  },
  withdrawal: 'You can withdraw this in Settings.',
  allow: 'Allow',
};
