import { expect } from '@playwright/test';
import { getRow, getSheet, openTab } from '../browser/support/app';
import { getFakeMicrophoneOptions, isFunctionUrl } from '../browser/support/capture';

/** Reduce Motion puts each view in its final position as soon as it is painted. */
export const TOUR_OPTIONS = {
  contextOptions: { reducedMotion: 'reduce' },
  launchOptions: getFakeMicrophoneOptions(),
  permissions: ['microphone'],
};

export async function waitForPaint(page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** The steps that tours are written in. `inspectView` runs once for each view. */
export function createTourDriver(page, inspectView) {
  // The sheet while one is open, and otherwise the page.
  const topLayer = page.locator('body').or(getSheet(page)).last();

  async function pressButton(label) {
    await getRow(topLayer, label).first().click();
  }

  async function visitView(viewName, expectedText) {
    const subject = topLayer.getByText(expectedText).filter({ visible: true }).first();
    await expect(subject).toBeVisible();
    await inspectView(viewName, { topLayer, subject });
  }

  async function closeSheet() {
    const title = getSheet(page).getByRole('heading').first();
    const name = await title.textContent();
    await page.keyboard.press('Escape');
    await expect(getSheet(page).getByRole('heading', { name, exact: true })).toBeHidden();
    await expect(getSheet(page).filter({ hasNot: page.getByRole('heading') })).toBeHidden();
  }

  async function openView(label, viewName, expectedText) {
    await pressButton(label);
    await visitView(viewName, expectedText);
  }

  return {
    page,
    pressButton,
    visitView,
    closeSheet,
    openView,
    fillField: (name, text) => topLayer.getByRole('textbox', { name, exact: true }).fill(text),
    suspendRequests: (url) => page.route(url, () => {}),
    disconnectServer: () =>
      page.route(isFunctionUrl, (route) => route.abort('internetdisconnected')),
    waitForSheetsToClose: () => expect(getSheet(page)).toBeHidden(),
    async visitTab(tabName, viewName, expectedText) {
      await openTab(page, tabName);
      await visitView(viewName, expectedText);
    },
    async visitSheet(label, viewName, expectedText) {
      await openView(label, viewName, expectedText);
      await closeSheet();
    },
    async visitScreen(label, viewName, expectedText) {
      await openView(label, viewName, expectedText);
      await pressButton('Back');
    },
  };
}
