import type { AccountSession } from '@dayfern/core/domain/accountSession';
import { useStore } from 'zustand';
import { definePerRuntime, useRuntime, type Runtime } from '../runtime';
import { createPersistedValue } from '../storage/persistedValue';

export const ACCOUNT_SESSION_KEY = 'accountSession';

export const getAccountSession = definePerRuntime(({ database }) =>
  createPersistedValue<AccountSession>(database, ACCOUNT_SESSION_KEY, { phase: 'guest' }),
);

export function useAccountSession(): AccountSession {
  return useStore(getAccountSession(useRuntime()).state, (state) => state.value);
}

/** Compare-and-set: the result of a slow step must not overwrite what the user did meanwhile. */
export function replaceAccountSession(
  runtime: Runtime,
  expected: AccountSession,
  next: AccountSession,
): Promise<void> {
  return getAccountSession(runtime).update((current) => (current === expected ? next : current));
}
