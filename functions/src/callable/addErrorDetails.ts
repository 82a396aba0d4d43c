import { CallError, type CallErrorDetails } from '@dayfern/core/ports/callable';

/** Details that `error` already has take precedence. Any error but a CallError is returned as is. */
export function addErrorDetails(error: unknown, details: CallErrorDetails): unknown {
  if (!(error instanceof CallError)) return error;
  return new CallError<string>(error.code, error.message, { ...details, ...error.details });
}
