import { createClock } from '@dayfern/mobile/src/store/clock';
import {
  deferScreenUpdates,
  flushScreenUpdates,
  ScreenFocusContext,
  useScreenStore,
} from '@dayfern/mobile/src/store/screenUpdates';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestDevice } from '../support/testRuntime';

const idleCallbacks = [];
let store;

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
vi.stubGlobal('requestIdleCallback', (callback) => idleCallbacks.push(callback));

function runIdleCallbacks() {
  act(() => idleCallbacks.splice(0).forEach((callback) => callback()));
}

function updateStore(changes) {
  act(() => store.setState(changes));
}

/** Mounts a subscriber to `time`. Its `renderedValues` gains one item per render. */
function mountSubscriber({ isFocused }) {
  const isFocusedRef = { current: isFocused };
  const renderedValues = [];
  let renderer;

  function Subscriber({ field }) {
    renderedValues.push(...useScreenStore(store, (state) => [state[field]]));
    return null;
  }

  function createTree(field) {
    const subscriber = createElement(Subscriber, { field });
    return createElement(ScreenFocusContext, { value: isFocusedRef }, subscriber);
  }

  act(() => {
    renderer = create(createTree('time'));
  });
  return { renderedValues, selectField: (field) => act(() => renderer.update(createTree(field))) };
}

beforeEach(() => {
  store = createClock(createTestDevice()).state;
  store.setState({ today: '2027-01-07', time: '09:00' });
});

afterEach(runIdleCallbacks);

test('a focused screen renders a change at once', () => {
  const { renderedValues } = mountSubscriber({ isFocused: true });
  updateStore({ time: '10:00' });
  expect(renderedValues).toEqual(['09:00', '10:00']);
});

test('a shallowly equal selection causes no render', () => {
  const { renderedValues } = mountSubscriber({ isFocused: true });
  updateStore({ today: '2027-01-08' });
  expect(renderedValues).toEqual(['09:00']);
});

test('an unfocused screen renders only the last change of each idle period', () => {
  const { renderedValues } = mountSubscriber({ isFocused: false });
  for (const time of ['10:00', '11:00']) {
    updateStore({ time: '09:30' });
    updateStore({ time });
    runIdleCallbacks();
  }
  expect(renderedValues).toEqual(['09:00', '10:00', '11:00']);
});

test('flushScreenUpdates renders a deferred change before the idle callback', () => {
  const { renderedValues } = mountSubscriber({ isFocused: false });
  updateStore({ time: '10:00' });
  act(flushScreenUpdates);
  expect(renderedValues).toEqual(['09:00', '10:00']);
});

test('a render reads the current state while its notification is deferred', () => {
  const { renderedValues, selectField } = mountSubscriber({ isFocused: false });
  updateStore({ time: '10:00' });
  selectField('time');
  expect(renderedValues).toEqual(['09:00', '10:00']);
});

test('a new selector applies to an unchanged state', () => {
  const { renderedValues, selectField } = mountSubscriber({ isFocused: true });
  selectField('today');
  expect(renderedValues).toEqual(['09:00', '2027-01-07']);
});

test('deferScreenUpdates delays a focused screen until the idle callback', () => {
  const { renderedValues } = mountSubscriber({ isFocused: true });
  deferScreenUpdates(() => updateStore({ time: '10:00' }));
  expect(renderedValues).toEqual(['09:00']);
  runIdleCallbacks();
  expect(renderedValues).toEqual(['09:00', '10:00']);
});

test('an exception inside deferScreenUpdates does not defer later changes', () => {
  const { renderedValues } = mountSubscriber({ isFocused: true });
  expect(() =>
    deferScreenUpdates(() => {
      throw new Error('Commit failed');
    }),
  ).toThrow('Commit failed');
  updateStore({ time: '10:00' });
  expect(renderedValues).toEqual(['09:00', '10:00']);
});
