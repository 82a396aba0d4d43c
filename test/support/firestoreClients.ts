import { GUEST_ACCOUNT_STATUS } from '@dayfern/core/domain/account';
import { LOOPBACK_HOST, PROJECT_ID } from '@dayfern/dev/addresses';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { ports } from './testAddresses';

// The SDK logs every denied request, which these tests cause on purpose.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { host: LOOPBACK_HOST, port: ports.firestore },
});
afterAll(() => environment.cleanup());

/** Not subject to the rules. */
export const adminFirestore = createServerServices().firestore;

/** Creates an account document and returns its uid. */
export async function createAccountDocument() {
  const uid = randomUUID();
  await adminFirestore.doc(`users/${uid}`).set({ ...GUEST_ACCOUNT_STATUS, sessionIds: [uid] });
  return uid;
}

export function connectAsBoundUser(uid) {
  return environment.authenticatedContext(uid, { sessionId: uid }).firestore();
}

export function connectAsGuest(uid) {
  const claims = { firebase: { sign_in_provider: 'anonymous' } };
  return environment.authenticatedContext(uid, claims).firestore();
}

export function connectSignedOut() {
  return environment.unauthenticatedContext().firestore();
}
