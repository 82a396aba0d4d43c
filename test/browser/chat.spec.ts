import { expect } from '@playwright/test';
import {
  addTasks,
  chooseRadio,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  openApp,
  openTab,
} from './support/app';
import { test } from './support/fixtures';
import { getMessageField, getMessages, grantConsent, sendMessage } from './support/lisa';

const MESSAGE = 'Remind me to call the dentist';

/** Sends MESSAGE and resolves with its intercepted request, which stays unanswered. */
async function sendInterceptedMessage(page) {
  const routes = [];
  await page.route('**/companion-chat', async (route) => {
    routes.push(route);
    if (routes.length > 1) await route.continue();
  });
  await sendMessage(page, MESSAGE);
  await grantConsent(page);
  await expect.poll(() => routes.length).toBe(1);
  return routes[0];
}

async function expectAnswerAfterRetry(page) {
  await getButton(page, 'Retry').click();
  await expect(getMessages(page, 'Lisa')).toContainText('Call the dentist');
  await expect(getMessages(page, 'You')).toHaveText(MESSAGE);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addTasks(page, 'Pay rent', 'Sort the shed');
  await openTab(page, 'Lisa');
});

test('a starter chip gets an answer about the open tasks and uses a free message', async ({
  page,
}) => {
  await getButton(page, 'What can wait?').click();
  await grantConsent(page);
  await expect(getMessages(page, 'Lisa')).toContainText('Sort the shed');
  await expect(page.getByText('9 free messages left today')).toBeVisible();
});

test.describe('with a task card', () => {
  test.beforeEach(async ({ page }) => {
    await sendMessage(page, MESSAGE);
    await grantConsent(page);
    await expect(getButton(page, 'Add')).toBeVisible();
  });

  test('a double tap on Add adds the task once', async ({ page }) => {
    await getButton(page, 'Add').dblclick();
    await openTab(page, 'Inbox');
    await expectTaskTitles(page, ['Call the dentist']);
  });

  test('the task can be edited before it is added', async ({ page }) => {
    await getButton(page, 'Edit').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Call the vet');
    await getRow(page, 'Day').click();
    await chooseRadio(page, 'Today');
    await expect(getButton(page, 'Day, Today')).toBeVisible();
    await getButton(getSheet(page), 'Add').click();
    await openTab(page, 'Today');
    await expectTaskTitles(page, ['Pay rent', 'Sort the shed', 'Call the vet']);
  });

  test('the thread and its dismissed card survive a restart', async ({ page }) => {
    await getButton(page, 'Dismiss').click();
    await page.reload();
    await openTab(page, 'Lisa');
    await expect(getMessages(page, 'Lisa')).toContainText('Dismissed');
  });

  test('Enter sends and keeps the field focused', async ({ page }) => {
    await getMessageField(page).fill('Plan my day');
    await getMessageField(page).press('Enter');
    await expect(getMessages(page, 'Lisa')).toHaveCount(2);
    await expect(getMessageField(page)).toBeFocused();
  });

  test('Clear chat empties the thread', async ({ page }) => {
    await getButton(page, 'Chat options').click();
    await getButton(page, 'Clear chat').click();
    await expect(page.getByText('Clear this chat?')).toBeVisible();
    await getButton(page, 'Clear chat').click();
    await expect(page.getByText(MESSAGE)).toHaveCount(0);
  });
});

test('a message whose connection drops keeps its text and can be retried', async ({ page }) => {
  const route = await sendInterceptedMessage(page);
  await route.abort('internetdisconnected');
  await expect(page.getByText('Lisa needs a connection')).toBeVisible();
  await expectAnswerAfterRetry(page);
});

test('a message interrupted by a restart can be retried', async ({ page }) => {
  await sendInterceptedMessage(page);
  await page.reload();
  await openTab(page, 'Lisa');
  await expectAnswerAfterRetry(page);
});

test('a cancelled message shows no reply and costs no free message', async ({ page }) => {
  const route = await sendInterceptedMessage(page);
  await getButton(page, 'Cancel').click();
  const refund = page.waitForResponse('**/companion-refundAbandonedRequests');
  await route.continue();
  await refund;
  await expect(page.getByText('10 free messages left today')).toBeVisible();
  await expect(getMessages(page, 'Lisa')).toHaveCount(0);
});

test('a message over the limit stays in the field', async ({ page }) => {
  const longText = 'a'.repeat(2001);
  await getMessageField(page).fill(longText);
  await getMessageField(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('A message can have up to 2000 characters.');
  await expect(getMessageField(page)).toHaveValue(longText);
});
