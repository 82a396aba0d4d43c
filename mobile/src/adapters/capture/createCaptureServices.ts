import type { CaptureServices } from '@dayfern/core/ports/captureServices';
import { createAudioOutput } from './audioOutput';
import { createCaptureFileStore } from './captureFileStore';
import { createImageLibrary } from './imageLibrary';
import { createMicrophone } from './microphone';

export function createCaptureServices(): CaptureServices {
  return {
    microphone: createMicrophone(),
    audioOutput: createAudioOutput(),
    imageLibrary: createImageLibrary(),
    captureFiles: createCaptureFileStore(),
  };
}
