// TODO: scaffold, replaced by the feature's implementation.
import type { TransferServices } from '@dayfern/core/ports/transferServices';

export function createBrowserTransferServices(): TransferServices {
  return {};
}
