import { connectToEmulators } from '@dayfern/dev/app/connectToEmulators';
import { acceptEarlierIdTokens } from '@dayfern/dev/server/acceptEarlierIdTokens';
import { createServerServices } from '@dayfern/functions/src/adapters/firebaseAdmin';
import { getAuth, inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { expect, test } from 'vitest';
import { ports } from '../support/testAddresses';

const { auth } = createServerServices();

function getTokenStatus(idToken) {
  return auth.verifyIdToken(idToken, true).then(
    () => 'valid',
    (error) => error.code,
  );
}

test('an ID token issued before validSince becomes valid again', async () => {
  connectToEmulators({ ports, persistence: inMemoryPersistence });
  const { user } = await signInAnonymously(getAuth());
  const idToken = await user.getIdToken();
  // Like an import, this sets validSince to now. It has no effect within the token's own second.
  await expect
    .poll(() => auth.revokeRefreshTokens(user.uid).then(() => getTokenStatus(idToken)))
    .toBe('auth/id-token-revoked');

  await acceptEarlierIdTokens(ports.auth);

  expect(await getTokenStatus(idToken)).toBe('valid');
});
