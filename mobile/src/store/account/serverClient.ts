import { GUEST_ACCOUNT_STATUS, type AccountStatus } from '@dayfern/core/domain/account';
import {
  forceSignOut,
  isLeavingAccount,
  type AccountSession,
} from '@dayfern/core/domain/accountSession';
import type { Timestamp } from '@dayfern/core/domain/time';
import {
  CallError,
  type Callable,
  type CallableResponse,
  type ServerState,
} from '@dayfern/core/ports/callable';
import { parse } from 'valibot';
import { useStore } from 'zustand';
import { definePerRuntime, useRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';
import { getAccountSession, replaceAccountSession } from './accountSession';

const CALL_TIMEOUT_MS = 20_000;

type CachedServerState = { account: AccountStatus; serverTime: Timestamp | null };

/** The account status and server time from the latest server response. */
export const getServerStateCache = definePerRuntime(({ database }) =>
  createPersistedValue<CachedServerState>(database, 'serverState', {
    account: GUEST_ACCOUNT_STATUS,
    serverTime: null,
  }),
);

export function useAccountStatus(): AccountStatus {
  return useStore(getServerStateCache(useRuntime()).state, (state) => state.value.account);
}

/** Ignores a response that arrives after `requestSession` has ended, or after a newer one. */
async function cacheServerState(
  runtime: Runtime,
  requestSession: AccountSession,
  { account, serverTime }: Partial<ServerState>,
): Promise<void> {
  if (account === undefined || serverTime === undefined) return;
  if ((await getAccountSession(runtime).read()) !== requestSession) return;
  await getServerStateCache(runtime).update((cached) =>
    serverTime < (cached.serverTime ?? 0) ? cached : { account, serverTime },
  );
}

/** Sends the request with the stored credential, whatever the state of the account session. */
export async function invokeCallable<Request>(
  runtime: Runtime,
  { group, name }: Callable<Request, unknown>,
  request: Request,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<CallableResponse<unknown>> {
  const { backend } = await runtime.services.loadServer();
  return backend.callFunction(`${group}-${name}`, request, timeoutMs);
}

/** Invokes a callable and caches the server state that comes with its reply or refusal. */
export async function callServer<Request, Reply>(
  runtime: Runtime,
  callable: Callable<Request, Reply>,
  request: Request,
  timeoutMs?: number,
): Promise<Reply> {
  const session = await getAccountSession(runtime).read();
  if (isLeavingAccount(session))
    throw new CallError('offline', `${callable.name} is unavailable in phase "${session.phase}"`);

  try {
    const response = await invokeCallable(runtime, callable, request, timeoutMs);
    await cacheServerState(runtime, session, response);
    return parse(callable.replySchema, response.reply);
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    await cacheServerState(runtime, session, error.details);
    if (error.code === 'accountDeleted' || error.code === 'sessionRevoked')
      await replaceAccountSession(runtime, session, forceSignOut(session, error.code));
    throw error;
  }
}
