import type { Backend } from '@dayfern/core/ports/backend';
import {
  CallError,
  type CallableResponse,
  type CallErrorDetails,
  type CommonErrorCode,
} from '@dayfern/core/ports/callable';
import { FirebaseError } from 'firebase/app';
import { signInAnonymously, type Auth } from 'firebase/auth';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

// Long enough for a cold start of the function.
const PING_TIMEOUT_MS = 15_000;

const CODES_BY_FIREBASE_CODE: Record<string, CommonErrorCode> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-token-expired': 'accountDeleted',
  'auth/invalid-refresh-token': 'accountDeleted',
};

function isRefusal(details: unknown): details is CallErrorDetails & { code: string } {
  return typeof details === 'object' && details !== null && 'code' in details;
}

/** Every refusal by our server has `details.code`. Without it, the server did not answer. */
function toCallError(error: unknown): CallError<string> {
  if (error instanceof FunctionsError && isRefusal(error.details)) {
    const { code, ...details } = error.details;
    return new CallError<string>(code, error.message, details);
  }
  if (!(error instanceof FirebaseError)) return new CallError('internal', String(error));

  const defaultCode = error instanceof FunctionsError ? 'offline' : 'internal';
  return new CallError(CODES_BY_FIREBASE_CODE[error.code] ?? defaultCode, error.message);
}

export function createBackend(auth: Auth, functions: Functions): Backend {
  // Shared by concurrent first calls, which would otherwise each create a guest.
  let pendingSignIn: Promise<unknown> | undefined;

  async function ensureSignedIn(): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser) return;
    pendingSignIn ??= signInAnonymously(auth).finally(() => {
      pendingSignIn = undefined;
    });
    await pendingSignIn;
  }

  return {
    async callFunction(functionName, request, timeoutMs) {
      try {
        await ensureSignedIn();
        // The callable client hides a failed token refresh, and sends the request without a token.
        await auth.currentUser?.getIdToken();
        const invokeFunction = httpsCallable<unknown, CallableResponse<unknown>>(
          functions,
          functionName,
          { timeout: timeoutMs },
        );
        return (await invokeFunction(request)).data;
      } catch (error) {
        throw toCallError(error);
      }
    },
    async checkConnection() {
      try {
        await httpsCallable(functions, 'ping', { timeout: PING_TIMEOUT_MS })();
        return true;
      } catch {
        return false;
      }
    },
  };
}
