import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { FRESH_INSTALL_TOURS } from '../screenshots/freshInstallTours';
import { TYPICAL_DATA } from '../screenshots/sampleData';
import { SEEDED_TOURS } from '../screenshots/seededTours';
import { seedSampleData } from '../screenshots/seedStorage';
import { createTourDriver, TOUR_OPTIONS, waitForPaint } from '../screenshots/tourDriver';
import { test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

// The schemes differ only in color, so the other rules run once.
const RULES_BY_SCHEME = {
  dark: { type: 'rule', values: COLOR_RULES },
  light: { type: 'tag', values: WCAG_TAGS },
};

test.use(TOUR_OPTIONS);

async function findViolations(page, runOnly) {
  // Legacy mode does not open a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function createAuditDriver(page) {
  return createTourDriver(page, async (viewName) => {
    for (const [colorScheme, rules] of Object.entries(RULES_BY_SCHEME)) {
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      expect.soft(await findViolations(page, rules), `${viewName}, ${colorScheme}`).toEqual([]);
    }
  });
}

for (const [tourName, runTour] of Object.entries(SEEDED_TOURS)) {
  test(`axe finds no WCAG A or AA violation: ${tourName}`, async ({ page }) => {
    await seedSampleData(page, TYPICAL_DATA);
    await runTour(createAuditDriver(page));
  });
}

for (const [tourName, runTour] of Object.entries(FRESH_INSTALL_TOURS)) {
  test(`axe finds no WCAG A or AA violation: ${tourName}`, ({ page }) =>
    runTour(createAuditDriver(page)));
}
