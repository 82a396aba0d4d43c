import { CallError } from '@dayfern/core/ports/callable';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, test, vi } from 'vitest';
import { toHttpsError } from './toHttpsError';

vi.mock('firebase-functions/logger', () => ({ error: vi.fn(), warn: vi.fn() }));

beforeEach(() => vi.clearAllMocks());

test('an unexpected error is logged with its code', () => {
  const code = 'auth/insufficient-permission';
  toHttpsError('completeSignIn', Object.assign(new Error('Denied'), { code }));
  expect(logger.error.mock.calls).toMatchObject([['completeSignIn failed with Error', { code }]]);
});

test('a line of the error message that resembles a stack frame is not logged', () => {
  toHttpsError('chat', new Error('Meet Jo\n    at the clinic'));
  expect(logger.error).toHaveBeenCalledOnce();
  expect(JSON.stringify(logger.error.mock.calls)).not.toMatch(/Meet Jo|clinic/);
});

test('a refused receipt is logged with its cause', () => {
  toHttpsError('verifyReceipt', new CallError('invalidReceipt', 'Unexpected testPurchase'));
  expect(logger.warn).toHaveBeenCalledWith('verifyReceipt: Unexpected testPurchase');
});
