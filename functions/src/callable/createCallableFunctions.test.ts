import { chatCallable } from '@dayfern/core/ports/companion';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { createCallableFunctions } from './createCallableFunctions';

vi.mock('firebase-functions/logger');

test('the message of an unexpected error reaches neither the log nor the caller', async () => {
  const { chat } = createCallableFunctions([{ callable: chatCallable }], () => {
    throw new SyntaxError('Unexpected token in "Pay rent"');
  });
  const rawRequest = { get: () => undefined, rawBody: Buffer.alloc(0) };

  await expect(chat.run({ rawRequest })).rejects.toMatchObject({
    message: 'chat failed',
    details: { code: 'internal' },
  });

  const loggedText = JSON.stringify(logger.error.mock.calls);
  expect(loggedText).toContain('SyntaxError');
  expect(loggedText).not.toContain('Pay rent');
});
