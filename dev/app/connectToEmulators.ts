import { memoizeLatest } from '@dayfern/core/logic/memoize';
import type { Server } from '@dayfern/core/ports/server';
import { createServer } from '@dayfern/mobile/src/adapters/firebase/createServer';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../addresses';

type Options = {
  ports: Ports;
  host?: string;
  persistence?: Persistence;
  /** Distinguishes several simulated devices in one process. */
  appName?: string;
};

export function connectToEmulators({
  ports,
  host = LOOPBACK_HOST,
  persistence = browserLocalPersistence,
  appName,
}: Options): Server {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);

  const getEmulatedFirestore = memoizeLatest(() => {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, host, ports.firestore);
    return firestore;
  });

  return createServer(auth, functions, getEmulatedFirestore);
}
