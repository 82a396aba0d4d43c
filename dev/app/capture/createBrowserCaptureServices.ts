import type { CaptureServices } from '@dayfern/core/ports/captureServices';
import { createAudioOutput } from '@dayfern/mobile/src/adapters/capture/audioOutput';
import { createImageLibrary } from '@dayfern/mobile/src/adapters/capture/imageLibrary';
import { createMicrophone } from '@dayfern/mobile/src/adapters/capture/microphone';
import { createIndexedDbFileStore } from './indexedDbFileStore';

/** The phone's audio and picker adapters run in a browser. Only the file system does not. */
export function createBrowserCaptureServices(): CaptureServices {
  return {
    microphone: createMicrophone(),
    audioOutput: createAudioOutput(),
    imageLibrary: createImageLibrary(),
    captureFiles: createIndexedDbFileStore(),
  };
}
