import type { Session } from '@dayfern/core/ports/session';
import { signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

export function createSession(auth: Auth): Session {
  return {
    async getUser() {
      await auth.authStateReady();
      return auth.currentUser;
    },
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
  };
}
