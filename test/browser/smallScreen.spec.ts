import { expect } from '@playwright/test';
import { TYPICAL_DATA } from '../screenshots/sampleData';
import { seedSampleData } from '../screenshots/seedStorage';
import { addTasks, getButton, getRow, getTaskRing, openApp } from './support/app';
import { test } from './support/fixtures';
import { THURSDAY_EVENING } from './support/lisa';
import { breakStorageMethod } from './support/storageFaults';

test.use({ viewport: { width: 320, height: 568 } });

test('the first task is visible when a greeting, a capture and a review are due', async ({
  page,
}) => {
  await seedSampleData(page, TYPICAL_DATA);
  await openApp(page, { time: THURSDAY_EVENING });
  await expect(getRow(page, 'Voice note')).toBeVisible();

  await expect(getTaskRing(page, 'Call the dentist')).toBeInViewport({ ratio: 1 });
});

test('the action of a long notice is below its message', async ({ page }) => {
  await openApp(page);
  await page.evaluate(breakStorageMethod, 'setItem');
  await addTasks(page, 'Call mum tomorrow');

  const messageBox = await page.getByText('not saved yet').boundingBox();
  const actionBox = await getButton(page, 'Retry').getByText('Retry').boundingBox();

  expect(actionBox.y).toBeGreaterThan(messageBox.y + messageBox.height);
});

test('the upgrade sheet shows Buy without scrolling', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Capture').click();
  await getButton(page, 'Choose an image').click();

  await expect(getButton(page, 'Buy')).toBeInViewport({ ratio: 1 });
});
