import { expect } from '@playwright/test';
import { getButton, getRow, getSheet } from './app';

/** Buys Plus from the test store. Starts and ends on Today. */
export async function buyPlus(app) {
  await getButton(app, 'Settings').click();
  await getRow(app, 'Dayfern Plus').click();
  await getButton(app, 'Buy').click();
  await expect(getSheet(app)).toBeHidden();
  await expect(getButton(app, 'Dayfern Plus, Active')).toBeVisible();
  await getButton(app, 'Back').click();
}
