import { hasPlus } from '@dayfern/core/domain/account';
import type { AiFeature } from '@dayfern/core/domain/planLimits';
import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getServerStateCache } from '../../store/account/serverClient';
import type { Runtime } from '../../store/runtime';
import { describeCompanionError } from '../../strings/companion';
import { openUpgradeSheet } from '../plus/openUpgradeSheet';
import { ensureCompanionAccess } from './companionAccess';

/** `cancelled` also covers declining consent or Plus. */
export type RequestState<Reply> =
  | { status: 'idle' | 'thinking' | 'cancelled' }
  | { status: 'answered'; reply: Reply }
  | { status: 'failed'; errorMessage: string };

export type FetchReply<Reply> = (runtime: Runtime, signal: AbortSignal) => Promise<Reply>;

interface CompanionRequest<Reply> {
  state: StoreApi<RequestState<Reply>>;
  /** Checks access, then calls `fetchReply`. Does nothing while thinking, and never rejects. */
  start(fetchReply: FetchReply<Reply>): Promise<void>;
  cancel(): void;
}

const PLAN_ERROR_CODES: string[] = [
  'plusRequired',
  'dailyLimitReached',
] satisfies CompanionErrorCode[];

/** Uses the server's time, since a wrong device clock is one cause of an unexpected refusal. */
async function hasPlusOnServer(runtime: Runtime): Promise<boolean> {
  const { account, serverTime } = await getServerStateCache(runtime).read();
  return serverTime !== null && hasPlus(account, serverTime);
}

async function runRequest<Reply>(
  runtime: Runtime,
  feature: AiFeature,
  fetchReply: FetchReply<Reply>,
  signal: AbortSignal,
): Promise<RequestState<Reply>> {
  const hasAccess = await ensureCompanionAccess(runtime, feature);
  if (!hasAccess || signal.aborted) return { status: 'cancelled' };

  try {
    return { status: 'answered', reply: await fetchReply(runtime, signal) };
  } catch (error) {
    const isPlanRefusal = error instanceof CallError && PLAN_ERROR_CODES.includes(error.code);
    if (!isPlanRefusal || signal.aborted || (await hasPlusOnServer(runtime))) throw error;
  }

  await openUpgradeSheet(feature);
  if (!(await hasPlusOnServer(runtime))) return { status: 'cancelled' };
  return runRequest(runtime, feature, fetchReply, signal);
}

export function createCompanionRequest<Reply>(
  runtime: Runtime,
  feature: AiFeature,
): CompanionRequest<Reply> {
  const state = createStore<RequestState<Reply>>(() => ({ status: 'idle' }));
  let abortController: AbortController | undefined;

  return {
    state,
    async start(fetchReply) {
      if (state.getState().status === 'thinking') return;
      abortController = new AbortController();
      const { signal } = abortController;
      state.setState({ status: 'thinking' }, true);
      // Ends the tap's task, so that the thinking state paints before the request is built.
      await new Promise<void>((resolve) => setTimeout(resolve));
      if (signal.aborted) return;

      const result = await runRequest(runtime, feature, fetchReply, signal).catch(
        (error: unknown): RequestState<Reply> => ({
          status: 'failed',
          errorMessage: describeCompanionError(error),
        }),
      );
      if (!signal.aborted) state.setState(result, true);
    },
    cancel() {
      if (state.getState().status !== 'thinking') return;
      abortController?.abort();
      state.setState({ status: 'cancelled' }, true);
    },
  };
}
