import { DAY_MS } from '@dayfern/core/domain/time';
import { getDeletionMarkerReference } from '@dayfern/functions/src/account/accountDocument';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  createCompanionUser,
  createTestServices,
  PLUS_ACCOUNT,
  SERVER_NOW,
} from '../../support/companion/companionUser';
import { getOutcome } from '../../support/getOutcome';

test.each([
  ['transcribeVoice', 3],
  ['suggestOrder', 3],
  ['chat', 10],
  ['generateReview', 1],
])('%s is refused after %i free uses', async (callableName, freeUseCount) => {
  const user = await createCompanionUser();
  await user.callRepeatedly(freeUseCount, callableName);
  expect(await getOutcome(user.callFunction(callableName))).toBe('dailyLimitReached');
});

test('a refusal carries the current counts and the server time', async () => {
  const user = await createCompanionUser();
  await user.callFunction('generateReview');
  await expect(user.callFunction('generateReview')).rejects.toMatchObject({
    details: { account: { aiUsage: { eveningReviewCount: 1 } }, serverTime: SERVER_NOW },
  });
});

test('a slow reply carries the time at which its account status was read', async () => {
  let now = SERVER_NOW;
  async function splitTask() {
    now += 10_000;
    return ['Find the number'];
  }
  const services = createTestServices({ getNow: () => now, assistant: { splitTask } });
  const user = await createCompanionUser({ services });
  expect((await user.callFunction('splitTask')).serverTime).toBe(SERVER_NOW);
});

test('the token of a deleted account is refused', async () => {
  const user = await createCompanionUser();
  await getDeletionMarkerReference(user.accountReference.firestore, user.uid).create({});
  expect(await getOutcome(user.callFunction('chat'))).toBe('accountDeleted');
});

test('the token of a revoked session is refused', async () => {
  const user = await createCompanionUser({ account: { sessionIds: ['other'] } });
  expect(await getOutcome(user.callFunction('chat'))).toBe('sessionRevoked');
});

test('splitTask counts as a chat message', async () => {
  const user = await createCompanionUser();
  const { account } = await user.callFunction('splitTask');
  expect(account.aiUsage.chatCount).toBe(1);
});

test('a free image is refused before the assistant sees it', async () => {
  const extractFromImage = vi.fn();
  const services = createTestServices({ assistant: { extractFromImage } });
  const user = await createCompanionUser({ services });
  expect(await getOutcome(user.callFunction('extractFromImage'))).toBe('plusRequired');
  expect(extractFromImage).not.toHaveBeenCalled();
});

test.each([
  ['a free account', 'plusRequired', {}],
  ['Plus', 'granted', PLUS_ACCOUNT],
  ['expired Plus', 'plusRequired', { plusActive: true, plusExpiresAt: SERVER_NOW }],
])('a weekly review with %s is %s', async (_plan, expectedOutcome, account) => {
  const user = await createCompanionUser({ account });
  expect(await getOutcome(user.callFunction('generateReview', { kind: 'weekly' }))).toBe(
    expectedOutcome,
  );
});

test('Plus allows more than the free limit', async () => {
  const user = await createCompanionUser({ account: PLUS_ACCOUNT });
  await user.callRepeatedly(4, 'suggestOrder');
  expect(await user.readUsage()).toMatchObject({ orderCount: 4 });
});

test.each([
  ['Pacific/Auckland', '2027-01-08T00:00+13:00'],
  ['America/Los_Angeles', '2027-01-08T00:00-08:00'],
])('limits reset at midnight in %s', async (timeZone, midnight) => {
  let now = Date.parse(midnight) - 1;
  const user = await createCompanionUser({ services: createTestServices({ getNow: () => now }) });
  const fields = { context: { timeZone } };
  await user.callRepeatedly(3, 'suggestOrder', fields);
  expect(await getOutcome(user.callFunction('suggestOrder', fields))).toBe('dailyLimitReached');

  now += 1;
  await user.callFunction('suggestOrder', fields);
  expect(await user.readUsage()).toMatchObject({ date: '2027-01-08', orderCount: 1 });
});

test.each([
  ['clock', { timeZone: 'Pacific/Honolulu', localDateTime: '2027-02-01T09:00' }],
  ['zone', { timeZone: 'Pacific/Auckland' }],
])("changing the phone's %s earns no use", async (_setting, context) => {
  const user = await createCompanionUser();
  await user.callFunction('generateReview', { context: { timeZone: 'Pacific/Honolulu' } });
  expect(await getOutcome(user.callFunction('generateReview', { context }))).toBe(
    'dailyLimitReached',
  );
});

test('the per-IP ceiling counts all accounts at one address, and no other address', async () => {
  const services = createTestServices({ ceilings: { perIpAddress: 2, total: 1_000_000 } });
  const ipAddress = randomUUID();
  await (await createCompanionUser({ services, ipAddress })).callRepeatedly(2, 'chat');

  const sameAddressUser = await createCompanionUser({ services, ipAddress });
  await expect(sameAddressUser.callFunction('chat')).rejects.toMatchObject({
    code: 'rateLimited',
    details: { retryAfterSeconds: DAY_MS / 1000 },
  });
  const otherAddressUser = await createCompanionUser({ services });
  expect(await getOutcome(otherAddressUser.callFunction('chat'))).toBe('granted');
});

test('a request over the service ceiling costs no use', async () => {
  const services = createTestServices({ ceilings: { perIpAddress: 10, total: 0 } });
  const user = await createCompanionUser({ services });
  expect(await getOutcome(user.callFunction('chat'))).toBe('serviceBusy');
  expect(await user.readUsage()).toMatchObject({ chatCount: 0 });
});

test.each([
  ['on with Plus', PLUS_ACCOUNT, true, ['Prefers mornings.'], 'Likes tea.'],
  ['off with Plus', PLUS_ACCOUNT, false, null, null],
  ['on without Plus', {}, true, null, null],
])(
  'memory is used and proposed only if allowed: %s',
  async (_state, account, memoryOn, expectedMemory, expectedProposal) => {
    const replyToChat = vi.fn(async () => ({
      text: 'Hello.',
      proposedTasks: [],
      proposedMemory: 'Likes tea.',
    }));
    const services = createTestServices({ assistant: { replyToChat } });
    const user = await createCompanionUser({ services, account });

    const { reply } = await user.callFunction('chat', {
      context: { memoryOn, memory: ['Prefers mornings.'] },
    });

    expect(replyToChat.mock.calls[0][1].memory).toEqual(expectedMemory);
    expect(reply.proposedMemory).toBe(expectedProposal);
  },
);
