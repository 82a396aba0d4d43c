import { getAccountStatusCallable } from '@dayfern/core/ports/accountCallables';
import type { Unsubscribe } from '@dayfern/core/ports/device';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { definePerRuntime, type Runtime } from '../runtime';
import { createSerialRunner } from '../scheduling';
import { getSyncEngine } from '../sync/syncEngine';
import { getAccountSession, replaceAccountSession } from './accountSession';
import { callServer } from './serverClient';
import { runSessionStep } from './sessionSteps';

interface SessionWorker {
  state: StoreApi<{ hasFailed: boolean }>;
  /** Runs steps until the session is at rest. Resolves with false if a step failed. */
  advanceSession(): Promise<boolean>;
}

async function runPendingSteps(runtime: Runtime): Promise<void> {
  const current = await getAccountSession(runtime).read();
  const next = await runSessionStep(runtime, current);
  if (next === current) return;
  await replaceAccountSession(runtime, current, next);
  await runtime.database.flush();
  await runPendingSteps(runtime);
}

export const getSessionWorker = definePerRuntime((runtime): SessionWorker => {
  const state = createStore(() => ({ hasFailed: false }));
  const runSerially = createSerialRunner();

  async function runAndRecordResult(): Promise<boolean> {
    try {
      await runPendingSteps(runtime);
      state.setState({ hasFailed: false });
      return true;
    } catch (error) {
      console.warn('Failed to advance the account session', error);
      state.setState({ hasFailed: true });
      return false;
    }
  }

  return { state, advanceSession: () => runSerially(runAndRecordResult) };
});

/** Fetches what another device may have changed: the email, Plus, or this device's access. */
export async function refreshBoundAccount(runtime: Runtime): Promise<void> {
  try {
    await getSessionWorker(runtime).advanceSession();
    const { phase } = await getAccountSession(runtime).read();
    if (phase === 'bound' || phase === 'signingIn')
      await callServer(runtime, getAccountStatusCallable, null);
  } catch (error) {
    console.warn('Failed to refresh the account status', error);
  }
}

/** Resumes an interrupted change, and repeats a failed step on each clock tick. */
export function startSessionWorker(runtime: Runtime): Unsubscribe {
  const { advanceSession } = getSessionWorker(runtime);
  const engine = getSyncEngine(runtime);

  const stopCallbacks = [
    runtime.clock.state.subscribe(advanceSession),
    getAccountSession(runtime).state.subscribe(({ value }, previous) => {
      if (value.phase !== previous.value.phase) void advanceSession();
    }),
    runtime.services.device.subscribeToResume(() => void refreshBoundAccount(runtime)),
    engine.state.subscribe(({ status }, previous) => {
      if (status === 'refused' && previous.status !== 'refused') void refreshBoundAccount(runtime);
    }),
    () => engine.stop(),
  ];
  void refreshBoundAccount(runtime);
  return () => stopCallbacks.forEach((stop) => stop());
}
