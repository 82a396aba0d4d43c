import { expect } from '@playwright/test';
import { openApp, openWorkbench } from './support/app';
import { test } from './support/fixtures';

test('the app opens on Today', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Today');
});

test('a wide window shows the side panel beside the app', async ({ page }) => {
  const { panel } = await openWorkbench(page);
  await expect(panel.getByRole('region', { name: 'Emulators' })).toContainText('Ready.');
});
