import { removeAllSheets } from '@dayfern/mobile/src/ui/sheet/sheetStore';
import { hideToast } from '@dayfern/mobile/src/ui/toast/toastStore';
import { afterEach, expect, jest } from '@jest/globals';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, AppState, Linking } from 'react-native';

const SETTLE_STEP_MS = 100;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let runtime;

/** A browser renders such text, and a phone reports an error. */
function listTextOutsideTextElements(node) {
  if (typeof node === 'string') return [node];
  if (node === null || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listTextOutsideTextElements);
}

/** Runs animations, timers and pending promises for `durationMs` of simulated time. */
export async function advanceTime(durationMs = 800) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SETTLE_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
    expect(listTextOutsideTextElements(screen.toJSON())).toEqual([]);
  }
}

/** Mounts the component that the release entry registers, as the native shell does. */
export async function launchApp({ url = null } = {}) {
  await import('@dayfern/mobile');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  Linking.getInitialURL.mockResolvedValue(url);
  render(createElement(getRootComponent()));
  ({ runtime } = screen.UNSAFE_root.find(({ props }) => 'runtime' in props).props);
  await advanceTime();
}

export function getRuntime() {
  return runtime;
}

export function listStoredTasks() {
  return [...runtime.records.state.getState().tasks.values()];
}

function emitEvent(addEventListener, eventName, event) {
  const { calls, results } = addEventListener.mock;
  calls.forEach(([name, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (name === eventName && !isRemoved) listener(event);
  });
}

export async function openUrl(url) {
  await act(async () => emitEvent(Linking.addEventListener, 'url', { url }));
  await advanceTime();
}

export async function resumeApp() {
  await act(async () => emitEvent(AppState.addEventListener, 'change', 'active'));
  await advanceTime();
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function addTask(text) {
  fireEvent.changeText(screen.getByLabelText('Add a task'), text);
  await advanceTime(SETTLE_STEP_MS);
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing');
  await advanceTime();
}

// The entry is evaluated once per test file, so its state outlives a test.
afterEach(async () => {
  cleanup();
  removeAllSheets();
  hideToast();
  await runtime.database.eraseAll();
});
