import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';
import { createRequire } from 'node:module';
import path from 'node:path';
import { removeBackgrounds } from './removeBackgrounds';

function getLanguageDirectory(): string {
  const packagePath = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  return path.join(path.dirname(packagePath), '4.0.0_best_int');
}

export async function recognizeText(jpeg: Buffer): Promise<string> {
  const png = await removeBackgrounds(jpeg).catch(() => {
    throw new CallError<CompanionErrorCode>('unreadableMedia', 'The JPEG cannot be decoded');
  });

  const { createWorker, OEM } = await import('tesseract.js');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    // The defaults download the language data and write it to the working directory.
    langPath: getLanguageDirectory(),
    cacheMethod: 'none',
    // Without a handler, a failure is also thrown outside the promise and ends the process.
    errorHandler: () => undefined,
  });
  try {
    return (await worker.recognize(png)).data.text;
  } finally {
    await worker.terminate();
  }
}
