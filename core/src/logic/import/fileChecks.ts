import { ImportError } from './importResult';

// Expo, browsers and Node all provide this global, but the ES2022 library does not declare it.
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: true },
) => { decode(bytes: Uint8Array): string };

export const MAX_IMPORT_MEGABYTES = 100;

const SUPPORTED_FILE_NAME = /\.(?:csv|tsv|zip|json|txt|text|md|markdown)$|^[^.]*$/i;

/** Needs no content, so it can run before the file is read or unpacked. */
export function checkFile(fileName: string, byteCount: number): void {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1_000_000) {
    throw new ImportError(
      'fileTooLarge',
      `${fileName} is too large: ${byteCount} bytes exceed ${MAX_IMPORT_MEGABYTES} MB`,
    );
  }
  if (!SUPPORTED_FILE_NAME.test(fileName)) {
    throw new ImportError('unsupportedType', `${fileName} is not a CSV, ZIP, JSON or text file`);
  }
}

export function decodeText(fileName: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8', `${fileName} is not valid UTF-8 text`);
  }
}
