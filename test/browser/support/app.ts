import { expect } from '@playwright/test';

/** Thursday 09:00 in the default test zone, for tests that assert dates. */
export const THURSDAY_MORNING = '2027-01-07T09:00:00-05:00';

/**
 * The morning of `weekday` (Sunday is 0) in the last calendar week. The server dates Plus and daily
 * limits by the real clock, and both hold for a page whose clock is behind it.
 */
export function getMorningOfLastWeek(weekday) {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() - date.getUTCDay() - 7 + weekday);
  date.setUTCHours(14, 0, 0, 0);
  return date;
}

const LAST_THURSDAY_MORNING = getMorningOfLastWeek(4);
const TOAST_DURATION_MS = 5000;

/** The quick-add field is busy until the deferred modules have loaded. */
async function waitUntilLoaded(app) {
  await expect(app.getByRole('textbox', { name: 'Add a task' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
}

/** The page's clock starts at `time` and keeps running. */
export async function openApp(page, { time = LAST_THURSDAY_MORNING } = {}) {
  await page.clock.install({ time });
  await page.goto('/');
  await waitUntilLoaded(page);
}

/** Opens the wide layout. Every helper below accepts the returned `app` in place of a page. */
export async function openWorkbench(page, { time = LAST_THURSDAY_MORNING } = {}) {
  await page.clock.install({ time });
  await page.setViewportSize({ width: 1000, height: 876 });
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Dayfern"]');
  await waitUntilLoaded(app);
  return { app, panel: page.getByRole('complementary', { name: 'Side panel' }) };
}

/** Stops later toasts from expiring, so that a slow machine cannot miss an Undo. */
export async function disableToastTimeout(page) {
  await page.evaluate((toastDurationMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...callbackArguments) =>
      delayMs === toastDurationMs ? undefined : setTimeout(callback, delayMs, ...callbackArguments);
  }, TOAST_DURATION_MS);
}

export function getButton(app, name) {
  return app.getByRole('button', { name, exact: true });
}

export function getSheet(app) {
  return app.getByRole('dialog');
}

export function getTaskRing(app, title) {
  return app.getByRole('checkbox', { name: title, exact: true });
}

/** A task body or form row, whose accessible name continues with its details after a comma. */
export function getRow(app, label) {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return app.getByRole('button', { name: new RegExp(`^${escapedLabel}(,|$)`) });
}

export async function openTab(app, name) {
  await app.getByRole('tab', { name }).click();
  await expect(app.getByRole('heading', { name, exact: true }).first()).toBeVisible();
}

/** Submits each text through the quick-add field of the current screen. */
export async function addTasks(app, ...texts) {
  const field = app.getByRole('textbox', { name: 'Add a task' });
  await waitUntilLoaded(app);
  for (const text of texts) {
    await field.fill(text);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
}

export async function expectTaskTitles(app, expectedTitles) {
  const readTitles = () =>
    app.getByRole('checkbox').evaluateAll((rings) => rings.map((ring) => ring.ariaLabel));
  await expect.poll(readTitles).toEqual(expectedTitles);
}

export async function createList(app, name) {
  await openTab(app, 'Lists');
  await getButton(app, 'New list').click();
  await app.getByRole('textbox', { name: 'Name' }).fill(name);
  await saveSheet(app);
}

export async function saveSheet(app) {
  await getButton(app, 'Save').click();
  await expect(getSheet(app)).toBeHidden();
}

export async function chooseRadio(app, label) {
  await app.getByRole('radio', { name: new RegExp(`^${label}(,|$)`) }).click();
}

/** Completes the browser's date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function fillPicker(app, value) {
  await app.locator('input[type=date], input[type=time]').fill(value);
  await getButton(getSheet(app), 'Done').click();
}
