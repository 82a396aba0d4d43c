// TODO: scaffold, replaced by the feature's implementation.
import type { CaptureServices } from '@dayfern/core/ports/captureServices';

export function createCaptureServices(): CaptureServices {
  return {};
}
