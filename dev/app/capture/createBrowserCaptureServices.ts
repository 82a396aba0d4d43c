import type { CaptureServices } from '@dayfern/core/ports/captureServices';
import { createImageLibrary } from '@dayfern/mobile/src/adapters/capture/imageLibrary';
import { createMicrophone } from '@dayfern/mobile/src/adapters/capture/microphone';
import { createIndexedDbFileStore } from './indexedDbFileStore';

/** The phone's recorder and picker adapters run in a browser. Only the file system does not. */
export function createBrowserCaptureServices(): CaptureServices {
  return {
    microphone: createMicrophone(),
    imageLibrary: createImageLibrary(),
    captureFiles: createIndexedDbFileStore(),
  };
}
