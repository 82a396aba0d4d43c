import { requireSetting } from '@dayfern/core/logic/requireSetting';
import { CallError } from '@dayfern/core/ports/callable';
import type { AccountServerServices } from '@dayfern/functions/src/account/accountServerServices';
import {
  verifyAppStoreReceipt,
  type AppStoreSettings,
} from '@dayfern/functions/src/adapters/appStoreReceipts';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { readStoreFile } from '../testStore/storeFile';
import { TEST_PRODUCT } from '../testStore/subscription';

function readTestStoreSettings(): AppStoreSettings {
  const storeData = readStoreFile(
    requireSetting('DAYFERN_DATA_DIRECTORY', process.env.DAYFERN_DATA_DIRECTORY),
  );
  if (!storeData) throw new CallError('notConfigured', 'The test store has no root certificate');
  return { ...TEST_PRODUCT, rootFingerprint: storeData.identity.rootFingerprint };
}

export function createDevAccountServices(): AccountServerServices {
  return {
    ...createServerServices(),
    receiptVerifiers: {
      appStore: async (token) => verifyAppStoreReceipt(token, readTestStoreSettings()),
      googlePlay: async () => {
        throw new CallError('notConfigured', 'The test store issues only App Store receipts');
      },
    },
  };
}
