import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Timestamp } from '@dayfern/core/domain/time';

/** What every handler needs. A group of handlers extends it with its own ports. */
export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  getNow(): Timestamp;
}
