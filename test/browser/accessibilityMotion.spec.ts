import { expect } from '@playwright/test';
import {
  addTasks,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  getTaskRing,
  openApp,
  openTab,
} from './support/app';
import { test } from './support/fixtures';
import { getMessages, grantConsent } from './support/lisa';

// An element that jumps has a start value and an end value. An animated one has more.
const MAX_STATIC_VALUE_COUNT = 2;

/** Resolves with the most values that one element's inline transform or opacity has had. */
async function countStyleValues(page, runInteraction) {
  await page.evaluate(() => {
    const valuesByElement = new Map();
    window.maxValueCount = 0;
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const values = valuesByElement.get(target) ?? new Set();
        valuesByElement.set(target, values.add(target.style.transform + target.style.opacity));
        window.maxValueCount = Math.max(window.maxValueCount, values.size);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  });
  await runInteraction(page);
  return page.evaluate(() => window.maxValueCount);
}

const INTERACTIONS = {
  async 'a sheet'(page) {
    await getRow(page, 'Buy milk').click();
    await getButton(page, 'Cancel').click();
    await expect(getSheet(page)).toBeHidden();
  },
  async 'a tick'(page) {
    await getTaskRing(page, 'Buy milk').click();
    await expectTaskTitles(page, []);
  },
  async 'a request to Lisa'(page) {
    await openTab(page, 'Lisa');
    await getButton(page, 'Plan my day').click();
    await grantConsent(page);
    await expect(getMessages(page, 'Lisa')).toBeVisible();
  },
};

async function openWithTask(page, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await openApp(page);
  await addTasks(page, 'Buy milk');
}

for (const [name, runInteraction] of Object.entries(INTERACTIONS)) {
  test(`${name} animates nothing under Reduce Motion`, async ({ page }) => {
    await openWithTask(page, 'reduce');

    expect(await countStyleValues(page, runInteraction)).toBeLessThanOrEqual(
      MAX_STATIC_VALUE_COUNT,
    );
  });
}

test('a tick is animated without Reduce Motion', async ({ page }) => {
  await openWithTask(page, 'no-preference');

  expect(await countStyleValues(page, INTERACTIONS['a tick'])).toBeGreaterThan(
    MAX_STATIC_VALUE_COUNT,
  );
});

for (const [reducedMotion, playState] of [
  ['reduce', 'paused'],
  ['no-preference', 'running'],
]) {
  test(`the spinner of a busy button is ${playState} with reducedMotion "${reducedMotion}"`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.route('**/test-store/*/buy', () => {});
    await openApp(page);
    await getButton(page, 'Settings').click();
    await getRow(page, 'Dayfern Plus').click();

    await getButton(page, 'Buy').click();

    const readPlayStates = () =>
      page.evaluate(() => document.getAnimations().map((animation) => animation.playState));
    await expect.poll(readPlayStates).toEqual([playState]);
  });
}
