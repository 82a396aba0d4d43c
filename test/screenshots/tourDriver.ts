import { expect } from '@playwright/test';
import { getRow, getSheet, openTab } from '../browser/support/app';
import { getFakeMicrophoneOptions } from '../browser/support/capture';

export const COLOR_SCHEMES = ['dark', 'light'];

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

/** The steps that tours are written in. `inspectView(viewName)` runs once for each view. */
export function createTourDriver(page, inspectView) {
  async function getTopLayer() {
    return (await getSheet(page).isVisible()) ? getSheet(page) : page;
  }

  async function pressButton(label) {
    await getRow(await getTopLayer(), label)
      .first()
      .click();
  }

  async function visitView(viewName, expectedText) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await inspectView(viewName);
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
