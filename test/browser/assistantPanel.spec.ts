import { expect } from '@playwright/test';
import { openWorkbench } from './support/app';
import { test } from './support/fixtures';

test('the side panel says which assistant is in use', async ({ page }) => {
  const { panel } = await openWorkbench(page);
  await expect(panel.getByRole('region', { name: 'Assistant' })).toContainText('Offline assistant');
});
