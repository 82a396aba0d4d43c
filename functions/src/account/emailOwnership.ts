import type { AccountErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { transferPurchases } from '../billing/purchaseOwnership';
import type { ServerServices } from '../serverServices';
import { getAccountReference, toAccountStatus } from './accountDocument';
import { hashIdentifier } from '../hashIdentifier';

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

function assignEmail(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
  email: string,
): void {
  transaction.create(getEmailOwnerReference(firestore, email), { uid });
  transaction.update(getAccountReference(firestore, uid), { email });
}

/**
 * Binds a new address to the guest, or moves the guest's purchases to the address's account.
 * Resolves with the uid that owns `email`.
 */
export function bindEmail(
  { firestore, getNow }: ServerServices,
  guestUid: string,
  email: string,
): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const ownerUid = await findOwnerUid(firestore, transaction, email);
    if (ownerUid === guestUid) return ownerUid;

    const guest = await transaction.get(getAccountReference(firestore, guestUid));
    if (toAccountStatus(guest.data()).email !== null)
      throw new CallError('invalidRequest', 'The caller is already bound to another email');

    if (ownerUid === undefined) {
      assignEmail(firestore, transaction, guestUid, email);
      return guestUid;
    }
    const owner = await transaction.get(getAccountReference(firestore, ownerUid));
    transferPurchases(transaction, guest, owner, getNow());
    return ownerUid;
  });
}

/** Resolves with the account's previous address. */
export function replaceEmail(firestore: Firestore, uid: string, email: string): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const ownerUid = await findOwnerUid(firestore, transaction, email);
    const account = await transaction.get(getAccountReference(firestore, uid));
    const previousEmail = toAccountStatus(account.data()).email;
    if (previousEmail === null) throw new CallError('invalidRequest', 'The caller has no email');
    if (ownerUid === uid) return previousEmail;
    if (ownerUid !== undefined)
      throw new CallError<AccountErrorCode>('emailInUse', 'Another account owns email');

    transaction.delete(getEmailOwnerReference(firestore, previousEmail));
    assignEmail(firestore, transaction, uid, email);
    return previousEmail;
  });
}
