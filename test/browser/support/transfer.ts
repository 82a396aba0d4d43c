import { getButton, getRow } from './app';

/** Starts on Today and ends on the first page of the import sheet. */
export async function openImportSheet(page) {
  await getButton(page, 'Settings').click();
  await getRow(page, 'Import tasks').click();
}

export async function chooseImportFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
