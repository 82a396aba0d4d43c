import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../store/services';
import { createAccountServices } from './account/createAccountServices';
import { createCaptureServices } from './capture/createCaptureServices';
import { createDevice } from './device';
import { createNotificationServices } from './notification/createNotificationServices';
import { pickDateTime } from './pickDateTime';
import { createSystemServices } from './system/createSystemServices';
import { deleteTemporaryFiles } from './temporaryFiles';
import { createTransferServices } from './transfer/createTransferServices';

export function createPhoneServices(loadServer: Services['loadServer']): Services {
  return {
    storage: AsyncStorage,
    device: createDevice(),
    loadServer,
    pickDateTime,
    deleteTemporaryFiles,
    ...createAccountServices(),
    ...createCaptureServices(),
    ...createNotificationServices(),
    ...createSystemServices(),
    ...createTransferServices(),
  };
}
