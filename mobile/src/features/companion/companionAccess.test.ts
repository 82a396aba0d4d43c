import {
  cacheAccount,
  createCaptureRuntime,
  PLUS_ACCOUNT,
  setVoiceCount,
  VOICE_LIMIT_ACCOUNT,
} from '@dayfern/test/support/captureRuntime';
import { beforeEach, expect, test, vi } from 'vitest';
import { getAbandonedRequestIds } from '../../store/companion/abandonedRequests';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { askForConsent } from './askForConsent';
import { ensureAllowance, ensureCompanionAccess } from './companionAccess';

vi.mock('./askForConsent', () => ({ askForConsent: vi.fn() }));
vi.mock('../plus/openUpgradeSheet', () => ({ openUpgradeSheet: vi.fn() }));

beforeEach(() => void vi.resetAllMocks());

test('the daily limit is checked before the connection and consent', async () => {
  const { runtime, backend } = await createCaptureRuntime({
    account: VOICE_LIMIT_ACCOUNT,
    hasConsent: false,
  });
  backend.isOnline = false;
  expect(await ensureCompanionAccess(runtime, 'voice')).toBe(false);
  expect(openUpgradeSheet).toHaveBeenCalledWith('voice');
  expect(askForConsent).not.toHaveBeenCalled();
});

test('the connection is checked before consent', async () => {
  const { runtime, backend } = await createCaptureRuntime({ hasConsent: false });
  backend.isOnline = false;
  await expect(ensureCompanionAccess(runtime, 'chat')).rejects.toMatchObject({ code: 'offline' });
  expect(askForConsent).not.toHaveBeenCalled();
});

test.each([
  ['given consent is not asked for again', true, 1],
  ['declined consent is asked for again', false, 2],
])('%s', async (_name, isAllowed, expectedPromptCount) => {
  const { runtime } = await createCaptureRuntime({ hasConsent: false });
  askForConsent.mockResolvedValue(isAllowed);
  await ensureCompanionAccess(runtime, 'chat');
  expect(await ensureCompanionAccess(runtime, 'order')).toBe(isAllowed);
  expect(askForConsent).toHaveBeenCalledTimes(expectedPromptCount);
});

test('the action continues after a purchase in the upgrade sheet', async () => {
  const { runtime } = await createCaptureRuntime();
  openUpgradeSheet.mockImplementation(() => cacheAccount(runtime, PLUS_ACCOUNT));
  expect(await ensureAllowance(runtime, 'image')).toBe(true);
  expect(openUpgradeSheet).toHaveBeenCalledWith('image');
});

test('a pending refund restores the last use without the upgrade sheet', async () => {
  const { runtime, backend } = await createCaptureRuntime({ account: VOICE_LIMIT_ACCOUNT });
  await getAbandonedRequestIds(runtime).update(() => ['request-1']);
  backend.account = setVoiceCount(VOICE_LIMIT_ACCOUNT, 2);
  expect(await ensureAllowance(runtime, 'voice')).toBe(true);
  expect(openUpgradeSheet).not.toHaveBeenCalled();
});

test('a Plus user at the daily limit gets an error instead of the upgrade sheet', async () => {
  const { runtime } = await createCaptureRuntime({ account: setVoiceCount(PLUS_ACCOUNT, 100) });
  await expect(ensureAllowance(runtime, 'voice')).rejects.toMatchObject({
    code: 'dailyLimitReached',
  });
  expect(openUpgradeSheet).not.toHaveBeenCalled();
});
