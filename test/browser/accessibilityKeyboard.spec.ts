import { expect } from '@playwright/test';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  getTaskRing,
  openApp,
  openTab,
} from './support/app';
import { test } from './support/fixtures';

const MAX_TAB_COUNT = 40;

/** Reaches `control` with the Tab key alone, then presses `key`. */
async function activateByKeyboard(control, key = 'Enter') {
  const { keyboard } = control.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addTasks(page, 'Buy milk', 'Pay rent');
});

test('Space ticks a checkbox', async ({ page }) => {
  await activateByKeyboard(getTaskRing(page, 'Buy milk'), 'Space');

  await expectTaskTitles(page, ['Pay rent']);
});

test('Space selects a tab', async ({ page }) => {
  await activateByKeyboard(page.getByRole('tab', { name: 'Week' }), 'Space');

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Week');
});

for (const [role, name] of [
  ['radio', 'Playful'],
  ['switch', 'Proactive reminders'],
]) {
  test(`Space checks a ${role}`, async ({ page }) => {
    await activateByKeyboard(getButton(page, 'Settings'));
    await activateByKeyboard(page.getByRole(role, { name }), 'Space');

    await expect(page.getByRole(role, { name })).toBeChecked();
  });
}

test('a task can be reordered without dragging', async ({ page }) => {
  await activateByKeyboard(getButton(page, 'Move Buy milk'));
  await activateByKeyboard(getButton(page, 'Move down'));

  await expectTaskTitles(page, ['Pay rent', 'Buy milk']);
});

test('a task can be deleted without swiping', async ({ page }) => {
  await activateByKeyboard(getRow(page, 'Buy milk'));
  await activateByKeyboard(getButton(page, 'Delete task'));

  await expectTaskTitles(page, ['Pay rent']);
});

test.describe('in a sheet', () => {
  test.beforeEach(async ({ page }) => {
    await activateByKeyboard(getRow(page, 'Buy milk'));
    await expect(getButton(getSheet(page), 'Cancel')).toBeFocused();
  });

  test('focus wraps from the last control to the first', async ({ page }) => {
    await getButton(page, 'Delete task').press('Tab');

    await expect(getButton(page, 'Cancel')).toBeFocused();
  });

  test('Escape returns focus through each stacked sheet', async ({ page }) => {
    await activateByKeyboard(getRow(page, 'Day'));
    await expect(getButton(page, 'Cancel')).toBeFocused();

    await page.keyboard.press('Escape');
    await expect(getRow(page, 'Day')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(getRow(page, 'Buy milk')).toBeFocused();
  });

  test('focus returns after one sheet has led to another', async ({ page }) => {
    await activateByKeyboard(getRow(page, 'Repeat'));
    await activateByKeyboard(page.getByRole('radio', { name: 'Custom' }));
    await activateByKeyboard(getButton(page, 'Done'));

    await expect(getRow(page, 'Repeat')).toBeFocused();
  });
});

test('focus returns from a sheet that focuses its own field', async ({ page }) => {
  await openTab(page, 'Lists');
  await activateByKeyboard(getButton(page, 'New list'));
  await expect(getSheet(page).getByRole('textbox', { name: 'Name' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'New list')).toBeFocused();
});
