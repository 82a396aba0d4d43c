import type { CaptureFileStore } from '@dayfern/core/ports/captureServices';
import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory at any time, so queued files live under documents.
function getCaptureDirectory(): Directory {
  return new Directory(Paths.document, 'captures');
}

function getCaptureFile(fileName: string): File {
  return new File(getCaptureDirectory(), fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export function createCaptureFileStore(): CaptureFileStore {
  return {
    async storeFile(temporaryUri, fileName) {
      getCaptureDirectory().create({ idempotent: true });
      await new File(temporaryUri).move(getCaptureFile(fileName));
    },
    getFileUri: async (fileName) => getCaptureFile(fileName).uri,
    readBase64: (fileName) => getCaptureFile(fileName).base64(),
    async listFileNames() {
      const directory = getCaptureDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    deleteFile: async (fileName) => deleteIfExists(getCaptureFile(fileName)),
    deleteTemporaryFile: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),
  };
}
