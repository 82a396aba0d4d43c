import { renderScreenshot } from '@dayfern/dev/eval/renderScreenshot';
import { expect } from '@playwright/test';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  getTaskRing,
  openTab,
  openWorkbench,
  THURSDAY_MORNING,
} from './support/app';
import { saveCapture } from './support/capture';
import { test } from './support/fixtures';
import { buyPlus } from './support/plus';
import { readStoredTasks } from './support/storedTasks';

function getSection(panel, name) {
  return panel.getByRole('region', { name, exact: true });
}

async function shareScreenshot(panel) {
  const buffer = await renderScreenshot('note', ['call dentist, pay rent']);
  await panel
    .getByLabel('Images')
    .setInputFiles({ name: 'screenshot.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 4: a shared screenshot gives two candidates, and saving one adds one task', async ({
  page,
}) => {
  const { app, panel } = await openWorkbench(page);
  await buyPlus(app);
  await shareScreenshot(panel);
  await getButton(app, 'Allow').click();
  await expectTaskTitles(getSheet(app), ['Call dentist', 'Pay rent']);

  await getTaskRing(app, 'Pay rent').click();
  await saveCapture(app, 'Save 1 task');
  await expect
    .poll(() => readStoredTasks(page))
    .toMatchObject([{ title: 'Call dentist', source: 'image' }]);
});

test('a screenshot that a free user shares is kept across a restart', async ({ page }) => {
  const { app, panel } = await openWorkbench(page);
  await shareScreenshot(panel);
  await expect(getButton(app, 'Type it myself')).toBeVisible();
  await page.reload();
  await expect(getRow(app, 'Image')).toBeVisible();
});

test('a screenshot shared without a connection stays queued', async ({ page, context }) => {
  const { app, panel } = await openWorkbench(page);
  await buyPlus(app);
  await context.setOffline(true);
  await shareScreenshot(panel);
  await expect(getSheet(app)).toContainText('Lisa carries on when you are back online.');
});

test('acceptance 12: the Add task shortcut puts the task in the Inbox', async ({ page }) => {
  const { app, panel } = await openWorkbench(page);
  const shortcut = getSection(panel, 'Add task shortcut');
  await shortcut.getByLabel('Title').fill('Email report');
  await getButton(shortcut, 'Run').click();
  await openTab(app, 'Inbox');
  await expectTaskTitles(app, ['Email report']);
});

test('Done on the widget completes the task and shows the next', async ({ page }) => {
  const { app, panel } = await openWorkbench(page, { time: THURSDAY_MORNING });
  await addTasks(app, 'Call Jo', 'Buy milk');
  const widget = getSection(panel, 'Widget');
  await getButton(widget, 'Done').click();
  await expect(widget).toContainText('Buy milk');
  await expectTaskTitles(app, ['Buy milk']);
});

test('Done on the live activity completes the task and ends the activity', async ({ page }) => {
  const { app, panel } = await openWorkbench(page, { time: THURSDAY_MORNING });
  await addTasks(app, 'Call Jo at 9:30am', 'Buy milk');
  await page.clock.fastForward('31:00');
  const activity = getSection(panel, 'Live activity');
  await getButton(activity, 'Done').click();
  await expect(activity).toContainText('No timed task is in progress.');
  await expectTaskTitles(app, ['Buy milk']);
});

test('a capture link fills in the Capture sheet and saves nothing', async ({ page }) => {
  const { app, panel } = await openWorkbench(page);
  const link = getSection(panel, 'Link');
  await link.getByLabel('Address').fill('dayfern://capture?text=Water%20the%20fern');
  await getButton(link, 'Open').click();
  await expect(getSheet(app).getByRole('textbox')).toHaveValue('Water the fern');
  expect(await readStoredTasks(page)).toEqual([]);
});
