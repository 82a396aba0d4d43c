import { requireSetting } from '@dayfern/core/logic/requireSetting';
import { CallError } from '@dayfern/core/ports/callable';
import type { AccountServerServices } from '@dayfern/functions/src/account/accountServerServices';
import {
  verifyAppStoreReceipt,
  type AppStoreSettings,
} from '@dayfern/functions/src/adapters/appStoreReceipts';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { createSmtpMailer } from '@dayfern/functions/src/adapters/smtpMailer';
import { getPorts, LOOPBACK_HOST } from '../addresses';
import { readStoreFile } from '../testStore/storeFile';
import { TEST_PRODUCT } from '../testStore/subscription';

// Every request comes from the loopback address.
const DAILY_CODE_LIMIT_PER_IP = 100_000;

function readTestStoreSettings(): AppStoreSettings {
  const storeData = readStoreFile(
    requireSetting('DAYFERN_DATA_DIRECTORY', process.env.DAYFERN_DATA_DIRECTORY),
  );
  if (!storeData) throw new CallError('notConfigured', 'The test store has no root certificate');
  return { ...TEST_PRODUCT, rootFingerprint: storeData.identity.rootFingerprint };
}

export function createDevAccountServices(): AccountServerServices {
  const ports = getPorts(Number(requireSetting('DAYFERN_PORT', process.env.DAYFERN_PORT)));
  return {
    ...createServerServices(),
    dailyCodeLimitPerIp: DAILY_CODE_LIMIT_PER_IP,
    mailer: createSmtpMailer(() => ({
      url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: 'Dayfern <hello@dayfern.test>',
      requiresTls: false,
    })),
    receiptVerifiers: {
      appStore: async (token) => verifyAppStoreReceipt(token, readTestStoreSettings()),
      googlePlay: async () => {
        throw new CallError('notConfigured', 'The test store issues only App Store receipts');
      },
    },
    listVoidedTokens: async () => [],
  };
}
