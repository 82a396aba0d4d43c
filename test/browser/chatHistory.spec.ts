import { createChatMessage } from '@dayfern/core/domain/chatMessage';
import { appendToPages } from '@dayfern/mobile/src/store/chat/chatPages';
import { expect } from '@playwright/test';
import { createTestRuntime, TEST_NOW } from '../support/testRuntime';
import { openApp, openTab } from './support/app';
import { test } from './support/fixtures';

async function storeMessages(page, messageCount) {
  const { database, services } = await createTestRuntime();
  let pages = [];
  for (let number = 1; number <= messageCount; number += 1) {
    const role = number % 2 === 1 ? 'user' : 'companion';
    const message = createChatMessage(
      { id: `message${number}`, role, text: `Message ${number}` },
      TEST_NOW,
    );
    pages = appendToPages(database, pages, message);
  }
  await database.flush();
  await page.addInitScript(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    [...services.storage.values],
  );
}

test('a thread of 5,000 messages opens at the newest and loads older ones on scroll', async ({
  page,
}) => {
  await storeMessages(page, 5000);
  await openApp(page);
  await openTab(page, 'Lisa');
  await expect(page.getByText('Message 5000')).toBeInViewport();

  await page.getByRole('region', { name: 'Conversation' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    expect(await page.getByText('Message 4940').count()).toBe(1);
  }).toPass({ intervals: [100] });
});
