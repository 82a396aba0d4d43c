import { memoizeAsync } from '@dayfern/core/logic/memoize';
import type { CaptureFileStore } from '@dayfern/core/ports/captureServices';

const DATABASE_NAME = 'dayfern-captures';
const STORE_NAME = 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps blobs by file name. In a browser, a temporary file is an object URL. */
export function createIndexedDbFileStore(): CaptureFileStore {
  const getDatabase = memoizeAsync(openDatabase);

  /** Resolves once the transaction has committed. */
  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await getDatabase()).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  async function getFileUri(fileName: string): Promise<string> {
    const blob = await runRequest<Blob | undefined>('readonly', (store) => store.get(fileName));
    if (!blob) throw new Error(`File "${fileName}" does not exist`);
    return readAsDataUrl(blob);
  }

  return {
    async storeFile(temporaryUri, fileName) {
      const blob = await (await fetch(temporaryUri)).blob();
      await runRequest('readwrite', (store) => store.put(blob, fileName));
      URL.revokeObjectURL(temporaryUri);
    },
    getFileUri,
    async readBase64(fileName) {
      const dataUrl = await getFileUri(fileName);
      return dataUrl.slice(dataUrl.lastIndexOf(',') + 1);
    },
    async listFileNames() {
      const keys = await runRequest('readonly', (store) => store.getAllKeys());
      return keys.map(String);
    },
    deleteFile: (fileName) => runRequest('readwrite', (store) => store.delete(fileName)),
    deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  };
}
