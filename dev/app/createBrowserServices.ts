import { memoizeAsync } from '@dayfern/core/logic/memoize';
import { createDevice } from '@dayfern/mobile/src/adapters/device';
import type { Services } from '@dayfern/mobile/src/store/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBrowserAccountServices } from './account/createBrowserAccountServices';
import { createBrowserCaptureServices } from './capture/createBrowserCaptureServices';
import { ports } from './devAddresses';
import { createBrowserNotificationServices } from './notification/createBrowserNotificationServices';
import { pickDateTimeInBrowser } from './pickDateTimeInBrowser';
import { createExclusiveStorage } from './storage/createExclusiveStorage';
import { createBrowserSystemServices } from './system/createBrowserSystemServices';
import { createBrowserTransferServices } from './transfer/createBrowserTransferServices';

export function createBrowserServices(): Services {
  return {
    storage: createExclusiveStorage(AsyncStorage),
    device: {
      ...createDevice(),
      playLightHaptic: () => undefined,
      openSystemSettings: () =>
        window.alert('A phone opens its Settings here. In a browser, change the site permissions.'),
    },
    loadServer: memoizeAsync(async () =>
      (await import('./connectToEmulators')).connectToEmulators({ ports }),
    ),
    pickDateTime: pickDateTimeInBrowser,
    ...createBrowserAccountServices(),
    ...createBrowserCaptureServices(),
    ...createBrowserNotificationServices(),
    ...createBrowserSystemServices(),
    ...createBrowserTransferServices(),
  };
}
