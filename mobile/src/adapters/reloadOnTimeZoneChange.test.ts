import { createTestRuntime } from '@dayfern/test/support/testRuntime';
import { reloadAppAsync } from 'expo';
import { setImmediate } from 'node:timers/promises';
import { Keyboard } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';
import { markLaunchUrlHandled } from './system/links';

vi.mock('expo', () => ({ reloadAppAsync: vi.fn() }));
vi.mock('react-native', () => ({ Keyboard: { isVisible: vi.fn() } }));
vi.mock('./system/links', () => ({ markLaunchUrlHandled: vi.fn() }));

beforeEach(() => vi.resetAllMocks());

async function updateClock(changes) {
  const runtime = await createTestRuntime();
  reloadOnTimeZoneChange(runtime);
  runtime.clock.state.setState(changes);
  await setImmediate();
}

test('a new time zone reloads the app', async () => {
  await updateClock({ timeZone: 'Antarctica/Troll' });
  expect(reloadAppAsync).toHaveBeenCalledOnce();
});

test('the launch link is marked as handled before the reload', async () => {
  await updateClock({ timeZone: 'Antarctica/Troll' });
  expect(markLaunchUrlHandled).toHaveBeenCalledBefore(reloadAppAsync);
});

test('a new minute in the same zone does not reload the app', async () => {
  await updateClock({ time: '09:01' });
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('the app does not reload while the user is typing', async () => {
  Keyboard.isVisible.mockReturnValue(true);
  await updateClock({ timeZone: 'Antarctica/Troll' });
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
