import { requireSetting } from '@dayfern/core/logic/requireSetting';
import { GoogleAuth } from 'google-auth-library';
import type { AccountServerServices } from '../account/accountServerServices';
import type { ProductSettings } from '../billing/verifiedPurchase';
import { readCountSetting } from '../readCountSetting';
import { verifyAppStoreReceipt } from './appStoreReceipts';
import { createServerServices } from './firebaseAdmin';
import {
  listVoidedGooglePlayTokens,
  verifyGooglePlayReceipt,
  type GooglePlaySettings,
} from './googlePlayReceipts';
import { createSmtpMailer } from './smtpMailer';

const DEFAULT_DAILY_CODE_LIMIT_PER_IP = 50;
const APPLE_ROOT_CA_G3_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function readProductSettings(): Omit<ProductSettings, 'applicationId'> {
  return {
    productId: requireSetting('PLUS_PRODUCT_ID', process.env.PLUS_PRODUCT_ID),
    acceptsSandbox: process.env.ACCEPT_SANDBOX_PURCHASES === 'true',
  };
}

function readGooglePlaySettings(googleAuth: GoogleAuth): GooglePlaySettings {
  return {
    ...readProductSettings(),
    applicationId: requireSetting('GOOGLE_PLAY_PACKAGE_NAME', process.env.GOOGLE_PLAY_PACKAGE_NAME),
    apiUrl: GOOGLE_PLAY_API_URL,
    getAuthorizationHeaders: () => googleAuth.getRequestHeaders(),
  };
}

export function createAccountServices(): AccountServerServices {
  const googleAuth = new GoogleAuth({ scopes: GOOGLE_PLAY_SCOPE });
  return {
    ...createServerServices(),
    dailyCodeLimitPerIp: readCountSetting(
      process.env,
      'CODE_DAILY_LIMIT_PER_IP',
      DEFAULT_DAILY_CODE_LIMIT_PER_IP,
    ),
    mailer: createSmtpMailer(() => ({
      url: requireSetting('SMTP_URL', process.env.SMTP_URL),
      from: requireSetting('MAIL_FROM', process.env.MAIL_FROM),
      requiresTls: true,
    })),
    receiptVerifiers: {
      appStore: async (token) =>
        verifyAppStoreReceipt(token, {
          ...readProductSettings(),
          applicationId: requireSetting('APP_STORE_BUNDLE_ID', process.env.APP_STORE_BUNDLE_ID),
          rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT,
        }),
      googlePlay: async (token, now) =>
        verifyGooglePlayReceipt(token, now, readGooglePlaySettings(googleAuth)),
    },
    listVoidedTokens: async (startTime) =>
      process.env.GOOGLE_PLAY_PACKAGE_NAME
        ? listVoidedGooglePlayTokens(startTime, readGooglePlaySettings(googleAuth))
        : [],
  };
}
