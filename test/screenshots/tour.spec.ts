import { ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import path from 'node:path';
import { test } from '../browser/support/fixtures';
import { FRESH_INSTALL_TOURS } from './freshInstallTours';
import { CROWDED_DATA, TYPICAL_DATA } from './sampleData';
import { SEEDED_TOURS } from './seededTours';
import { seedSampleData } from './seedStorage';
import { COLOR_SCHEMES, createTourDriver, TOUR_OPTIONS, waitForPaint } from './tourDriver';

// A tour continues in the last viewport.
const VIEWPORTS = [
  { width: 820, height: 1180 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

test.use(TOUR_OPTIONS);
test.slow();

function createScreenshotDriver(page, dataName) {
  return createTourDriver(page, async (viewName) => {
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForPaint(page);
        const fileName = `${viewport.width}-${colorScheme}/${dataName}-${viewName}.png`;
        await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
      }
    }
  });
}

for (const [dataName, data] of Object.entries({ typical: TYPICAL_DATA, crowded: CROWDED_DATA })) {
  for (const [tourName, runTour] of Object.entries(SEEDED_TOURS)) {
    test(`${tourName} with ${dataName} data`, async ({ page }) => {
      await seedSampleData(page, data);
      await runTour(createScreenshotDriver(page, dataName));
    });
  }
}

for (const [tourName, runTour] of Object.entries(FRESH_INSTALL_TOURS)) {
  test(`${tourName} after a fresh install`, ({ page }) =>
    runTour(createScreenshotDriver(page, 'fresh')));
}
