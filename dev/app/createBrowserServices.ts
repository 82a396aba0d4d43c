import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { CallError } from '@dayfern/core/ports/callable';
import type { Server } from '@dayfern/core/ports/server';
import { createDevice } from '@dayfern/mobile/src/adapters/device';
import type { Services } from '@dayfern/mobile/src/store/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserBilling } from './account/browserBilling';
import { createBrowserCaptureServices } from './capture/createBrowserCaptureServices';
import { ports } from './devAddresses';
import { createBrowserNotificationServices } from './notification/createBrowserNotificationServices';
import { pickDateTimeInBrowser } from './pickDateTimeInBrowser';
import { createExclusiveStorage } from './storage/createExclusiveStorage';
import { createBrowserSystemServices } from './system/createBrowserSystemServices';
import { createBrowserTransferServices } from './transfer/createBrowserTransferServices';

/** A phone has this module in its bundle. A browser downloads it, which fails when offline. */
async function loadServer(): Promise<Server> {
  const { connectToEmulators } = await import('./connectToEmulators').catch((error: unknown) => {
    throw new CallError('offline', `Failed to download the Firebase chunk: ${String(error)}`);
  });
  return connectToEmulators({ ports });
}

export function createBrowserServices(): Services {
  return {
    storage: createExclusiveStorage(AsyncStorage),
    device: {
      ...createDevice(),
      playLightHaptic: () => undefined,
      openSystemSettings: () =>
        window.alert('A phone opens its Settings here. In a browser, change the site permissions.'),
    },
    loadServer: memoizeAsync(loadServer),
    pickDateTime: pickDateTimeInBrowser,
    billing: browserBilling,
    ...createBrowserCaptureServices(),
    ...createBrowserNotificationServices(),
    ...createBrowserSystemServices(),
    ...createBrowserTransferServices(),
    // A browser keeps no copy of a picked or exported file.
    deleteTemporaryFiles: () => undefined,
  };
}
