import type { Server } from '@dayfern/core/ports/server';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createBackend } from './backend';
import { createSession } from './session';
import { createSyncRemote } from './syncRemote';

/** Only sync calls `getFirestore`, so a guest never evaluates the Firestore module. */
export function createServer(
  auth: Auth,
  functions: Functions,
  getFirestore: () => Firestore,
): Server {
  return {
    backend: createBackend(auth, functions),
    session: createSession(auth),
    syncRemote: createSyncRemote(getFirestore),
  };
}
