import type { Timestamp } from '@dayfern/core/domain/time';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { getAccountReference } from '../account/accountDocument';
import type { ServerServices } from '../serverServices';

type PurchaseState = { expiresAt: Timestamp; attestedAt: Timestamp };
type PurchaseDocument = PurchaseState & { ownerUid: string | null };

/** Purchase id to expiry, for each purchase that an account owns. */
type PurchaseExpiries = Record<string, Timestamp>;

type PurchaseClaim = { uid: string; transfersOwnership: boolean };

function getPurchaseReference(firestore: Firestore, purchaseId: string): DocumentReference {
  return firestore.collection('purchases').doc(purchaseId);
}

function getPurchaseExpiries(account: DocumentSnapshot): PurchaseExpiries {
  return account.get('purchaseExpiries') ?? {};
}

/** The only writer of `plusActive` and `plusExpiresAt`. */
function writePurchaseExpiries(
  transaction: Transaction,
  account: DocumentSnapshot,
  purchaseExpiries: PurchaseExpiries,
  now: Timestamp,
): void {
  const expiries = Object.values(purchaseExpiries);
  transaction.update(account.ref, {
    purchaseExpiries,
    plusActive: expiries.some((expiresAt) => expiresAt > now),
    plusExpiresAt: expiries.length > 0 ? Math.max(...expiries) : null,
  });
}

/** Stores the state of a purchase, and updates Plus for its owner and its previous owner. */
export async function recordPurchase(
  { firestore, getNow }: ServerServices,
  purchaseId: string,
  presented: PurchaseState,
  { uid, transfersOwnership }: PurchaseClaim,
): Promise<void> {
  const reference = getPurchaseReference(firestore, purchaseId);

  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as PurchaseDocument | undefined;
    // A receipt that was signed before a refund stays authentic, so the later statement wins.
    const { expiresAt, attestedAt } =
      stored && stored.attestedAt > presented.attestedAt ? stored : presented;
    const previousOwnerUid = stored?.ownerUid ?? uid;
    const ownerUid = transfersOwnership ? uid : previousOwnerUid;

    const affectedUids = [...new Set([ownerUid, previousOwnerUid])];
    const accounts = await transaction.getAll(
      ...affectedUids.map((affectedUid) => getAccountReference(firestore, affectedUid)),
    );
    for (const account of accounts) {
      const { [purchaseId]: _previousExpiry, ...expiries } = getPurchaseExpiries(account);
      if (account.id === ownerUid) expiries[purchaseId] = expiresAt;
      writePurchaseExpiries(transaction, account, expiries, getNow());
    }
    transaction.set(reference, { ownerUid, expiresAt, attestedAt } satisfies PurchaseDocument);
  });
}

/** Sets the owner of each purchase of `account`. A purchase without an owner can be restored. */
export function setPurchaseOwners(
  transaction: Transaction,
  account: DocumentSnapshot,
  ownerUid: string | null,
): void {
  for (const purchaseId of Object.keys(getPurchaseExpiries(account)))
    transaction.update(getPurchaseReference(account.ref.firestore, purchaseId), { ownerUid });
}

export function transferPurchases(
  transaction: Transaction,
  source: DocumentSnapshot,
  target: DocumentSnapshot,
  now: Timestamp,
): void {
  const mergedExpiries = { ...getPurchaseExpiries(target), ...getPurchaseExpiries(source) };
  setPurchaseOwners(transaction, source, target.id);
  writePurchaseExpiries(transaction, target, mergedExpiries, now);
  writePurchaseExpiries(transaction, source, {}, now);
}
