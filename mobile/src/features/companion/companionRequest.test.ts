import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { DAY_MS } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import { createTestRuntime, TEST_NOW } from '@dayfern/test/support/testRuntime';
import { beforeEach, expect, test, vi } from 'vitest';
import { getServerStateCache } from '../../store/account/serverClient';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { ensureCompanionAccess } from './companionAccess';
import { createCompanionRequest } from './companionRequest';

vi.mock('../plus/openUpgradeSheet', () => ({ openUpgradeSheet: vi.fn() }));
vi.mock('./companionAccess', () => ({ ensureCompanionAccess: vi.fn(async () => true) }));

const fetchReply = vi.fn(async () => 'Reply');

let runtime;
let request;

function cachePlusStatus() {
  const account = { ...GUEST_ACCOUNT_STATUS, plusActive: true, plusExpiresAt: TEST_NOW + DAY_MS };
  return getServerStateCache(runtime).update(() => ({ account, serverTime: TEST_NOW }));
}

async function runRequest() {
  await request.start(fetchReply);
  return request.state.getState();
}

function runRefusedRequest(code) {
  fetchReply.mockRejectedValueOnce(new CallError(code, 'Refused'));
  return runRequest();
}

beforeEach(async () => {
  vi.resetAllMocks();
  runtime = await createTestRuntime();
  request = createCompanionRequest(runtime, 'order');
});

test('a second start while thinking sends nothing', async () => {
  await Promise.all([runRequest(), runRequest()]);
  expect(fetchReply).toHaveBeenCalledOnce();
});

test('declined access cancels before anything is sent', async () => {
  vi.mocked(ensureCompanionAccess).mockResolvedValue(false);
  expect(await runRequest()).toEqual({ status: 'cancelled' });
  expect(fetchReply).not.toHaveBeenCalled();
});

test('a cancel right after the start skips the access check', async () => {
  const pendingState = runRequest();
  request.cancel();
  await pendingState;
  expect(ensureCompanionAccess).not.toHaveBeenCalled();
});

test('a cancel during the access check sends nothing', async () => {
  vi.mocked(ensureCompanionAccess).mockImplementation(async () => {
    request.cancel();
    return true;
  });
  await runRequest();
  expect(fetchReply).not.toHaveBeenCalled();
});

test('a late reply to a cancelled request does not replace a newer reply', async () => {
  fetchReply.mockImplementationOnce(async () => {
    request.cancel();
    await runRequest();
    return 'Late reply';
  });
  expect(await runRequest()).toEqual({ status: 'answered', reply: 'Reply' });
});

test('a failure carries its user-facing message', async () => {
  expect(await runRefusedRequest('offline')).toEqual({
    status: 'failed',
    errorMessage: 'Lisa needs a connection',
  });
});

test.each(['dailyLimitReached', 'plusRequired'])('a %s refusal offers Plus', async (code) => {
  expect(await runRefusedRequest(code)).toEqual({ status: 'cancelled' });
  expect(openUpgradeSheet).toHaveBeenCalledExactlyOnceWith('order');
});

test('the request continues once Plus is bought', async () => {
  vi.mocked(openUpgradeSheet).mockImplementation(cachePlusStatus);
  expect(await runRefusedRequest('dailyLimitReached')).toEqual({
    status: 'answered',
    reply: 'Reply',
  });
});

test('a subscriber at the daily ceiling is not offered Plus', async () => {
  await cachePlusStatus();
  expect(await runRefusedRequest('dailyLimitReached')).toMatchObject({ status: 'failed' });
  expect(openUpgradeSheet).not.toHaveBeenCalled();
});
