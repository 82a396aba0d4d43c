import type { AccountErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { transferPurchases } from '../billing/purchaseOwnership';
import { hashIdentifier } from '../hashIdentifier';
import type { ServerServices } from '../serverServices';
import { getAccountReference, toAccountStatus } from './accountDocument';
import { assertSessionActive, type Caller } from './caller';
import { VERIFICATION_LIFETIME_MS } from './codeDocument';

/** Holds the `uid` that owns `email`. One document per address makes ownership unique. */
export function getEmailOwnerReference(firestore: Firestore, email: string): DocumentReference {
  return firestore.collection('emailOwners').doc(hashIdentifier(email));
}

async function findOwnerUid(
  firestore: Firestore,
  transaction: Transaction,
  email: string,
): Promise<string | undefined> {
  return (await transaction.get(getEmailOwnerReference(firestore, email))).get('uid');
}

/**
 * Binds a new address to the guest, or moves the guest's session and purchases to the address's
 * account. Resolves with the uid that owns `email`.
 */
export function bindEmail(
  { firestore, getNow }: ServerServices,
  { uid: guestUid, sessionId }: Caller,
  email: string,
): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const ownerUid = await findOwnerUid(firestore, transaction, email);
    if (ownerUid === guestUid) return ownerUid;

    const guest = await transaction.get(getAccountReference(firestore, guestUid));
    if (toAccountStatus(guest.data()).email !== null)
      throw new CallError('invalidRequest', 'The caller is already bound to another email');

    if (ownerUid === undefined) {
      transaction.create(getEmailOwnerReference(firestore, email), { uid: guestUid });
      transaction.update(guest.ref, {
        email,
        sessionIds: [sessionId],
        deleteAt: FieldValue.delete(),
      });
      return guestUid;
    }
    const owner = await transaction.get(getAccountReference(firestore, ownerUid));
    transferPurchases(transaction, guest, owner, getNow());
    // A repeated call must not bring back a session that was revoked since the first.
    if (guest.get('deleteAt') !== undefined) return ownerUid;

    transaction.update(owner.ref, { sessionIds: FieldValue.arrayUnion(sessionId) });
    // Until its verification expires, an interrupted sign-in needs the guest to repeat this call.
    transaction.update(guest.ref, { deleteAt: getNow() + VERIFICATION_LIFETIME_MS });
    return ownerUid;
  });
}

/** Also revokes every session but the caller's. Resolves with the account's previous address. */
export function replaceEmail(firestore: Firestore, caller: Caller, email: string): Promise<string> {
  const { uid, sessionId } = caller;
  return firestore.runTransaction(async (transaction) => {
    const ownerUid = await findOwnerUid(firestore, transaction, email);
    const account = await transaction.get(getAccountReference(firestore, uid));
    // Of two devices that change the email at once, the second must not undo its revocation.
    assertSessionActive(account.data(), caller);
    const previousEmail = toAccountStatus(account.data()).email;
    if (previousEmail === null) throw new CallError('invalidRequest', 'The caller has no email');
    if (ownerUid !== undefined && ownerUid !== uid)
      throw new CallError<AccountErrorCode>('emailInUse', 'Another account owns email');

    if (email !== previousEmail) {
      transaction.delete(getEmailOwnerReference(firestore, previousEmail));
      transaction.create(getEmailOwnerReference(firestore, email), { uid });
    }
    transaction.update(account.ref, { email, sessionIds: [sessionId] });
    return previousEmail;
  });
}
