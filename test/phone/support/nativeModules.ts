import { jest } from '@jest/globals';
import { Image, NativeModules } from 'react-native';
import { nativeAudio, nativeImageManipulator } from './nativeMedia';
import { nativeWidgets, resetWidgetState } from './nativeWidgets';

/** What the operating system holds. Each Expo package runs its own JavaScript on top of this. */
export const nativeState = {
  pickedDocument: null,
  sharedPayloads: [],
  scheduledNotifications: new Map(),
};

export function resetNativeState() {
  nativeState.sharedPayloads = [];
  nativeState.scheduledNotifications.clear();
  resetWidgetState();
}

const grantPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });

const NATIVE_MODULES = {
  ExpoWidgets: nativeWidgets,
  ExpoAudio: { ...nativeAudio, requestRecordingPermissionsAsync: grantPermission },
  ExpoImageManipulator: nativeImageManipulator,
  ExpoDocumentPicker: { getDocumentAsync: async () => ({ assets: [nativeState.pickedDocument] }) },
  ExpoSharing: {
    getSharedPayloads: () => nativeState.sharedPayloads,
    clearSharedPayloads: () => void (nativeState.sharedPayloads = []),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: grantPermission,
    requestPermissionsAsync: grantPermission,
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async (id, channel) => ({ id, ...channel }),
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners() {} },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...nativeState.scheduledNotifications.values()],
    async scheduleNotificationAsync(identifier, content, trigger) {
      nativeState.scheduledNotifications.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) =>
      void nativeState.scheduledNotifications.delete(identifier),
  },
};

/** Provides the modules that jest-expo lacks, or mocks with functions that return nothing. */
export function installNativeModules() {
  Object.assign(globalThis.expo.modules, NATIVE_MODULES);
  for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${pickerName}Picker`] = {};
  }
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 390, height: 844 });
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
  jest.doMock('expo-crypto', () => jest.requireActual('node:crypto'));
}
