import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@dayfern/core/domain/emailCode';
import type { AccountErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError, type CommonErrorCode } from '@dayfern/core/ports/callable';

export const accountStrings = {
  sectionTitle: 'Account',
  guest: 'Guest on this device',
  dismissNotice: 'Dismiss the account notice',
  signInAgain: 'Sign in',
};

export const emailStrings = {
  label: 'Email',
  invalid: 'Enter an email address, like name@example.com.',
  sendCode: 'Send code',
};

export const codeStrings = {
  title: 'Your code',
  formatIntroduction: (email: string) =>
    `We sent a code to ${email}.\nIt works for ${CODE_LIFETIME_MINUTES} minutes.`,
  label: `${CODE_LENGTH}-digit code`,
  invalid: `Enter the ${CODE_LENGTH} digits from the email.`,
  submit: 'Continue',
  resend: 'Send a new code',
  formatResendDelay: (secondCount: number) => `You can ask for a new code in ${secondCount} s.`,
  resent: 'A new code is on its way. The earlier one no longer works.',
};

export const signInStrings = {
  row: 'Add an email for sync',
  rowHint: 'Or sign in with one you have used before.',
  title: 'Your email',
  introduction:
    'Keep your tasks safe and in step on every device. We send you a code, so there is no password.',
  choiceTitle: 'This email has tasks',
  merge: { label: 'Merge', hint: 'Keep both. What is on this device joins your account.' },
  replace: {
    label: 'Replace',
    hint: 'Keep only your account’s tasks. What is on this device is removed.',
  },
  replaceConfirmation: {
    title: 'Replace these tasks?',
    message:
      'The tasks, lists and notes on this device are removed once your account has downloaded. Your account does not change.',
    confirmLabel: 'Replace',
    declineLabel: 'Go back',
  },
  done: 'You are signed in. Your tasks now sync.',
  inProgress: 'Signing in',
  cancel: 'Cancel signing in',
  unfinished: {
    merge: 'Signing in will finish when Dayfern is back online.',
    replace: 'Your account will replace the tasks on this device when Dayfern is back online.',
  },
};

export const changeEmailStrings = {
  title: 'Change email',
  introduction:
    'We send a code to the new address, and a short note to the old one. Your other devices are then signed out, and keep their tasks.',
  done: 'Your email has changed.',
  unchanged: 'Your other devices are signed out.',
};

export const signOutStrings = {
  label: 'Sign out',
  pushing: 'Syncing first',
  title: 'Sign out?',
  message:
    'Your tasks stay in your account and are removed from this device. Your chat and any waiting captures are only kept here, so they are erased.',
  formatUnsyncedWarning: (changeCount: number) =>
    `${changeCount === 1 ? '1 change has' : `${changeCount.toLocaleString()} changes have`} not reached your account yet and would be lost, along with your chat and any waiting captures.`,
  decline: 'Stay signed in',
  done: 'You are signed out.',
};

export const deleteAccountStrings = {
  label: 'Delete account',
  confirmation: {
    title: 'Delete account?',
    message:
      'Your tasks, lists, reviews, chat and everything Lisa remembers are erased, here and on our server. This cannot be undone.\n\nIt does not cancel Dayfern Plus. If you subscribe, cancel under Subscriptions in the App Store or Google Play.',
    confirmLabel: 'Delete everything',
    declineLabel: 'Keep my account',
  },
  done: 'Your account is deleted.',
  unfinished:
    'This device is erased. Keep the app installed, and your account is deleted as soon as Dayfern is back online.',
};

export const eraseDeviceStrings = {
  confirmation: {
    title: 'Erase this device?',
    message:
      'Your tasks, lists, reviews and chat are erased from this device only. This cannot be undone.\n\nIf you still have an account and want to delete it, sign in first.',
    confirmLabel: 'Erase',
    declineLabel: 'Keep my tasks',
  },
  done: 'This device is erased.',
};

export const sessionRevokedStrings = {
  title: 'You are signed out here',
  message:
    'Your account’s email was updated on another device. Nothing was lost. Sign in with that email, and your tasks sync again.',
};

export const signInFailedStrings = {
  title: 'Signing in did not finish',
  message: 'Your tasks are still here. Sign in again with a new code to sync them.',
};

export const accountGoneStrings = {
  title: 'You are a guest again',
  message:
    'Your account was deleted, or this device’s sign-in has ended. Your tasks are still here, but they no longer sync.',
  keep: 'Keep my tasks',
  erase: 'Erase this device',
};

const UNEXPECTED_ERROR = 'That did not work. Nothing was lost, so please try again.';
const NO_CONNECTION = 'Dayfern could not connect. Check your connection and try again.';

const ERROR_MESSAGES: Record<string, string> = {
  offline: NO_CONNECTION,
  timeout: NO_CONNECTION,
  notConfigured: 'Accounts are not available in this version of Dayfern.',
  rateLimited:
    'That is a lot of codes in a short time. Switch between Wi-Fi and mobile data, or try again later.',
  mailFailed: 'The email could not be sent. Check the address, or try again in a moment.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeUsedUp: 'That code is used up. Ask for a new one.',
  emailInUse: 'That email belongs to another Dayfern account. Yours has not changed.',
} satisfies Partial<Record<CommonErrorCode | AccountErrorCode, string>>;

function describeWrongCode(remainingAttempts = 0): string {
  if (remainingAttempts === 0)
    return 'That code is wrong, and its tries are used up. Ask for a new one.';
  return `That code is wrong. You have ${remainingAttempts === 1 ? '1 try' : `${remainingAttempts} tries`} left.`;
}

export function describeAccountError(error: unknown): string {
  if (!(error instanceof CallError)) return UNEXPECTED_ERROR;
  if (error.code === 'wrongCode') return describeWrongCode(error.details.remainingAttempts);
  return ERROR_MESSAGES[error.code] ?? UNEXPECTED_ERROR;
}
