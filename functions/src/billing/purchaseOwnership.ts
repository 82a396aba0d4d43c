import type { Timestamp } from '@dayfern/core/domain/time';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { getAccountReference } from '../account/accountDocument';
import type { ServerServices } from '../serverServices';
import type { PurchaseStatement } from './verifiedPurchase';

type PurchaseDocument = PurchaseStatement & { ownerUid: string | null };

/** Purchase id to expiry, for each purchase that an account owns. */
type PurchaseExpiries = Record<string, Timestamp>;

/** Without `transfersOwnership`, `uid` gets only a purchase that has no owner. */
export type PurchaseClaim = { uid: string; transfersOwnership: boolean };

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

/**
 * A receipt stays authentic after its refund, so the later statement wins. The refund of an earlier
 * billing period is signed later too, and must not end the current one.
 */
function selectCurrentStatement(
  stored: PurchaseStatement,
  presented: PurchaseStatement,
): PurchaseStatement {
  if (stored.effectiveAt !== presented.effectiveAt)
    return stored.effectiveAt > presented.effectiveAt ? stored : presented;
  return stored.attestedAt > presented.attestedAt ? stored : presented;
}

function selectOwnerUid(previousOwnerUid: string | null, claim?: PurchaseClaim): string | null {
  return claim && (claim.transfersOwnership || previousOwnerUid === null)
    ? claim.uid
    : previousOwnerUid;
}

/** Stores the state of a purchase, and updates Plus for its owner and its previous owner. */
export async function recordPurchase(
  { firestore, getNow }: ServerServices,
  purchaseId: string,
  presented: PurchaseStatement,
  claim?: PurchaseClaim,
): Promise<void> {
  const reference = getPurchaseReference(firestore, purchaseId);

  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as PurchaseDocument | undefined;
    const { expiresAt, effectiveAt, attestedAt } = stored
      ? selectCurrentStatement(stored, presented)
      : presented;
    const previousOwnerUid = stored?.ownerUid ?? null;
    const ownerUid = selectOwnerUid(previousOwnerUid, claim);

    const affectedUids = [...new Set([ownerUid, previousOwnerUid])].filter((uid) => uid !== null);
    const accounts = await Promise.all(
      affectedUids.map((uid) => transaction.get(getAccountReference(firestore, uid))),
    );
    for (const account of accounts) {
      const { [purchaseId]: _previousExpiry, ...expiries } = getPurchaseExpiries(account);
      if (account.id === ownerUid) expiries[purchaseId] = expiresAt;
      writePurchaseExpiries(transaction, account, expiries, getNow());
    }
    transaction.set(reference, {
      ownerUid,
      expiresAt,
      effectiveAt,
      attestedAt,
    } satisfies PurchaseDocument);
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
