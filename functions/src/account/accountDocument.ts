import { GUEST_ACCOUNT_STATUS, type AccountStatus } from '@dayfern/core/domain/account';
import { CallError } from '@dayfern/core/ports/callable';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { assertSessionActive, type Caller } from './caller';

export function getAccounts(firestore: Firestore): CollectionReference {
  return firestore.collection('users');
}

/** `users/{uid}`. Only the server writes it. Update it, never set it: it must not outlive deletion. */
export function getAccountReference(firestore: Firestore, uid: string): DocumentReference {
  return getAccounts(firestore).doc(uid);
}

export function getDeletionMarkers(firestore: Firestore): CollectionReference {
  return firestore.collection('deletedAccounts');
}

/** Marks a deleted uid. Tokens outlive accounts, and must not be able to re-create one. */
export function getDeletionMarkerReference(firestore: Firestore, uid: string): DocumentReference {
  return getDeletionMarkers(firestore).doc(uid);
}

/** Drops the fields of the account document that stay on the server. */
export function toAccountStatus(accountData: Partial<AccountStatus> | undefined): AccountStatus {
  const { email, plusActive, plusExpiresAt, aiUsage } = { ...GUEST_ACCOUNT_STATUS, ...accountData };
  return { email, plusActive, plusExpiresAt, aiUsage };
}

export async function readAccountStatus(firestore: Firestore, uid: string): Promise<AccountStatus> {
  return toAccountStatus((await getAccountReference(firestore, uid).get()).data());
}

/** Creates the document on a guest's first call. Refuses a deleted account and a revoked session. */
export async function readOrCreateAccount(
  firestore: Firestore,
  caller: Caller,
): Promise<AccountStatus> {
  const reference = getAccountReference(firestore, caller.uid);
  const snapshot = await reference.get();
  assertSessionActive(snapshot.data(), caller);
  if (snapshot.exists) return toAccountStatus(snapshot.data());

  return firestore.runTransaction(async (transaction) => {
    const [account, deletionMarker] = await transaction.getAll(
      reference,
      getDeletionMarkerReference(firestore, caller.uid),
    );
    if (deletionMarker?.exists)
      throw new CallError('accountDeleted', 'The account of this token is deleted');
    if (!account?.exists) transaction.create(reference, GUEST_ACCOUNT_STATUS);
    return toAccountStatus(account?.data());
  });
}
