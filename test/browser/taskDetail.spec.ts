import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  disableToastTimeout,
  expectTaskTitles,
  fillPicker,
  getButton,
  getRow,
  getSheet,
  getTaskRing,
  openApp,
  openTab,
  saveSheet,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: THURSDAY_MORNING });
  await addTasks(page, 'Report');
  await getRow(page, 'Report').click();
});

test('edited fields appear on the row', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Title' }).fill('Send the report');
  await getRow(page, 'Time').click();
  await fillPicker(page, '15:30');
  await chooseRadio(page, 'High');
  await saveSheet(page);
  await expect(getRow(page, 'Send the report')).toHaveAccessibleName(
    'Send the report, 3:30 PM, High',
  );
});

test('the sheet is a dialog named after its title', async ({ page }) => {
  await expect(getSheet(page)).toHaveAccessibleName('Task');
});

test('a toast says where an edit has moved the task', async ({ page }) => {
  await getRow(page, 'Day').click();
  await chooseRadio(page, 'Tomorrow');
  await saveSheet(page);
  await expect(page.getByRole('status')).toHaveText('Moved to Tomorrow.');
});

test('a Day menu left open overnight offers the new days', async ({ page }) => {
  await getRow(page, 'Day').click();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('Today, January 8');
});

test('an empty title is refused', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Title' }).fill('  ');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give the task a title.');
});

test('Escape asks before it discards typed text', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Notes' }).fill('Figures');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Figures');
});

test('a swipe down closes the sheet', async ({ page }) => {
  const from = await getCenter(page.getByRole('heading', { name: 'Task' }));
  await dragByTouch(page, from, { x: from.x, y: from.y + 250 });
  await expect(getSheet(page)).toBeHidden();
});

test('focus returns to the row when the sheet closes', async ({ page }) => {
  await getButton(page, 'Cancel').click();
  await expect(getRow(page, 'Report')).toBeFocused();
});

test('a date beyond the week puts the task in Later', async ({ page }) => {
  await getRow(page, 'Day').click();
  await chooseRadio(page, 'Choose a date');
  await fillPicker(page, '2027-03-09');
  await saveSheet(page);
  await openTab(page, 'Lists');
  await getRow(page, 'Later').click();
  await expect(getButton(page, 'Report, Tue, Mar 9')).toBeVisible();
});

test('Delete in Task detail can be undone', async ({ page }) => {
  await disableToastTimeout(page);
  await getButton(page, 'Delete task').click();
  await expectTaskTitles(page, []);
  await getButton(page, 'Undo').click();
  await expectTaskTitles(page, ['Report']);
});

test('steps show their progress on the row', async ({ page }) => {
  await getButton(page, 'Add a step').click();
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Collect the figures');
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Step 2' }).fill('Write the summary');
  await getTaskRing(page, 'Collect the figures').click();
  await saveSheet(page);
  await expect(getButton(page, 'Report, 1 of 2 steps')).toBeVisible();
});

test('completing a daily task schedules it for tomorrow', async ({ page }) => {
  await getRow(page, 'Repeat').click();
  await chooseRadio(page, 'Daily');
  await saveSheet(page);
  await getTaskRing(page, 'Report').click();
  await openTab(page, 'Week');
  await expect(getRow(page.getByRole('region', { name: 'Tomorrow' }), 'Report')).toBeVisible();
});

test('Skip moves a custom repeat to its next weekday', async ({ page }) => {
  await getRow(page, 'Repeat').click();
  await chooseRadio(page, 'Custom');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Skip this time').click();
  await expect(page.getByText('Skipped. Next: Saturday.')).toBeVisible();
});

test('Stop repeating removes the rule', async ({ page }) => {
  await getRow(page, 'Repeat').click();
  await chooseRadio(page, 'Monthly');
  await saveSheet(page);
  await getButton(page, 'Report, Monthly').click();
  await getRow(page, 'Repeat').click();
  await chooseRadio(page, 'Stop repeating');
  await saveSheet(page);
  await expect(getButton(page, 'Report')).toBeVisible();
});
