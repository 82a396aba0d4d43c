// TODO: scaffold, replaced by the feature's implementation.
import type { Unsubscribe } from '@dayfern/core/ports/device';
import type { Runtime } from '../../store/runtime';

export function startCaptureQueue(_runtime: Runtime): Unsubscribe {
  return () => undefined;
}
