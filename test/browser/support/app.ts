import { expect } from '@playwright/test';

/** Thursday 09:00 in the default test zone. */
export const THURSDAY_MORNING = '2027-01-07T09:00:00-05:00';

/** With `time`, the page's clock starts there and keeps running. */
export async function openApp(page, { time } = {}) {
  if (time) await page.clock.install({ time });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Opens the wide layout. Every helper below accepts the returned `app` in place of a page. */
export async function openWorkbench(page, { time } = {}) {
  if (time) await page.clock.install({ time });
  await page.setViewportSize({ width: 1000, height: 876 });
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Dayfern"]');
  await expect(app.getByRole('tab', { name: 'Today' })).toBeVisible();
  return { app, panel: page.getByRole('complementary', { name: 'Side panel' }) };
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
