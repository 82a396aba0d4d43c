import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '@dayfern/dev/addresses';
import { OFFLINE_ENVIRONMENT } from '@dayfern/dev/scripts/offlineEnvironment';

// Differs from the dev port, so that `npm test` can run beside `npm run dev`.
const DEFAULT_TEST_PORT = 18081;

export const ports = getPorts(Number(process.env.DAYFERN_PORT ?? DEFAULT_TEST_PORT));
export const appUrl = `http://localhost:${ports.app}`;
export const toolsUrl = `http://${LOOPBACK_HOST}:${ports.tools}`;

/** Points firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
};
