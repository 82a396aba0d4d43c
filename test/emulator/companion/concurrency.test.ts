import { expect, test, vi } from 'vitest';
import { createCompanionUser, createTestServices } from '../../support/companion/companionUser';
import { createSharedTask } from '../../support/companion/requests';
import { getOutcome } from '../../support/getOutcome';

test('50 simultaneous reservations against a limit of 3 grant exactly 3', async () => {
  const user = await createCompanionUser();

  const outcomes = await Promise.all(
    Array.from({ length: 50 }, () => getOutcome(user.callFunction('transcribeVoice'))),
  );

  expect(outcomes.sort()).toEqual([
    ...Array(47).fill('dailyLimitReached'),
    ...Array(3).fill('granted'),
  ]);
  expect(await user.readUsage()).toMatchObject({ voiceCount: 3 });
});

test('two server instances that race for the last use grant it once', async () => {
  const services = createTestServices();
  const user = await createCompanionUser({ services });
  function loadInstance() {
    vi.resetModules();
    return import('@dayfern/functions/src/usage/usageTransactions');
  }
  const instances = [await loadInstance(), await loadInstance()];

  const outcomes = await Promise.all(
    instances.map(({ reserveUse }, index) => {
      const charge = { requestId: String(index), feature: 'eveningReview' };
      return getOutcome(reserveUse(services, user, { charge, timeZone: 'UTC', rateLimits: [] }));
    }),
  );

  expect(instances[0].reserveUse).not.toBe(instances[1].reserveUse);
  expect(outcomes.sort()).toEqual(['dailyLimitReached', 'granted']);
});

test('100 simultaneous users each get their own reply and their own count', async () => {
  const services = createTestServices();
  const userIndexes = Array.from({ length: 100 }, (_, index) => index);
  const getMessageCount = (userIndex) => 1 + (userIndex % 3);

  const results = await Promise.all(
    userIndexes.map(async (userIndex) => {
      const user = await createCompanionUser({ services, account: {} });
      const fields = { tasks: [createSharedTask('1', `Task of user ${userIndex}`)] };
      await user.callRepeatedly(getMessageCount(userIndex) - 1, 'chat', fields);
      const { reply } = await user.callFunction('chat', fields);
      return { titles: reply.text.match(/Task of user \d+/g), ...(await user.readUsage()) };
    }),
  );

  expect(results).toMatchObject(
    userIndexes.map((userIndex) => ({
      titles: [`Task of user ${userIndex}`],
      chatCount: getMessageCount(userIndex),
    })),
  );
});
