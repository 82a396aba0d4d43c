import { expect } from '@playwright/test';
import { getButton, getRow, openApp, openTab, saveSheet } from './support/app';
import { test } from './support/fixtures';
import { getMessages, grantConsent, sendMessage, toggleSetting } from './support/lisa';
import { buyPlus } from './support/plus';

const ADDED_TEXT = 'Walks at noon.';

async function openMemory(page) {
  await openTab(page, 'Today');
  await getButton(page, 'Settings').click();
  await getRow(page, 'What Lisa remembers').click();
}

/** Resolves with the memory items that the request carried. */
async function sendPreference(page) {
  await openTab(page, 'Lisa');
  const request = page.waitForRequest('**/companion-chat');
  await sendMessage(page, 'I prefer mornings');
  await grantConsent(page);
  await expect(getMessages(page, 'Lisa')).toBeVisible();
  return (await request).postDataJSON().data.context.memory;
}

function getDeleteButtons(page) {
  return page.getByRole('button', { name: /^Delete / });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openMemory(page);
  await getButton(page, 'Add something to remember').click();
  await page.getByRole('textbox', { name: 'What should Lisa remember?' }).fill(ADDED_TEXT);
  await saveSheet(page);
});

test('an item added in Settings can be deleted', async ({ page }) => {
  await getButton(page, `Delete ${ADDED_TEXT}`).click();
  await expect(page.getByText(ADDED_TEXT)).toBeHidden();
});

test.describe('with Plus', () => {
  test.beforeEach(async ({ page }) => {
    await page.reload();
    await buyPlus(page);
  });

  test('acceptance 11: with memory off, chat sends and creates no memory item', async ({
    page,
  }) => {
    await toggleSetting(page, 'Memory');
    expect(await sendPreference(page)).toEqual([]);
    await expect(getButton(page, 'Remember')).toBeHidden();
    await openMemory(page);
    await expect(getDeleteButtons(page)).toHaveAccessibleName(`Delete ${ADDED_TEXT}`);
  });

  test('with memory on, the same message creates an item after Remember', async ({ page }) => {
    expect(await sendPreference(page)).toEqual([ADDED_TEXT]);
    await getButton(page, 'Remember').click();
    await openMemory(page);
    await expect(getDeleteButtons(page).first()).toHaveAccessibleName('Delete Prefers mornings.');
  });
});
