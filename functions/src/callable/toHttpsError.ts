import { CallError } from '@dayfern/core/ports/callable';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_ERROR_CODE: Record<string, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  accountDeleted: 'permission-denied',
  sessionRevoked: 'permission-denied',
  invalidRequest: 'invalid-argument',
  requestTooLarge: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  dailyLimitReached: 'resource-exhausted',
  plusRequired: 'permission-denied',
  internal: 'internal',
};

/** Failures that the operator can act on. Their messages contain no user text. */
const LOGGED_ERROR_CODES = [
  'notConfigured',
  'modelFailed',
  'serviceBusy',
  'timeout',
  'storeUnavailable',
  'invalidReceipt',
];

/** An error message can quote user text, so only the name, code and stack frames are logged. */
function logUnexpectedError(functionName: string, error: unknown): void {
  const {
    name,
    code,
    message,
    stack = '',
  }: Error & { code?: unknown } = error instanceof Error ? error : new Error();
  const stackFrames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  logger.error(`${functionName} failed with ${name}`, { code, stackFrames });
}

/** Also logs the failures that concern the operator. */
export function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (!(error instanceof CallError)) {
    logUnexpectedError(functionName, error);
    return new HttpsError('internal', `${functionName} failed`, { code: 'internal' });
  }
  if (LOGGED_ERROR_CODES.includes(error.code)) logger.warn(`${functionName}: ${error.message}`);
  return new HttpsError(STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition', error.message, {
    ...error.details,
    code: error.code,
  });
}
