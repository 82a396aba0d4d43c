import { renderScreenshot } from '@dayfern/dev/eval/renderScreenshot';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { expectTaskTitles, getButton, getSheet, openApp, openWorkbench } from './support/app';
import { isFunctionUrl, pickImage, saveCapture, warmUpFunction } from './support/capture';
import { test } from './support/fixtures';
import { buyPlus } from './support/plus';

const UPLOAD_URL = '**/companion-extractFromImage';

test.beforeAll(() => warmUpFunction('companion-extractFromImage'));

function renderNote() {
  return renderScreenshot('note', ['call dentist, pay rent']);
}

test.describe('with Plus', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await buyPlus(page);
  });

  test('a screenshot reading "call dentist, pay rent" gives two candidates', async ({ page }) => {
    await pickImage(page, await renderNote());
    await getButton(page, 'Allow').click();
    await expectTaskTitles(getSheet(page), ['Call dentist', 'Pay rent']);
    await expect(page.getByText('“pay rent”')).toBeVisible();
    await saveCapture(page, 'Save 2 tasks');
    await expectTaskTitles(page, ['Call dentist', 'Pay rent']);
  });

  test('a photo is uploaded downscaled and without its metadata', async ({ page }) => {
    const photo = await sharp({
      create: { width: 2400, height: 1800, channels: 3, background: 'white' },
    })
      .withExif({ IFD0: { Artist: 'Sam' } })
      .jpeg()
      .toBuffer();
    await pickImage(page, photo);
    const upload = page.waitForRequest(UPLOAD_URL);
    await getButton(page, 'Allow').click();

    const { jpegBase64 } = (await upload).postDataJSON().data;
    const metadata = await sharp(Buffer.from(jpegBase64, 'base64')).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1826, height: 1369 });
    expect(metadata.exif).toBeUndefined();
  });

  test('a corrupt image gets a message', async ({ page }) => {
    await pickImage(page, Buffer.from('not an image'));
    await expect(getSheet(page).getByRole('status')).toContainText('could not open that image');
  });

  test('a capture that loses the network finishes by itself after a reload', async ({ page }) => {
    let network = 'online';
    await page.route(isFunctionUrl, (route) => {
      const isUpload = route.request().url().endsWith('extractFromImage');
      if (isUpload && network === 'online') network = 'dropped';
      return network === 'dropped' ? route.abort('connectionreset') : route.continue();
    });
    await pickImage(page, await renderNote());
    await getButton(page, 'Allow').click();
    await expect(getSheet(page).getByRole('status')).toHaveText('Lisa needs a connection');
    await page.reload();
    await expect(getButton(page, 'Image, Lisa needs a connection')).toBeVisible();

    network = 'restored';

    await getButton(page, 'Image, 2 tasks ready to review').click();
    await saveCapture(page, 'Save 2 tasks');
    await expectTaskTitles(page, ['Call dentist', 'Pay rent']);
  });
});

test.describe('a free user’s shared screenshot', () => {
  async function shareNote(page) {
    const { app, panel } = await openWorkbench(page);
    const file = { name: 'note.jpg', mimeType: 'image/jpeg', buffer: await renderNote() };
    await panel.getByLabel('Images').setInputFiles(file);
    return app;
  }

  test('is read after an upgrade', async ({ page }) => {
    const app = await shareNote(page);
    await getButton(app, 'Upgrade').click();
    await getButton(app, 'Buy').click();
    await getButton(app, 'Allow').click();
    await expectTaskTitles(getSheet(app), ['Call dentist', 'Pay rent']);
  });

  test('stays in view while its tasks are typed', async ({ page }) => {
    const app = await shareNote(page);
    await getButton(app, 'Type it myself').click();
    await expect(app.getByRole('img', { name: 'Your image' })).toBeVisible();
    await getSheet(app).getByRole('textbox').fill('Pay rent today');
    await saveCapture(app, 'Save 1 task');
    await expectTaskTitles(app, ['Pay rent']);
  });
});

test('focus returns to the image button when the upgrade sheet closes', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Capture').click();
  await getButton(page, 'Choose an image').press('Enter');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Choose an image')).toBeFocused();
});
