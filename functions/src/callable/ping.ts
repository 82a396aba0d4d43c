import { onCall } from 'firebase-functions/https';

/** The app's connection check. It needs no sign-in and reads nothing. */
export const ping = onCall(() => null);
