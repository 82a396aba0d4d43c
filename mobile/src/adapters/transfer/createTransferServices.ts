import type { PickedFile, TransferServices } from '@dayfern/core/ports/transferServices';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  deleteCacheDirectory,
  DOCUMENT_PICKER_DIRECTORY_NAME,
  EXPORT_DIRECTORY_NAME,
} from '../temporaryFiles';

async function pickFile(): Promise<PickedFile | undefined> {
  // The copy of a file that was refused unread is still there.
  deleteCacheDirectory(DOCUMENT_PICKER_DIRECTORY_NAME);

  // Android providers report many MIME types for CSV files, so the picker filters none out.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return undefined;

  const cachedCopy = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
  };
}

async function shareJsonFile(fileName: string, json: string): Promise<void> {
  // The receiving app can read the file after shareAsync resolves, so the next export removes it.
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();

  const file = new File(directory, fileName);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function createTransferServices(): TransferServices {
  return { pickFile, shareJsonFile };
}
