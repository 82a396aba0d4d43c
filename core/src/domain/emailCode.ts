import * as v from 'valibot';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_DELAY_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;

/** Yields the trimmed, lower-case address. Forms pass their own user-facing message. */
export function createEmailSchema(message?: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.regex(/^[^\r\n]*$/, message),
    v.trim(),
    v.toLowerCase(),
    v.maxLength(MAX_EMAIL_LENGTH, message),
    v.rfcEmail(message),
    // rfcEmail also accepts a host without a top-level domain.
    v.regex(/@.+\./, message),
  );
}

/** Yields the digits of a code, without the whitespace that a pasted one may contain. */
export function createCodeSchema(message?: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s/g, '')),
    v.length(CODE_LENGTH, message),
    v.digits(message),
  );
}
