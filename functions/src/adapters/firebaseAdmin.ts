import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../serverServices';

/** Safe to call repeatedly: initializeApp returns the existing default app. */
export function createServerServices(): ServerServices {
  const app = initializeApp();
  return { firestore: getFirestore(app), auth: getAuth(app), getNow: () => Date.now() };
}
