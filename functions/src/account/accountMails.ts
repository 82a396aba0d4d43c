import { CODE_LIFETIME_MINUTES } from '@dayfern/core/domain/emailCode';
import type { Mail } from './mailer';

export function buildCodeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Dayfern code',
    text: [
      `Your Dayfern code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Enter it only in the Dayfern app, and give it to no one.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function buildEmailChangedMail(previousEmail: string, newEmail: string): Mail {
  return {
    to: previousEmail,
    subject: 'Your Dayfern email has changed',
    text: [
      `Your Dayfern account now uses ${newEmail}. This address no longer signs in to it, and your other devices are signed out.`,
      'If that was not you, please reply to this email.',
    ].join('\n\n'),
  };
}
