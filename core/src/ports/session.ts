type SessionUser = { uid: string; isAnonymous: boolean };

/** The credential that this device has stored. */
export interface Session {
  /** Works offline. Null when no credential is stored, or when it has been revoked. */
  getUser(): Promise<SessionUser | null>;
  signIn(customToken: string): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
}
