import { ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import path from 'node:path';
import sharp from 'sharp';
import { openApp, THURSDAY_MORNING } from '../browser/support/app';
import { test } from '../browser/support/fixtures';
import { openReviews } from '../browser/support/lisa';
import { TYPICAL_DATA } from './sampleData';
import { seedSampleData } from './seedStorage';
import { createTourDriver, TOUR_OPTIONS, waitForPaint } from './tourDriver';

const WIDTH = 390;
const HEIGHT = 760;
const GAP = 24;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="24"/></svg>`,
);

test.use({ ...TOUR_OPTIONS, locale: 'en-GB', viewport: { width: WIDTH, height: HEIGHT } });

async function writeStrip(screenshots) {
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
        .toBuffer(),
      left: index * (WIDTH + GAP),
      top: 0,
    })),
  );
  const width = layers.length * (WIDTH + GAP) - GAP;
  await sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
    .composite(layers)
    .png({ palette: true, dither: 0 })
    .toFile(path.join(ROOT_DIRECTORY, 'docs/images/screens.png'));
}

test('the README strip', async ({ page }) => {
  const screenshots = [];
  const tour = createTourDriver(page, async () => {
    await waitForPaint(page);
    screenshots.push(await page.screenshot());
  });
  await seedSampleData(page, TYPICAL_DATA);
  await openApp(page, { time: THURSDAY_MORNING });

  await tour.openView('Voice note', 'capture', 'Lisa heard');
  await tour.pressButton('Discard');
  await tour.visitTab('Today', 'today', 'Suggest order');
  await tour.visitTab('Week', 'week', 'Pay rent');
  await tour.visitTab('Lisa', 'chat', 'Suggested task');
  await page.clock.fastForward('10:00:00');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openReviews(page);
  await tour.pressButton('Evening review');
  await tour.pressButton('Ask Lisa');
  await tour.openView('Allow', 'review', 'Edit note');

  const [capture, today, ...otherScreenshots] = screenshots;
  await writeStrip([today, capture, ...otherScreenshots]);
});
