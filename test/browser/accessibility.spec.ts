import { expect } from '@playwright/test';
import axe from 'axe-core';
import { TYPICAL_DATA } from '../screenshots/sampleData';
import { seedSampleData } from '../screenshots/seedStorage';
import { createTourDriver, TOUR_OPTIONS, waitForPaint } from '../screenshots/tourDriver';
import { SAMPLE_DATA_TOURS, STATE_TOURS } from '../screenshots/tourList';
import { test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

// The schemes differ only in color, so the other rules run once.
const RULES_BY_SCHEME = {
  dark: { type: 'rule', values: COLOR_RULES },
  light: { type: 'tag', values: WCAG_TAGS },
};

test.use(TOUR_OPTIONS);

test.beforeEach(({ page }) => page.addInitScript(axe.source));

/** Runs in the page. */
async function findViolations(runOnly) {
  const { violations } = await window.axe.run({
    runOnly,
    resultTypes: ['violations'],
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function createAuditDriver(page) {
  const audits = Object.entries(RULES_BY_SCHEME);
  return createTourDriver(page, async (viewName) => {
    for (const [colorScheme, rules] of audits) {
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      const violations = await page.evaluate(findViolations, rules);
      expect.soft(violations, `${viewName}, ${colorScheme}`).toEqual([]);
    }
    // A change of scheme renders the whole app, so the next view starts in the current one.
    audits.reverse();
  });
}

for (const [tourName, runTour] of Object.entries(SAMPLE_DATA_TOURS)) {
  test(`axe finds no WCAG A or AA violation: ${tourName}`, async ({ page }) => {
    await seedSampleData(page, TYPICAL_DATA);
    await runTour(createAuditDriver(page));
  });
}

for (const [tourName, runTour] of Object.entries(STATE_TOURS)) {
  test(`axe finds no WCAG A or AA violation: ${tourName}`, ({ page }) =>
    runTour(createAuditDriver(page)));
}
