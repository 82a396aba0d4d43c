import { ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import path from 'node:path';
import { test } from '../browser/support/fixtures';
import { CROWDED_DATA, TYPICAL_DATA } from './sampleData';
import { seedSampleData } from './seedStorage';
import { createTourDriver, TOUR_OPTIONS, waitForPaint } from './tourDriver';
import { SAMPLE_DATA_TOURS, STATE_TOURS } from './tourList';

const COLOR_SCHEMES = ['dark', 'light'];
const KEYBOARD_OPEN_VIEWPORT = { width: 390, height: 480 };
// A tour continues in the last viewport.
const VIEWPORTS = [
  { width: 820, height: 1180 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

test.use(TOUR_OPTIONS);
test.slow();

function createScreenshotDriver(page, dataName) {
  async function saveScreenshot(directoryName, viewName) {
    await waitForPaint(page);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', directoryName, `${dataName}-${viewName}.png`),
    });
  }

  return createTourDriver(page, async (viewName, { topLayer, subject }) => {
    if ((await topLayer.getByRole('textbox').count()) > 0) {
      await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
      await saveScreenshot('keyboard', viewName);
    }
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await subject.evaluate((element) => element.scrollIntoViewIfNeeded());
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(`${viewport.width}-${colorScheme}`, viewName);
      }
    }
  });
}

for (const [dataName, data] of Object.entries({ typical: TYPICAL_DATA, crowded: CROWDED_DATA })) {
  for (const [tourName, runTour] of Object.entries(SAMPLE_DATA_TOURS)) {
    test(`${tourName} with ${dataName} data`, async ({ page }) => {
      await seedSampleData(page, data);
      await runTour(createScreenshotDriver(page, dataName));
    });
  }
}

for (const [tourName, runTour] of Object.entries(STATE_TOURS)) {
  test(tourName, ({ page }) => runTour(createScreenshotDriver(page, 'state')));
}
