import type { AccountErrorCode, BillingErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError, type CommonErrorCode } from '@dayfern/core/ports/callable';

export function hasErrorCode(
  error: unknown,
  code: CommonErrorCode | AccountErrorCode | BillingErrorCode,
): error is CallError<string> {
  return error instanceof CallError && error.code === code;
}
