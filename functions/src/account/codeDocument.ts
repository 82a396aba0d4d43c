import { DAY_MS, type Timestamp } from '@dayfern/core/domain/time';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { hashIdentifier } from '../hashIdentifier';

const HASH_BYTES = 32;
/** How long after verification an interrupted sign-in can still complete. */
export const VERIFICATION_LIFETIME_MS = DAY_MS;

export type CodeDocument = {
  salt: Buffer;
  codeHash: Buffer;
  sentAt: Timestamp;
  attemptCount: number;
  verifiedAt: Timestamp | null;
};

const deriveKey = promisify<string, Buffer, number, Buffer>(scrypt);

/** A code is valid only for the uid that requested it, so no other caller can use up its attempts. */
export function getCodeReference(
  firestore: Firestore,
  uid: string,
  email: string,
): DocumentReference {
  return firestore.collection('emailCodes').doc(hashIdentifier(uid, email));
}

export function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(code, salt, HASH_BYTES);
}
