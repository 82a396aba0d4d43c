import { expect } from '@playwright/test';
import {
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
  openWorkbench,
  THURSDAY_MORNING,
} from './support/app';
import { saveCapture } from './support/capture';
import { test } from './support/fixtures';

test.describe('typed lines', () => {
  async function typeLines(page, text) {
    await openApp(page, { time: THURSDAY_MORNING });
    await getButton(page, 'Capture').click();
    const field = getSheet(page).getByRole('textbox');
    await field.fill(text);
    return field;
  }

  test('a pasted list becomes one task a line while offline', async ({ page, context }) => {
    await typeLines(page, '- Buy milk\n\n• Water plants\n3. Call mum tomorrow');
    await disableToastTimeout(page);
    await context.setOffline(true);
    await saveCapture(page, 'Save 3 tasks');
    await expect(page.getByText('Added 3 tasks to Today and Tomorrow.')).toBeVisible();
    await expectTaskTitles(page, ['Buy milk', 'Water plants']);
  });

  test('a dismissed chip gives its words back to the title of its own line', async ({ page }) => {
    await typeLines(page, 'Call mum tomorrow\nDentist at 5pm');
    await getButton(page, 'Tomorrow, keep as text').click();
    await saveCapture(page, 'Save 2 tasks');
    await expectTaskTitles(page, ['Call mum tomorrow', 'Dentist']);
  });

  test('a line typed on Today before midnight is saved to the new day', async ({ page }) => {
    await typeLines(page, 'Buy milk');
    await page.clock.fastForward('24:00:00');
    await saveCapture(page, 'Save 1 task');
    await expect(getRow(page, 'Buy milk')).toHaveAccessibleName('Buy milk');
  });

  test('a line over the title limit gets a message and stays in the field', async ({ page }) => {
    const text = `Buy milk\n${'a'.repeat(201)}`;
    const field = await typeLines(page, text);
    await expect(page.getByRole('alert')).toContainText('This line is over 200 characters.');
    await expect(getButton(page, 'Save tasks')).toBeDisabled();
    await expect(field).toHaveValue(text);
  });
});

test.describe('Capture review', () => {
  async function reviewSharedText(page, text) {
    const { app, panel } = await openWorkbench(page, { time: THURSDAY_MORNING });
    await panel.getByRole('textbox', { name: 'Text' }).fill(text);
    await getButton(panel, 'Share text').click();
    await expect(getTaskRing(getSheet(app), text)).toBeChecked();
    return app;
  }

  test('a candidate’s title, day, time and repeat can be edited', async ({ page }) => {
    const app = await reviewSharedText(page, 'Plants');
    await app.getByRole('textbox', { name: 'Title of task 1' }).fill('Water plants');
    await getButton(app, 'Day, Inbox').click();
    await chooseRadio(app, 'Today');
    await getRow(app, 'Time').click();
    await fillPicker(app, '18:30');
    await getRow(app, 'Repeat').click();
    await chooseRadio(app, 'Daily');
    await saveCapture(app, 'Save 1 task');
    await expect(getRow(app, 'Water plants')).toHaveAccessibleName('Water plants, 6:30 PM, Daily');
  });

  test('a double tap on Save adds a shared task to the Inbox once', async ({ page }) => {
    const app = await reviewSharedText(page, 'Buy milk');
    await getButton(app, 'Save 1 task').dblclick();
    await expect(app.getByText('Added 1 task to Inbox.')).toBeVisible();
    await openTab(app, 'Inbox');
    await expectTaskTitles(app, ['Buy milk']);
  });

  test('closing the sheet keeps the job and its edits across a reload', async ({ page }) => {
    const app = await reviewSharedText(page, 'Buy milk');
    await app.getByRole('textbox', { name: 'Title of task 1' }).fill('Buy oat milk');
    await page.keyboard.press('Escape');
    await expect(getSheet(app)).toBeHidden();
    await page.reload();
    await getButton(app, 'Shared text, 1 task ready to review').click();
    await expect(getTaskRing(getSheet(app), 'Buy oat milk')).toBeChecked();
  });

  test('Discard drops the job and saves nothing', async ({ page }) => {
    const app = await reviewSharedText(page, 'Buy milk');
    await getButton(app, 'Discard').click();
    await expect(getSheet(app)).toBeHidden();
    await expect(getRow(app, 'Shared text')).toBeHidden();
    await openTab(app, 'Inbox');
    await expectTaskTitles(app, []);
  });
});
