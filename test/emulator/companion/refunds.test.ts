import { getDeletionMarkerReference } from '@dayfern/functions/src/account/accountDocument';
import { createModelAssistant } from '@dayfern/functions/src/adapters/model/createModelAssistant';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompanionUser, createTestServices } from '../../support/companion/companionUser';
import { startModelServer } from '../../support/companion/modelServer';
import { getOutcome } from '../../support/getOutcome';

function createUserWithChat(replyToChat, services = {}) {
  return createCompanionUser({
    services: createTestServices({ assistant: { replyToChat }, ...services }),
  });
}

test('a use is reserved before the assistant runs', async () => {
  let usageDuringJob;
  const user = await createUserWithChat(async () => {
    usageDuringJob = await user.readUsage();
    return { text: 'Hello.', proposedTasks: [], proposedMemory: null };
  });
  await user.callFunction('chat');
  expect(usageDuringJob).toMatchObject({ chatCount: 1 });
});

test('a model error is refunded, and the refusal has the refunded count', async () => {
  const { settings } = await startModelServer(() => ({ status: 500, body: '{}' }));
  const user = await createUserWithChat(createModelAssistant(settings).replyToChat);
  await expect(user.callFunction('chat')).rejects.toMatchObject({
    code: 'modelFailed',
    details: { account: { aiUsage: { date: '2027-01-07', chatCount: 0 } } },
  });
  expect(await user.readUsage()).toMatchObject({ chatCount: 0 });
});

test('an unexpected exception is refunded', async () => {
  const user = await createUserWithChat(() => Promise.reject(new TypeError('Unexpected')));
  await expect(user.callFunction('chat')).rejects.toThrow(TypeError);
  expect(await user.readUsage()).toMatchObject({ chatCount: 0 });
});

test('a timeout is refunded', async () => {
  const user = await createUserWithChat(() => new Promise(() => {}), { jobTimeoutMs: 1 });
  expect(await getOutcome(user.callFunction('chat'))).toBe('timeout');
  expect(await user.readUsage()).toMatchObject({ chatCount: 0 });
});

test('a failed request still counts against the per-IP ceiling', async () => {
  const ceilings = { perIpAddress: 1, total: 1_000_000 };
  const user = await createUserWithChat(() => new Promise(() => {}), { jobTimeoutMs: 1, ceilings });
  await getOutcome(user.callFunction('chat'));
  expect(await getOutcome(user.callFunction('chat'))).toBe('rateLimited');
});

test('a request whose reply was lost is refunded when the app reports it', async () => {
  const user = await createCompanionUser();
  const requestId = randomUUID();
  await user.callFunction('chat');
  await user.callFunction('chat', { context: { requestId } });

  const { account } = await user.callFunction('refundAbandonedRequests', {
    requestIds: [requestId],
  });

  expect(account.aiUsage.chatCount).toBe(1);
  expect(await user.readUsage()).toEqual(account.aiUsage);
});

test('a request that is abandoned and then fails is refunded once', async () => {
  const requestId = randomUUID();
  const user = await createUserWithChat(async () => {
    await user.callFunction('refundAbandonedRequests', { requestIds: [requestId] });
    throw new Error('Model failure');
  });
  await user.callFunction('splitTask');
  await expect(user.callFunction('chat', { context: { requestId } })).rejects.toThrow(
    'Model failure',
  );
  expect(await user.readUsage()).toMatchObject({ chatCount: 1 });
});

test('a refund does not re-create an account that was deleted during the job', async () => {
  const user = await createUserWithChat(async () => {
    await getDeletionMarkerReference(user.accountReference.firestore, user.uid).create({});
    await user.accountReference.delete();
    throw new Error('Model failure');
  });
  expect(await getOutcome(user.callFunction('chat'))).toBe('accountDeleted');
  expect((await user.accountReference.get()).exists).toBe(false);
});
