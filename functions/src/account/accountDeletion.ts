import { setPurchaseOwners } from '../billing/purchaseOwnership';
import type { ServerServices } from '../serverServices';
import {
  getAccountReference,
  getAccounts,
  getDeletionMarkerReference,
  getDeletionMarkers,
  toAccountStatus,
} from './accountDocument';
import { getCodeReference } from './codeDocument';
import { getEmailOwnerReference } from './emailOwnership';

/** After this one transaction, the rules and the callables refuse every token of `uid`. */
async function closeAccount({ firestore, getNow }: ServerServices, uid: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const account = await transaction.get(getAccountReference(firestore, uid));
    const { email } = toAccountStatus(account.data());
    if (email !== null) {
      transaction.delete(getEmailOwnerReference(firestore, email));
      transaction.delete(getCodeReference(firestore, uid, email));
    }
    setPurchaseOwners(transaction, account, null);
    transaction.delete(account.ref);
    transaction.set(getDeletionMarkerReference(firestore, uid), {
      deletedAt: getNow(),
      isPurged: false,
    });
  });
}

async function purgeAccount({ firestore, auth }: ServerServices, uid: string): Promise<void> {
  await firestore.recursiveDelete(getAccountReference(firestore, uid));
  await auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await getDeletionMarkerReference(firestore, uid).update({ isPurged: true });
}

export async function deleteAccount(services: ServerServices, uid: string): Promise<void> {
  await closeAccount(services, uid);
  await purgeAccount(services, uid);
}

/** Completes deletions that failed after `closeAccount`, which the user can no longer repeat. */
export async function purgeClosedAccounts(services: ServerServices): Promise<void> {
  const markers = await getDeletionMarkers(services.firestore).where('isPurged', '==', false).get();
  for (const marker of markers.docs) await purgeAccount(services, marker.id);
}

/** Deletes the guests that have signed in to another account. */
export async function deleteReplacedGuests(services: ServerServices): Promise<void> {
  const guests = await getAccounts(services.firestore)
    .where('deleteAt', '<=', services.getNow())
    .get();
  for (const guest of guests.docs) await deleteAccount(services, guest.id);
}
