import { GUEST_ACCOUNT_STATUS, type AccountStatus } from '@dayfern/core/domain/account';
import type { Timestamp } from '@dayfern/core/domain/time';
import { CallError, type Callable, type ServerState } from '@dayfern/core/ports/callable';
import { parse } from 'valibot';
import { useStore } from 'zustand';
import { definePerRuntime, useRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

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

async function cacheServerState(
  runtime: Runtime,
  { account, serverTime }: Partial<ServerState>,
): Promise<void> {
  if (account === undefined || serverTime === undefined) return;
  await getServerStateCache(runtime).update(() => ({ account, serverTime }));
}

/** Invokes a callable and caches the server state that comes with its reply or refusal. */
export async function callServer<Request, Reply>(
  runtime: Runtime,
  callable: Callable<Request, Reply>,
  request: Request,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Reply> {
  try {
    const { backend } = await runtime.services.loadServer();
    const response = await backend.callFunction(
      `${callable.group}-${callable.name}`,
      request,
      timeoutMs,
    );
    await cacheServerState(runtime, response);
    return parse(callable.replySchema, response.reply);
  } catch (error) {
    if (error instanceof CallError) await cacheServerState(runtime, error.details);
    throw error;
  }
}
