import type { PickedFile, TransferServices } from '@dayfern/core/ports/transferServices';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function pickFile(): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file && toPickedFile(file);
}

async function downloadJsonFile(fileName: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function createBrowserTransferServices(): TransferServices {
  return { pickFile, shareJsonFile: downloadJsonFile };
}
