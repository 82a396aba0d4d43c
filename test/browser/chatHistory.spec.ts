import { expect } from '@playwright/test';
import { saveMessages, seedStorage } from '../screenshots/seedStorage';
import { openApp, openTab } from './support/app';
import { isFunctionUrl } from './support/capture';
import { test } from './support/fixtures';
import { sendMessage } from './support/lisa';

const MESSAGES = Array.from({ length: 5000 }, (_, index) => ({
  id: `message${index}`,
  role: index % 2 === 0 ? 'user' : 'companion',
  text: `Message ${index + 1}`,
}));

function getThread(page) {
  return page.getByRole('region', { name: 'Conversation' });
}

/** Resolves with the text of the message that was first before the next page loaded. */
async function scrollToStart(page) {
  const firstText = await getThread(page).evaluate((thread) => {
    thread.scrollTop = 0;
    return thread.querySelector('[role=group]').textContent;
  });
  await expect(getThread(page).getByRole('group').first()).not.toHaveText(firstText);
  return firstText;
}

test.beforeEach(async ({ page }) => {
  await seedStorage(page, (runtime) => saveMessages(runtime, MESSAGES));
  await openApp(page);
  await openTab(page, 'Lisa');
  await expect(page.getByText('Message 5000')).toBeInViewport();
});

test('a long thread mounts only its newest messages, oldest first', async ({ page }) => {
  const texts = await getThread(page).getByRole('group').allTextContents();

  expect(texts.length).toBeLessThanOrEqual(60);
  expect(texts).toEqual(MESSAGES.slice(-texts.length).map(({ text }) => text));
});

test('older messages load on scroll without moving the visible ones', async ({ page }) => {
  await scrollToStart(page);
  const firstText = await scrollToStart(page);

  await expect(page.getByText(firstText)).toBeInViewport();
});

test('a send returns from older messages to the end', async ({ page }) => {
  await page.route(isFunctionUrl, (route) => route.abort('internetdisconnected'));
  await scrollToStart(page);

  await sendMessage(page, 'Plan my day');

  await expect(page.getByText('Lisa needs a connection')).toBeInViewport();
});

test('the newest message stays visible when the window shrinks', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByText('Message 5000')).toBeInViewport();
});
