import type { CaptureServices } from '@dayfern/core/ports/captureServices';
import { createCaptureFileStore } from './captureFileStore';
import { createImageLibrary } from './imageLibrary';
import { createMicrophone } from './microphone';

export function createCaptureServices(): CaptureServices {
  return {
    microphone: createMicrophone(),
    imageLibrary: createImageLibrary(),
    captureFiles: createCaptureFileStore(),
  };
}
