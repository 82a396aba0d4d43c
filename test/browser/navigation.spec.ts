import { expect } from '@playwright/test';
import { TYPICAL_DATA } from '../screenshots/sampleData';
import { seedSampleData } from '../screenshots/seedStorage';
import { getRow, getTaskRing, openApp, openWorkbench } from './support/app';
import { test } from './support/fixtures';
import { THURSDAY_EVENING } from './support/lisa';

test('the app opens on Today', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');
});

test('a small screen shows the first task when a greeting, a capture and a review are due', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedSampleData(page, TYPICAL_DATA);
  await openApp(page, { time: THURSDAY_EVENING });
  await expect(getRow(page, 'Voice note')).toBeVisible();

  await expect(getTaskRing(page, 'Call the dentist')).toBeInViewport({ ratio: 1 });
});

test('a wide window shows the side panel beside the app', async ({ page }) => {
  const { panel } = await openWorkbench(page);
  await expect(panel.getByRole('region', { name: 'Emulators' })).toContainText('Ready.');
});
