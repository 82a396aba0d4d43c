import { requireSetting } from '@dayfern/core/logic/requireSetting';
import type { Server } from '@dayfern/core/ports/server';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { secureAuthStorage } from '../secureAuthStorage';
import { createServer } from './createServer';

export function connectToFirebase(): Server {
  // Expo inlines only the literal form `process.env.EXPO_PUBLIC_NAME`.
  const app = initializeApp({
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(secureAuthStorage) });
  return createServer(auth, getFunctions(app), () => getFirestore(app));
}
