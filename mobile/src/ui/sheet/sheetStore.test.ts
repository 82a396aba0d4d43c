import { createElement } from 'react';
import { afterEach, expect, test, vi } from 'vitest';
import {
  finishOpening,
  handleScrimPress,
  openSheet,
  removeAllSheets,
  useSheetStore,
} from './sheetStore';

vi.mock('react-native', () => ({ Keyboard: { isVisible: () => false } }));

function listSheetTypes() {
  return useSheetStore.getState().entries.map(({ element }) => element.type);
}

function openSheetFully(type) {
  void openSheet(createElement(type));
  finishOpening(useSheetStore.getState().entries.at(-1).id);
}

afterEach(removeAllSheets);

test('a repeated request for a sheet that is still opening resolves without a second sheet', async () => {
  void openSheet(createElement('task'));
  await openSheet(createElement('task'));

  expect(listSheetTypes()).toEqual(['task']);
});

test('a sheet of another type stacks on one that is still opening', () => {
  void openSheet(createElement('order'));
  void openSheet(createElement('consent'));

  expect(listSheetTypes()).toEqual(['order', 'consent']);
});

test('a sheet of the same type stacks on one that is open', () => {
  openSheetFully('task');
  void openSheet(createElement('task'));

  expect(listSheetTypes()).toEqual(['task', 'task']);
});

test('a press on the scrim leaves a sheet that is still opening', () => {
  void openSheet(createElement('task'));
  handleScrimPress();

  expect(listSheetTypes()).toEqual(['task']);
});

test('a press on the scrim cancels an open sheet', () => {
  openSheetFully('task');
  handleScrimPress();

  expect(listSheetTypes()).toEqual([]);
});
